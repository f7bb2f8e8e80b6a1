import { z } from 'zod';

import type { Figure, Typeset } from '../../../Types';
import { bind, type Bindings, definitionsSchema, messageOf } from '../expressions';
import { dist, isPoint, type Point } from '../expressions/geometry';
import { assemble, boundsOf } from './assemble';
import { Command } from './command';
import { graphPainters } from './graphs';
import { spotsAround, inkOf, placeLabels } from './labels';
import { markPainters } from './marks';
import { measure } from './measure';
import { shapePainters } from './shapes';
import { Sheet } from './sheet';

export const figureSchema = z.strictObject({
  about: z.string().min(1),
  points: definitionsSchema.optional(),
  draw: z.array(z.string()).min(1),
  facts: z.array(z.string()).optional(),
  stretch: z.boolean().optional(),
  sketch: z.boolean().optional(),
});

export type FigureSource = z.infer<typeof figureSchema>;

const LARGEST: Point = [280, 200];
const painters = new Map(Object.entries({ ...shapePainters, ...markPainters, ...graphPainters }));

const latexOfName = (name: string): string =>
  name.replace(/^([A-Za-z])(p*)(\d*)$/, (_, letter, primes, digits) =>
    [letter, "'".repeat(primes.length), digits && `_{${digits}}`].join(''),
  );

function paint(commands: Command[], names: Bindings, scale: Point): Sheet {
  const sheet = new Sheet(scale);
  for (const command of commands) {
    try {
      const painter = painters.get(command.name);
      if (!painter) throw new Error(`the commands are ${[...painters.keys()].join(', ')}`);
      painter(command, sheet, commands);
    } catch (error) {
      throw new Error(`cannot draw '${command.text}': ${messageOf(error)}`);
    }
  }
  // Below a number line are its numbers.
  const usualSide = commands.some(({ name }) => name === 'numberline') ? 270 : 90;
  for (const [name, point] of Object.entries(names)) {
    if (name.startsWith('_') || !isPoint(point)) continue;
    if (!point.every(Number.isFinite)) throw new Error(`the point ${name} does not exist`);
    sheet.labels.push({
      latex: latexOfName(name),
      spots: spotsAround(sheet.place(point), 0, usualSide),
      rank: 3,
    });
  }
  return sheet;
}

/** A named point that lies on no line, such as a circle's centre, would not show without a dot. */
function dotLonePoints(sheet: Sheet): void {
  const ink = inkOf(sheet.strokes);
  const points = sheet.labels.filter(({ rank }) => rank === 3).map(({ spots }) => spots[0].from);
  for (const point of points) if (ink.every((inked) => dist(inked, point) > 3.5)) sheet.dot(point, 'dot');
}

export function drawFigure(source: FigureSource, typeset: (latex: string) => Typeset): Figure {
  const names = bind(source.points ?? {}, {});
  const commands = source.draw.map((text) => new Command(text, names));
  const { size: extent } = boundsOf(paint(commands, names, [1, 1]).reach);
  if (!(Math.max(...extent) > 0)) throw new Error('the figure has no size');
  measure(commands, source.facts ?? [], names);

  // Labels and arrowheads keep their size, so the room that they need shows only once they are placed.
  const isGraph = commands.some(({ name }) => name === 'axes');
  const room: Point = [246, isGraph ? 178 : commands.length > 6 ? 164 : 140];
  for (let attempt = 0; attempt < 12; attempt++) {
    const fits = room.map((length, i) => length / extent[i]);
    const scale = fits.map((fit) =>
      source.stretch && Number.isFinite(fit) ? fit : Math.min(...fits),
    ) as Point;
    const sheet = paint(commands, names, scale);
    dotLonePoints(sheet);
    const figure = assemble(sheet, placeLabels(sheet, typeset), source.about);
    const excess = [figure.width - LARGEST[0], figure.height - LARGEST[1]];
    if (Math.max(...excess) <= 0) return figure;
    excess.forEach((over, i) => over > 0 && (room[i] = Math.max(40, extent[i] * scale[i] - over - 1)));
  }
  throw new Error(`its labels do not fit in ${LARGEST.join(' × ')} points`);
}
