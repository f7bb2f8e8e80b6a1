import { isListed } from './exceptions';
import { hasBothSigns, relates } from './latex/relations';
import { AND, ARROWS, OR, RELATIONS, split, splitAt, splitUnit, statementRows } from './latex/structure';
import { parseTerm } from './latex/terms';
import { spell, tokenise, type Tokens } from './latex/tokens';
import { show } from './latex/values';
import { piecesOf } from './prose';

/** The values of plain numbers under each choice of ±, or undefined for anything else. */
function plainValues(tokens: Tokens): unknown[] | undefined {
  try {
    const term = parseTerm(tokens);
    return [1, -1].map((sign) => term({ names: {}, sign }));
  } catch {
    return undefined;
  }
}

function falsehoodsOfChain(tokens: Tokens): string[] {
  const { parts, between } = splitAt(tokens, RELATIONS);
  return between.flatMap((sign, i) => {
    const [left, right] = [splitUnit(parts[i]), splitUnit(parts[i + 1])];
    const [lefts, rights] = [plainValues(left.amount), plainValues(right.amount)];
    // 1 m = 100 cm is no claim about the numbers alone.
    if (!lefts || !rights || (left.unit && left.unit !== right.unit)) return [];
    const truths = (values: unknown[]): boolean[] =>
      lefts.map((value, k) => relates(value, sign, values[k], right.amount, { names: {} }));
    const holds =
      sign === '\\ne'
        ? truths(rights).some(Boolean)
        : truths(rights).every(Boolean) ||
          (hasBothSigns(right.amount) && truths([...rights].reverse()).every(Boolean));
    const relation = spell([...left.amount, sign, ...right.amount]);
    return holds ? [] : [`"${relation}" is false: its sides are ${show(lefts[0])} and ${show(rights[0])}`];
  });
}

function falsehoods(tokens: Tokens): string[] {
  const flattened = tokens.map((token) => (/^\\(begin|end)/.test(token) ? ';' : token));
  return statementRows(flattened)
    .flatMap((row) => split(row, ',', ';', OR, AND, ...ARROWS))
    .flatMap(falsehoodsOfChain);
}

/** Each `$…$`, where one that starts with = carries on the one just before it. */
function calculations(text: string): string[] {
  const found: string[] = [];
  for (const { latex, before } of piecesOf(text)) {
    if (found.length && !before.trim() && /^\s*(=|\\approx)/.test(latex))
      found[found.length - 1] += ` ${latex}`;
    else found.push(latex);
  }
  return found;
}

export function arithmeticProblems(text: string, untrue: string[]): string[] {
  return calculations(text)
    .filter((latex) => !isListed(latex, untrue))
    .flatMap((latex) => falsehoods(tokenise(latex)).map((reason) => `in $${latex}$, ${reason}`));
}
