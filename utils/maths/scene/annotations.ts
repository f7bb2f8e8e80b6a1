'worklet';

import { type ExactPoint, pointLabel } from '../exact/points';
import { signOf } from '../exact/real';
import { valueNumber, valueQuantity } from '../exact/values';
import { familyOf } from '../families';
import type { Marks } from '../families/types';
import type { Graph } from '../graph/graph';
import { pieceAt } from '../graph/ranges';
import { screenPoint } from '../view/camera';
import type { Arrangement } from './arrangement';
import { FUNCTION_INKS } from './curves';
import { dotStrokes, plainDots } from './dots';
import { drawFigure, type Drawing, drawRectangle } from './figures';
import { markGuide, markPeriod } from './guides';
import { drawHighlight } from './highlights';
import { layoutOf, stroke } from './lettering';
import { ABOVE_FIRST, place, type Surroundings } from './placement';
import type { Label, SceneInput, Stroke, Traced, Typesetter } from './types';

export interface Annotations {
  /** Drawn under the curves. */
  under: Stroke[];
  dots: Stroke[];
  labels: Label[];
}

/** A traced point's label clears the finger. */
const TRACE_GAP = 26;

function drawTrace(traced: Traced, graph: Graph, surroundings: Surroundings, type: Typesetter): Drawing {
  const layout = layoutOf(type, pointLabel(traced, surroundings.decimals));
  const label = place(
    surroundings,
    layout,
    'coefficient1',
    [screenPoint(surroundings.view, traced)],
    ABOVE_FIRST,
    TRACE_GAP,
  );
  const piece = pieceAt(graph.functions[traced.owner]?.pieces ?? [], traced.x.real);
  const k = piece && familyOf(piece).algebraic(piece.params)?.overX;
  if (!k || signOf(k) === 0) return { strokes: [], labels: [label] };
  const { strokes, labels } = drawRectangle(traced, k, surroundings, type);
  return { strokes, labels: labels.concat(label) };
}

function drawGuides(
  graph: Graph,
  marks: Marks | null,
  surroundings: Surroundings,
  type: Typesetter,
): Drawing {
  const uprights = stroke('lines', [], 'point', 2);
  const bracket = stroke('lines', [], 'guide', 1.2);
  const dashes = stroke('dashedLines', [], 'guide', 1.4);
  const labels = graph.uprights.map((at) =>
    markGuide({ axis: 'x', at: valueQuantity(at) }, surroundings, type, uprights.points),
  );
  if (marks?.period) labels.push(markPeriod(marks.period, surroundings, type, bracket.points));
  for (const guide of marks?.guides ?? []) {
    const isDrawn = guide.axis === 'x' && graph.uprights.some((at) => valueNumber(at) === guide.at.value);
    if (!isDrawn) labels.push(markGuide(guide, surroundings, type, dashes.points));
  }
  return { strokes: [dashes, bracket, uprights], labels };
}

/** Dots, figures, guides and the labels that there is room for. */
export function annotate(
  input: SceneInput,
  { features, dots, surroundings }: Arrangement,
  tablePoints: ExactPoint[],
  type: Typesetter,
): Annotations {
  const { graph, stage, traced, highlight } = input;
  const { view } = surroundings;
  const isWorksheet = stage.medium === 'worksheet';
  const drawings: Drawing[] = [];
  let dotted = plainDots(
    tablePoints.map((point) => screenPoint(view, point)),
    FUNCTION_INKS[graph.selected],
  );
  dotted = dotted.concat(dotStrokes(dots, stage.medium === 'screen'));
  if (traced) {
    drawings.push(drawTrace(traced, graph, surroundings, type));
    dotted = dotted.concat(plainDots([screenPoint(view, traced)], 'coefficient1'));
  }
  if (highlight) {
    const lit = drawHighlight(highlight, input, surroundings, type);
    drawings.push(lit);
    dotted = dotted.concat(plainDots(lit.dots, 'point'));
  }
  features.figures.forEach((figure) => drawings.push(drawFigure(figure, surroundings, type)));
  drawings.push(drawGuides(graph, isWorksheet ? null : features.marks, surroundings, type));

  const labels = dots
    .map(({ label }) => label)
    .concat(isWorksheet ? [] : drawings.flatMap((drawing) => drawing.labels));
  return {
    under: drawings.flatMap(({ strokes }) => strokes),
    dots: dotted,
    labels: labels.filter((label) => label !== null),
  };
}
