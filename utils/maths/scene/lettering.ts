'worklet';

import { BAR_THICKNESS, type Layout, layOut } from '../notation/layout';
import type { Notation } from '../notation/notation';
import type { ScreenPoint } from '../view/screen';
import type { GlyphRun, Ink, Label, Layer, Stroke, Typesetter } from './types';

const MOST_LAYOUTS = 400;
const TONES: Ink[] = ['text', 'coefficient1', 'coefficient2', 'coefficient3', 'coefficient4'];

export function stroke(
  kind: Stroke['kind'],
  points: ScreenPoint[],
  ink: Ink,
  width: number,
  opacity = 1,
): Stroke {
  return { kind, points, ink, width, opacity, copies: 1, spacing: 0 };
}

export function layoutOf({ font, layouts }: Typesetter, notation: Notation): Layout {
  let layout = layouts.get(notation);
  if (!layout) {
    if (layouts.size >= MOST_LAYOUTS) layouts.clear();
    layout = layOut(notation, font);
    layouts.set(notation, layout);
  }
  return layout;
}

export function widthOf(layout: Layout, size: number): number {
  return (layout.width * size) / 1000;
}

export function heightOf(layout: Layout, size: number): number {
  return ((layout.ascent + layout.descent) * size) / 1000;
}

export function labelAt(layout: Layout, size: number, ink: Ink, left: number, top: number): Label {
  const em = size / 1000;
  const baseline = top + layout.ascent * em;
  return {
    layout,
    size,
    ink,
    left,
    top,
    baseline,
    right: left + layout.width * em,
    bottom: baseline + layout.descent * em,
  };
}

function runFor(runs: GlyphRun[], italic: boolean, size: number, ink: Ink): GlyphRun {
  for (let i = 0; i < runs.length; i++) {
    const run = runs[i];
    if (run.size === size && run.italic === italic && run.ink === ink) return run;
  }
  const run = { italic, size, ink, ids: [], positions: [] };
  runs.push(run);
  return run;
}

function barsFor(strokes: Stroke[], ink: Ink, width: number): ScreenPoint[] {
  const known = strokes.find((bars) => bars.ink === ink && bars.width === width);
  if (known) return known.points;
  strokes.push(stroke('lines', [], ink, width));
  return strokes[strokes.length - 1].points;
}

/** Sorts the labels' glyphs and bars into few draw calls. Only plain text takes the sliders' tones. */
export function letter(labels: Label[]): Layer {
  const text: GlyphRun[] = [];
  const strokes: Stroke[] = [];
  let run: GlyphRun | null = null;
  for (let i = 0; i < labels.length; i++) {
    const { layout, size, ink, left, baseline } = labels[i];
    const { glyphs, bars } = layout;
    const em = size / 1000;
    const hasTones = ink === 'text';
    for (let j = 0; j < glyphs.length; j++) {
      const placed = glyphs[j];
      const { glyph, scale } = placed;
      const glyphInk = hasTones ? TONES[placed.tone] : ink;
      if (!run || run.size !== size * scale || run.italic !== glyph.italic || run.ink !== glyphInk) {
        run = runFor(text, glyph.italic, size * scale, glyphInk);
      }
      // Hermes stores by index three times as fast as it pushes.
      const { ids, positions } = run;
      const count = ids.length;
      ids[count] = glyph.id;
      positions[count] = { x: left + placed.x * em, y: baseline + placed.y * em };
    }
    for (let j = 0; j < bars.length; j++) {
      const bar = bars[j];
      const y = baseline + bar.y * em;
      const points = barsFor(strokes, ink === 'text' ? TONES[bar.tone] : ink, BAR_THICKNESS * em);
      points.push({ x: left + bar.x * em, y }, { x: left + (bar.x + bar.width) * em, y });
    }
  }
  // Runs of one ink together need its colour set once.
  text.sort((a, b) => (a.ink < b.ink ? -1 : a.ink > b.ink ? 1 : 0));
  return { strokes, text };
}

const BACKING_OPACITY = 0.85;
const BACKING_HEIGHT = 14;

/** White strips that keep labels readable where lines run through them. A stacked fraction gets two. */
export function backing(labels: Label[]): Stroke {
  const points: ScreenPoint[] = [];
  for (const { left, top, right, bottom } of labels) {
    const middle = (top + bottom) / 2;
    const stacked = bottom - top > 1.5 * BACKING_HEIGHT;
    for (const y of stacked ? [middle - BACKING_HEIGHT / 2, middle + BACKING_HEIGHT / 2] : [middle]) {
      points.push({ x: left - 1, y }, { x: right + 1, y });
    }
  }
  return stroke('lines', points, 'paper', BACKING_HEIGHT, BACKING_OPACITY);
}
