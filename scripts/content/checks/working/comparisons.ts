import { relates } from '../latex/relations';
import type { Link } from './chains';
import { mayOverrule } from './doubts';
import { amountOf, symbolsOfAll, type Values } from './equations';
import type { Reading } from './reading';
import { forced } from './solver';
import { Slip } from './story';
import { isDerived } from './wording';

/** What rounding in the earlier lines may add to that of the last place shown. */
const CARRIED_ROUNDING = 0.004;

export const isComparison = ({ sign }: Link): boolean => /^([<>]|\\(le|ge|ne|approx))$/.test(sign);

/** Reads <, ⩽, ≠ or ≈. It must be true where its letters have values, and otherwise narrows them. */
export function readComparison({ story, ledger, now }: Reading, link: Link): void {
  const [left, right] = [amountOf(link.left), amountOf(link.right)];
  if (!left || !right || now.isDenied) return;
  const symbols = symbolsOfAll([left, right]);
  const tolerance = link.sign === '\\approx' ? CARRIED_ROUNDING : undefined;
  const holds = (values: Values): boolean =>
    relates(left.at(values), link.sign, right.at(values), link.right, { names: {}, tolerance });
  if (!tolerance) ledger.conditions.push({ symbols, holds, source: now });
  const isClaimed = isDerived(now.before) || /∵|因为|验/.test(now.before) || link.position > 0;
  if (!symbols.length || !isClaimed || !story.isResult(now)) return;
  const firm = ledger.facts.filter((fact) => !mayOverrule(story, now, link, fact));
  const values = forced(firm.map((fact) => fact.equation))?.values;
  if (values && symbols.every((symbol) => values.has(symbol)) && !holds(values)) {
    throw new Slip(now, link, 'is false of the values before it');
  }
}
