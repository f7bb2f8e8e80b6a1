import { parseClaim } from '../checks/latex/claims';
import { split, splitUnit } from '../checks/latex/structure';
import { parseTerm } from '../checks/latex/terms';
import { tokenise } from '../checks/latex/tokens';
import { show, toNumber } from '../checks/latex/values';
import type { Bindings } from '../expressions';
import { angle, dist } from '../expressions/geometry';
import { near } from '../expressions/numbers';
import type { Command } from './command';

/** Less than an eye can see, and enough for coordinates given to two places. */
const TOLERANCE = 0.005;
const DEGREES_OFF = 0.5;

/** The number in a label such as `3\,\text{cm}` or `r=2\sqrt3`, if it has one. */
function statedAmount(latex: string): { amount: number; unit: string } | undefined {
  try {
    const { amount, unit } = splitUnit(split(tokenise(latex), '=').at(-1)!);
    return { amount: toNumber(parseTerm(amount)({ names: {} })), unit };
  } catch {
    return undefined;
  }
}

function statedAngle({ name, quoted = '' }: Command): number | undefined {
  if (name === 'right') return 90;
  return name === 'angle' && /\\circ|°/.test(quoted) ? statedAmount(quoted)?.amount : undefined;
}

/** Throws unless the coordinates bear out every mark, label and fact. */
export function measure(commands: Command[], facts: string[], names: Bindings): void {
  const firstOfKind = new Map<string, { command: Command; size: number }>();
  const mustMatch = (kind: string, command: Command, size: number): void => {
    const first = firstOfKind.get(kind) ?? { command, size };
    firstOfKind.set(kind, first);
    if (near(size, first.size, TOLERANCE)) return;
    const [a, b] = [first.command, command].map((one) => show(dist(one.point(0), one.point(1))));
    throw new Error(
      `'${first.command.text}' and '${command.text}' disagree: the segments are ${a} and ${b} long`,
    );
  };

  for (const command of commands) {
    const degrees = statedAngle(command);
    if (degrees !== undefined) {
      const drawn = angle(command.point(0), command.point(1), command.point(2));
      if (Math.abs(drawn - degrees) > DEGREES_OFF)
        throw new Error(`'${command.text}' is drawn as ${show(drawn)}°`);
    }
    if (command.name !== 'ticks' && command.name !== 'length') continue;
    const length = dist(command.point(0), command.point(1));
    const stated = command.name === 'length' ? statedAmount(command.quote()) : undefined;
    if (stated) mustMatch(`length ${stated.unit}`, command, length / stated.amount);
    if (command.name === 'ticks') mustMatch(`ticks ${command.number(2, 1)}`, command, length);
  }

  for (const fact of facts) {
    const objection = parseClaim(tokenise(fact)).objection({ names, tolerance: TOLERANCE });
    if (objection) throw new Error(`the fact ${objection}`);
  }
}
