'worklet';

import { valueText } from '../exact/values';
import { equationOf } from '../graph/equations';
import { type Graph, selectedFunction } from '../graph/graph';
import type { Layout } from '../notation/layout';
import type { Notation } from '../notation/notation';
import { CARD_HEIGHT, HEADER_GAP, type ScreenPoint } from '../view/screen';
import { heightOf, labelAt, layoutOf, letter, stroke, widthOf } from './lettering';
import type { Layer, Stage, Stroke, Typesetter } from './types';

const LARGEST_SIZE = 20;
const SMALLEST_SIZE = 11;
const PADDING = 12;
const PENCIL_ROOM = 20;
// prettier-ignore
const PENCIL = [[0, 12], [0.8, 8.6], [9, 0.4], [11.6, 3], [3.4, 11.2], [0, 12]];

/** In half-point steps, so that a shrinking equation reuses Skia's glyph images. */
export function sizeToFit(layout: Layout, room: number, largest: number): number {
  return Math.max(1, Math.min(largest, Math.floor((2000 * room) / layout.width) / 2));
}

function pencil(left: number, top: number): Stroke {
  const points: ScreenPoint[] = [];
  for (let i = 1; i < PENCIL.length; i++) {
    points.push({ x: left + PENCIL[i - 1][0], y: top + PENCIL[i - 1][1] });
    points.push({ x: left + PENCIL[i][0], y: top + PENCIL[i][1] });
  }
  return stroke('lines', points, 'axis', 1.3);
}

/** What the card says: the selected function, or else the first upright line. Empty if there is neither. */
export function cardEquation(graph: Graph): Notation {
  if (selectedFunction(graph)) return equationOf(graph, graph.selected);
  return graph.uprights.length > 0 ? `${graph.variable} = ${valueText(graph.uprights[0])}` : '';
}

/** One equation on a white card, with a pencil that says it can be edited. */
export function composeLegend(graph: Graph, stage: Stage, type: Typesetter): Layer {
  const equation = stage.legendWidth > 0 ? cardEquation(graph) : '';
  if (equation === '') return { strokes: [], text: [] };
  const room = stage.legendWidth - 2 * PADDING - PENCIL_ROOM;
  let layout = layoutOf(type, equation);
  // The sheet has every piece. The card keeps the first, rather than shrink them all past reading.
  if (widthOf(layout, SMALLEST_SIZE) > room && equation.includes('), '))
    layout = layoutOf(type, `${equation.slice(0, equation.indexOf('), '))}), …`);
  const size = sizeToFit(layout, room, LARGEST_SIZE);
  const width = widthOf(layout, size) + 2 * PADDING + PENCIL_ROOM;
  const top = stage.safeTop + HEADER_GAP;
  const card = {
    left: (stage.width - width) / 2,
    top,
    right: (stage.width + width) / 2,
    bottom: top + CARD_HEIGHT,
  };
  const middle = top + CARD_HEIGHT / 2;
  const { strokes, text } = letter([
    labelAt(layout, size, 'text', card.left + PADDING, middle - heightOf(layout, size) / 2),
  ]);
  strokes.push(pencil(card.right - PADDING - 12, middle - 6));
  return { card, strokes, text };
}
