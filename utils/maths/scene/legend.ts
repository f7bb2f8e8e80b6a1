'worklet';

import { equationOf } from '../families';
import { ghostOf, type Graph } from '../graph/graph';
import type { Notation } from '../notation/notation';
import { HEADER_GAP } from '../view/screen';
import { CURVE_WIDTHS, type CurveStyle, dashed } from './curves';
import { heightOf, labelAt, layoutOf, letter, stroke, widthOf } from './lettering';
import type { Box, Ink, Label, Layer, Stage, Stroke, Typesetter } from './types';

const MAIN_SIZE = 20;
const MINOR_SIZE = 15;
const MAIN_HEIGHT = 44;
const PADDING = 12;
const SWATCH_LENGTH = 24;
const SWATCH_ROOM = SWATCH_LENGTH + 8;

interface Entry {
  equation: Notation;
  curveStyle: CurveStyle;
  ink: Ink;
}

function entriesOf(graph: Graph): Entry[] {
  const { first, second } = graph;
  const ghost = ghostOf(graph);
  const entries: Entry[] = [
    { equation: equationOf(first, second ? 'y₁' : 'y'), curveStyle: 'curve', ink: 'text' },
  ];
  if (second) entries.push({ equation: equationOf(second, 'y₂'), curveStyle: 'second', ink: 'second' });
  if (ghost) entries.push({ equation: equationOf(ghost), curveStyle: 'ghost', ink: 'axis' });
  return entries;
}

/** The equations on a white card. With several curves, each has a sample of its line beside it. */
export function composeLegend(graph: Graph, stage: Stage, type: Typesetter): Layer & { card: Box } {
  const entries = entriesOf(graph);
  const indent = entries.length > 1 ? SWATCH_ROOM : 0;
  const room = stage.legendWidth - 2 * PADDING - indent;
  const rows = entries.map(({ equation }, index) => {
    const layout = layoutOf(type, equation);
    // Half-point steps, so that a shrinking equation reuses Skia's glyph images.
    const size = Math.min(index === 0 ? MAIN_SIZE : MINOR_SIZE, Math.floor((2000 * room) / layout.width) / 2);
    return { layout, size, height: index === 0 ? MAIN_HEIGHT : heightOf(layout, size) + 8 };
  });
  const width = Math.max(...rows.map(({ layout, size }) => widthOf(layout, size))) + indent + 2 * PADDING;
  const top = stage.safeTop + HEADER_GAP;
  const card = { left: (stage.width - width) / 2, top, right: (stage.width + width) / 2, bottom: top };

  const labels: Label[] = [];
  const swatches: Stroke[] = [];
  rows.forEach(({ layout, size, height }, index) => {
    const { curveStyle, ink } = entries[index];
    const x = card.left + PADDING;
    const y = card.bottom + height / 2 - (index === 0 ? 0 : 4);
    labels.push(labelAt(layout, size, ink, x + indent, y - heightOf(layout, size) / 2));
    const line = [
      { x, y },
      { x: x + SWATCH_LENGTH, y },
    ];
    if (indent)
      swatches.push(
        stroke(
          'roundLines',
          curveStyle === 'second' ? dashed(line) : line,
          curveStyle,
          CURVE_WIDTHS[curveStyle],
        ),
      );
    card.bottom += height;
  });
  const { strokes, text } = letter(labels);
  return { card, strokes: strokes.concat(swatches), text };
}
