import { near } from '../../expressions/numbers';
import { tokenise } from '../latex/tokens';
import { runsOf } from './chains';
import { isCurve } from './curves';
import type { Diagram } from './diagram';
import { type Amount, amountOf } from './equations';
import { placeOf } from './quantities';
import type { Statement } from './statements';
import { Slip, type Story } from './story';

type Graph = (x: number) => number;

const PROBES = [-2.3, 0.7, 1.9, 4.1];
const ON_CURVE_BEFORE = /令.*得|经过|交于|交点|公共点|代入|顶点(?!的)/;
const ON_CURVE_AFTER = /^[\s$，和]*都?(代入|在[^，]*(图象|抛物线|双曲线|直线\s*\$)\s*上)/;

const graphOf = (amount?: Amount): Graph | undefined =>
  amount?.symbols.join() === '@x' ? (x) => amount.at(new Map([['@x', x]])) : undefined;
const areSame = (f: Graph, g: Graph): boolean =>
  PROBES.every((x) => near(f(x), g(x), 1e-3) || Number.isNaN(f(x) + g(x)));

function checkPoint(now: Statement, graphs: Graph[]): void {
  const tokens = tokenise(now.latex);
  const amounts = placeOf(tokens[0] === '(' ? ['@P', ...tokens] : tokens)?.coordinates.map(amountOf);
  if (!amounts?.every((amount) => amount?.symbols.length === 0)) return;
  const clause = now.before.replace(/.*，(?![\s$，和得]*$)/, '');
  if (!ON_CURVE_BEFORE.test(clause) && !ON_CURVE_AFTER.test(now.after)) return;
  const [x, y] = amounts.map((amount) => amount!.at(new Map()));
  const isVertex = /顶点(?!的)/.test(clause);
  if (graphs.some((f) => near(f(x), y) && (!isVertex || near(f(x - 1), f(x + 1))))) return;
  throw new Slip(now, undefined, `is ${isVertex ? 'the vertex of' : 'on'} none of the graphs in the text`);
}

/** Where one side is a graph of the text and the other has x too, two graphs are being compared. */
function checkMeeting(now: Statement, graphs: Graph[]): void {
  const [link, ...others] = now.options.flat();
  const sides = link && !others.length ? [link.left, link.right].map((side) => graphOf(amountOf(side))) : [];
  const known = sides.filter((side) => side && graphs.some((graph) => areSame(side, graph)));
  const isComparison = graphs.length > 1 && (now.isGiven || /联立|[由令]\s*$/.test(now.before));
  if (isComparison && !sides.includes(undefined) && known.length === 1) {
    throw new Slip(now, undefined, 'has a side that is none of the graphs in the text');
  }
}

/** Holds the functions of a text to the points that it puts on them, and to the curves of its figure. */
export function checkGraphs(story: Story, diagram?: Diagram): void {
  const curves = story.statements.flatMap((source) =>
    runsOf(source.options.flat())
      .filter(isCurve)
      .map(([{ right }]) => ({ source, graph: graphOf(amountOf(right)) })),
  );
  const graphs = curves.flatMap(({ graph }) => graph ?? []);
  // A paragraph with no problem may speak of other functions than the point's figure does.
  const plots = diagram && story.problem ? diagram.plots() : [];
  const unplotted = curves.find(({ graph }) => graph && !plots.some((plot) => areSame(plot, graph)));
  // A function with letters in it may be any of the curves.
  const isAllKnown = curves.every(
    ({ graph, source }) =>
      graph ||
      curves.some((other) => other.graph && !other.source.isGiven && other.source.part >= source.part),
  );
  if (!graphs.length || !isAllKnown) return;
  if (
    unplotted &&
    plots.some((plot) => !graphs.some((graph) => areSame(plot, graph))) &&
    !story.isAssumed(unplotted.source)
  ) {
    throw new Slip(unplotted.source, undefined, 'is not the curve that the figure plots');
  }
  for (const now of story.statements) {
    if (story.isAssumed(now) || now.isDenied || /不(在|经过)/.test(now.sentence.text)) continue;
    checkPoint(now, graphs);
    checkMeeting(now, graphs);
  }
}
