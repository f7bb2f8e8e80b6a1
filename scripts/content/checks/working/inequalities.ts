import { range } from '../../expressions/numbers';
import { relates } from '../latex/relations';
import { show } from '../latex/values';
import { type Link, runsOf } from './chains';
import { amountOf, equate, symbolsOfAll } from './equations';
import { samplesOf } from './solver';
import type { Statement } from './statements';
import { Slip, type Story } from './story';
import { isDirectResult, isTransformed } from './wording';

/** An inequality in one letter. */
interface Bound {
  unknown: string;
  edges: number[];
  holds: (x: number) => boolean;
  source: Statement;
}

function boundOf({ left, sign, right }: Link, source: Statement): Bound[] {
  const [a, b] = [amountOf(left), amountOf(right)];
  if (!a || !b || !/^([<>]|\\[lg]e)$/.test(sign)) return [];
  const [unknown, ...others] = symbolsOfAll([a, b]);
  if (!unknown || others.length) return [];
  const edges = samplesOf([equate(a, b)], [unknown]).map((values) => values.get(unknown)!);
  const holds = (x: number): boolean => {
    const values = new Map([[unknown, x]]);
    return relates(a.at(values), sign, b.at(values), right, { names: {} });
  };
  return [{ unknown, edges: [...new Set(edges)], holds, source }];
}

/** A value that shows `step` to be neither one of the earlier bounds, nor what some of them have in common. */
function witness(step: Bound[], earlier: Bound[], mayBeWider: boolean, isWhole: boolean): number | undefined {
  const edges = [...step, ...earlier].flatMap((bound) => bound.edges);
  const probes = edges.flatMap((x) =>
    isWhole ? range(Math.floor(x) - 1, x + 2) : [x, x - 0.001, x + 0.001],
  );
  const allHold = (bounds: Bound[], x: number): boolean => bounds.every(({ holds }) => holds(x));
  const wider = earlier.filter(({ holds }) => probes.every((x) => holds(x) || !allHold(step, x)));
  const lost = probes.find((x) => allHold(earlier, x) && !allHold(step, x));
  if (mayBeWider && lost === undefined && probes.some((x) => allHold(earlier, x))) return undefined;
  if (!wider.length) return probes.find((x) => allHold(step, x) !== earlier.at(-1)!.holds(x));
  return probes.find((x) => allHold(wider, x) !== allHold(step, x));
}

/** Throws at the first step of solving an inequality that changes its solutions. */
export function checkInequalities(story: Story): void {
  const bounds: Bound[] = [];
  story.statements.forEach((now) => {
    const runs = now.options.length === 1 ? runsOf(now.options[0]) : [];
    const step = runs.flat().flatMap((link) => boundOf(link, now));
    const earlier = bounds.filter(
      ({ unknown, source }) => unknown === step[0]?.unknown && (!source.part || source.part === now.part),
    );
    bounds.push(...step);
    if (runs.length !== 1 || step.length !== runs[0].length || !earlier.length) return;
    if (!story.isResult(now) || now.isDenied) return;
    const previous = story.before(now).findLast(({ options }) => options.flat().length > 0);
    const isNext =
      previous === earlier.at(-1)!.source &&
      previous.options.flat().length === earlier.filter(({ source }) => source === previous).length;
    const isSolved =
      (isNext && (isTransformed(now.before) || /^，?\s*(得|即)\s*$/.test(now.lead))) ||
      (/(不等式|[①②]|第.个)[^，]*，?得\s*$|解集[是为]\s*$/.test(now.lead) &&
        /解.*不等式/.test(story.problem));
    if (!isSolved && !(isNext && step.length === 1 && isDirectResult(now.lead) && now.lead.length < 5))
      return;
    const wholes = story.says(/整数|至[少多]|最[少多]/) ? [false, true] : [false];
    const witnesses = wholes.map((isWhole) => witness(step, earlier, !isTransformed(now.before), isWhole));
    if (witnesses.includes(undefined)) return;
    throw new Slip(
      now,
      undefined,
      `does not keep the solutions of the lines before it: try ${show(witnesses[0])}`,
    );
  });
}
