import { bind, type Bindings, evaluate, type Expression } from '../../expressions';
import { angle, dist, isPoint, type Point } from '../../expressions/geometry';
import { Command } from '../../figures/command';
import { parseClaim } from '../latex/claims';
import { splitUnit } from '../latex/structure';
import { tokenise } from '../latex/tokens';
import { toNumber, valueOfName } from '../latex/values';
import type { Link } from './chains';
import { type Amount, amountOf, equate, type Equation, equationOf, symbolsOfAll } from './equations';
import { isAngle } from './quantities';
import { canHold } from './solver';

export interface Drawing {
  points?: Record<string, Expression>;
  draw: string[];
  sketch?: boolean;
}

/** The figure's unit of length, in the text's. It is named like a segment, since it is positive too. */
const SCALE = '#Scale';
/** Enough for coordinates given to two places. */
const TOLERANCE = 0.003;
const LINES = ['segment', 'polygon', 'line', 'ray', 'arrow'];

const scaled = (size: number, power: number): Amount => ({
  key: `${size}·${power}`,
  symbols: power ? [SCALE] : [],
  at: (values) => (power ? size * (values.get(SCALE)! || NaN) ** power : size),
});

/** A figure as measurements. It may be drawn at any scale, unless it has axes or a labelled length. */
export class Diagram {
  private readonly names: Bindings;
  private readonly commands: Command[];
  private readonly hasAxes: boolean;
  private readonly scale: Equation[];

  constructor({ points = {}, draw }: Drawing) {
    const names = bind(points, {});
    this.commands = draw.map((text) => new Command(text, names));
    this.hasAxes = this.named('axes').length > 0;
    this.names = this.hasAxes ? { O: [0, 0], ...names } : names;
    const labelled = this.named('length').flatMap((command) => {
      const label = amountOf(splitUnit(tokenise(command.quote())).amount);
      return label && !label.symbols.length
        ? equate(label, scaled(dist(command.point(0), command.point(1)), 1))
        : [];
    });
    this.scale = this.hasAxes ? [equationOf([SCALE], ['1'])!] : labelled.slice(0, 1);
  }

  private named(...names: string[]): Command[] {
    return this.commands.filter(({ name }) => names.includes(name));
  }

  /** The angle at a point that just two lines leave. */
  private angleAt(vertex: Point): number | undefined {
    const ends = this.named(...LINES)
      .flatMap((command) => {
        const sides = command.points(2).map((point, i, all) => [point, all.at(i - 1)!]);
        return command.name === 'polygon' ? sides : sides.slice(1);
      })
      .filter(([a, b]) => dist(a, vertex) + dist(vertex, b) < dist(a, b) + 1e-6)
      .flat()
      .filter((end) => dist(end, vertex) > 1e-6);
    const arms = ends.filter((end, i) => ends.findIndex((other) => angle(end, vertex, other) < 0.01) === i);
    return arms.length === 2 ? angle(arms[0], vertex, arms[1]) : undefined;
  }

  /** A length, angle, area, perimeter or coordinate as drawn. */
  private sizeOf(symbol: string): number | undefined {
    if (symbol.startsWith('@')) {
      if (!/^@[SC]_/.test(symbol) && !(this.hasAxes && /^@[xy]_[A-Z]/.test(symbol))) return undefined;
      return attempt(() => toNumber(valueOfName(symbol, { names: this.names })));
    }
    const letters = symbol.replace(/^#(∠ )?/, '').split(' ');
    const points = letters.map((letter) => this.names[letter]);
    if (points.every(isPoint)) {
      if (!isAngle(symbol)) return dist(points[0], points[1]);
      return points.length === 3 ? angle(points[0], points[1], points[2]) : this.angleAt(points[0]);
    }
    const mark = this.named('angle').find(({ quoted }) => quoted?.replace('\\', '') === letters.join());
    return mark && isAngle(symbol) ? angle(mark.point(0), mark.point(1), mark.point(2)) : undefined;
  }

  private measured(symbol: string): Equation[] {
    const size = this.sizeOf(symbol);
    const power = isAngle(symbol) ? 0 : symbol.startsWith('@S') ? 2 : 1;
    return size === undefined ? [] : [equate(amountOf([symbol])!, scaled(size, power))];
  }

  measures({ symbols }: Equation): boolean {
    return symbols.some((symbol) => this.sizeOf(symbol) !== undefined);
  }

  allows(equations: Equation[]): boolean {
    const measured = symbolsOfAll(equations).flatMap((symbol) => this.measured(symbol));
    return canHold([...this.scale, ...measured, ...equations], TOLERANCE);
  }

  /** False if ∥, ⊥, ≌ or ∽ is untrue of points that the figure has. */
  shows({ written }: Link): boolean {
    return !attempt(() => parseClaim(written).objection({ names: this.names, tolerance: TOLERANCE }));
  }

  plots(): ((x: number) => number)[] {
    return this.named('plot').map(
      (command) => evaluate(`x => ${command.quote()}`, this.names) as (x: number) => number,
    );
  }
}

/** Undefined where it names a point that the figure lacks. */
export function attempt<Result>(measure: () => Result): Result | undefined {
  try {
    return measure();
  } catch {
    return undefined;
  }
}
