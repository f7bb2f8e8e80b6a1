import { equationWithRange, nameOf } from '../graph/equations';
import { type Graph, type Piece, selectedFunction } from '../graph/graph';
import { type Notation, untoned } from '../notation/notation';
import type { Area } from '../view/camera';
import { functionPen, GHOST_PEN, type Pen, penStrokes } from './curves';
import { sizeToFit } from './legend';
import { heightOf, labelAt, layoutOf, letter, widthOf } from './lettering';
import type { Layer, Stroke, Typesetter } from './types';

const SIZE = 17;
const PADDING = 10;
const ROW_GAP = 6;
const SWATCH_LENGTH = 26;
const SWATCH_ROOM = SWATCH_LENGTH + 8;

interface Row {
  equation: Notation;
  pen: Pen;
}

function rowsOf(graph: Graph, ghost: Piece[] | null): Row[] {
  const rows = graph.functions.map(({ pieces }, index) => ({
    equation: equationWithRange(pieces, graph.variable, nameOf(graph, index)),
    pen: functionPen(index),
  }));
  if (!ghost) return rows;
  const equation = untoned(equationWithRange(ghost, graph.variable, selectedFunction(graph)?.name ?? 'y'));
  return [...rows, { equation, pen: GHOST_PEN }];
}

/** The equations of a saved picture, in a band at its foot. With several, each has a sample of its line. */
export function composeBand(
  graph: Graph,
  ghost: Piece[] | null,
  { width, height }: Area,
  type: Typesetter,
): { band: Layer; top: number } {
  const rows = rowsOf(graph, ghost);
  const indent = rows.length > 1 ? SWATCH_ROOM : 0;
  const set = rows.map(({ equation, pen }) => {
    const layout = layoutOf(type, equation);
    return { pen, layout, size: sizeToFit(layout, width - 2 * PADDING - indent, SIZE) };
  });
  const widest = Math.max(...set.map(({ layout, size }) => widthOf(layout, size)));
  const left = (width - widest - indent) / 2;
  const top = set.reduce((y, { layout, size }) => y - heightOf(layout, size) - ROW_GAP, height - 2 * PADDING);

  const swatches: Stroke[] = [];
  let y = top + PADDING + ROW_GAP / 2;
  const labels = set.map(({ pen, layout, size }) => {
    const label = labelAt(layout, size, 'text', left + indent, y);
    const middle = (label.top + label.bottom) / 2;
    const line = [
      { x: left, y: middle },
      { x: left + SWATCH_LENGTH, y: middle },
    ];
    if (indent) swatches.push(...penStrokes(line, pen));
    y = label.bottom + ROW_GAP;
    return label;
  });
  const { strokes, text } = letter(labels);
  // The card's round corners lie outside the picture.
  const card = { left: -width, top, right: 2 * width, bottom: 2 * height };
  return { band: { card, strokes: strokes.concat(swatches), text }, top };
}
