// What the app makes of some inputs. The same code runs in Node and on Hermes.
import { withEntries } from '../../../utils/maths/entries/applyEntry';
import { comparisonsOf } from '../../../utils/maths/answers/comparisons';
import { featuresOf } from '../../../utils/maths/answers/features';
import { keyFeaturesOf } from '../../../utils/maths/answers/keyPoints';
import { tableOf } from '../../../utils/maths/answers/table';
import { equations, presets, typed } from '../../../utils/maths/entries/testing/read';
import { EMPTY_GRAPH } from '../../../utils/maths/graph/graph';
import { freshMemory } from '../../../utils/maths/scene/memory';
import { givenPoints, likelyPoints } from '../../../utils/maths/solving/problem';
import { solve } from '../../../utils/maths/solving/solve';
import { framing } from '../../../utils/maths/view/framing';
import { scan } from '../../../utils/search/scan';
import { createSearch } from '../../../utils/search/search';
import { faultText } from '../../../utils/strings/entries';
import { featureWords } from '../../../utils/strings/features';
import { obstacleText, workingRows } from '../../../utils/strings/solving';
import { FIRST_MEMORY, memoryAfter } from '../../../utils/study/spacing';
import { mathsFont } from '../../../utils/typeset/liveMaths';

const graphOf = (text) => withEntries(EMPTY_GRAPH, text, presets).graph;

function workersFor({ documents, catalogue, tables, stage }) {
  const search = createSearch(scan(documents), catalogue, tables);
  return {
    reading(text) {
      const { graph, fault } = typed(text);
      return fault ? faultText(fault) : [equations(graph), graph];
    },
    answers(text) {
      const graph = graphOf(text);
      const rows = [...featuresOf(graph, featureWords), ...comparisonsOf(graph, featureWords)];
      return [rows, tableOf(graph), keyFeaturesOf(graph).points];
    },
    solving(text) {
      const graph = graphOf(text);
      const { working, obstacle } = solve(graph, likelyPoints(graph, givenPoints(graph)));
      return obstacle ? obstacleText(obstacle) : workingRows(working);
    },
    framing: (text) => framing(graphOf(text), stage, freshMemory(mathsFont)),
    async search(query) {
      const { hits, ...findings } = await search(query);
      return [hits.map(({ id }) => id), findings];
    },
    scheduling(answers) {
      let memory = FIRST_MEMORY;
      return answers.map(([days, remembered]) => (memory = memoryAfter(memory, days, remembered)));
    },
  };
}

/** Engines may differ in the last digits of sin, exp and pow. Text and exact numbers must be the same. */
function comparable(_, value) {
  if (typeof value === 'bigint') return `${value}n`;
  return typeof value === 'number' && !Number.isSafeInteger(value) ? value.toPrecision(10) : value;
}

/** For each kind of work, a line for each input. */
export async function outputsOf({ setting, inputs }) {
  const outputs = {};
  for (const [kind, work] of Object.entries(workersFor(setting))) {
    outputs[kind] = [];
    for (const input of inputs[kind])
      outputs[kind].push(JSON.stringify([input, await work(input)], comparable));
  }
  return outputs;
}
