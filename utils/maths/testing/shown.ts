import { featureWords } from '../../strings/features';
import { comparisonsOf } from '../answers/comparisons';
import { featuresOf } from '../answers/features';
import { equationOf } from '../graph/equations';
import { graphOf } from '../graph/graph';
import { plain, plainSentence } from '../notation/notation';

const asGraph = (shown) => (shown.functions ? shown : graphOf(shown));
const byHeading = (rows) =>
  Object.fromEntries(rows.map(({ heading, lines }) => [heading, lines.map(plainSentence)]));

/** Of a curve, or of a graph's selected function. */
export const shownEquation = (shown) => plain(equationOf(asGraph(shown), asGraph(shown).selected));

/** The Features tab of a curve or a graph as plain text: its lines by heading. */
export const shownRows = (shown, words = featureWords) => byHeading(featuresOf(asGraph(shown), words));

/** The Compare tab in the same form. */
export const comparedRows = (graph, words = featureWords) => byHeading(comparisonsOf(graph, words));

/** A module as a Chinese device loads it. */
export function inChinese(load) {
  let module;
  jest.isolateModules(() => {
    jest.doMock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'zh' }] }));
    module = load();
    jest.dontMock('expo-localization');
  });
  return module;
}
