import { bind, type Bindings, evaluate, type Expression, messageOf } from '../expressions';
import { seededDice } from '../expressions/random';
import { show } from './latex/values';

export interface Conditions {
  let?: Record<string, Expression>;
  where?: Expression;
}

export interface Draw {
  names: Bindings;
  /** Evaluates with this draw's names and dice. */
  compute: (expression: Expression, names?: Bindings) => unknown;
  isRandom: () => boolean;
}

/** Helpers that read the names in force, such as `shown`. */
export type ExtraHelpers = (names: Bindings) => Bindings;

const MOST_TRIES = 5000;
const FEWEST_DRAWS = 10;

export function drawOnce(conditions: Conditions, seed: number, given: Bindings, extras?: ExtraHelpers): Draw {
  const dice = seededDice(seed);
  const helpers = (names: Bindings): Bindings => ({ ...dice.helpers, ...extras?.(names) });
  const drawn = { ...given };
  bind(conditions.let ?? {}, drawn, helpers(drawn));
  return {
    names: drawn,
    compute: (expression, names = drawn) => evaluate(expression, names, helpers(names)),
    isRandom: dice.wasRolled,
  };
}

/** Up to `count` draws that meet `where`, or the only one if nothing is random. Throws if too few do. */
export function* draws(
  conditions: Conditions,
  count: number,
  given: Bindings = {},
  extras?: ExtraHelpers,
): Generator<Draw> {
  let accepted = 0;
  let failure = '';
  for (let seed = 0; seed < MOST_TRIES && accepted < count; seed++) {
    let draw: Draw;
    try {
      draw = drawOnce(conditions, seed, given, extras);
    } catch (error) {
      // A construction may fail on values that `where` is there to reject.
      if (conditions.where === undefined || (seed > 100 && !accepted)) throw error;
      failure = ` (${messageOf(error)})`;
      continue;
    }
    if (draw.compute(conditions.where ?? true)) {
      accepted++;
      yield draw;
      if (!draw.isRandom()) return;
    } else if (!draw.isRandom()) break;
  }
  if (accepted < Math.min(count, FEWEST_DRAWS))
    throw new Error(`"where" accepts only ${accepted} draws${failure}`);
}

export function describeDraw(names: Bindings): string {
  const values = Object.entries(names).filter(([, value]) => typeof value !== 'function');
  return values.length ? `, at ${values.map(([name, value]) => `${name} = ${show(value)}`).join(', ')}` : '';
}
