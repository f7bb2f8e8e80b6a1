import { isCapital, isText, type Tokens } from './tokens';

export const RELATIONS: Tokens =
  '= \\ne < > \\le \\ge \\approx \\parallel \\nparallel \\perp \\cong \\backsim'.split(' ');
export const ARROWS: Tokens = ['\\Rightarrow', '\\Leftrightarrow'];
export const OR = '"或';
export const AND = '"且';
const JOINERS: Tokens = [...RELATIONS, ...ARROWS, '+', '-', '\\times', '\\div', OR, AND];

const opens = (token: string): boolean => /^([({[]$|\\begin)/.test(token);
const closes = (token: string): boolean => /^([)}\]]$|\\end)/.test(token);

/** The parts between separators that are outside all brackets, and those separators. */
export function splitAt(tokens: Tokens, separators: Tokens): { parts: Tokens[]; between: Tokens } {
  const parts: Tokens[] = [[]];
  const between: Tokens = [];
  let depth = 0;
  for (const token of tokens) {
    depth += Number(opens(token)) - Number(closes(token));
    if (depth === 0 && separators.includes(token)) {
      parts.push([]);
      between.push(token);
    } else parts.at(-1)!.push(token);
  }
  return { parts, between };
}

export const split = (tokens: Tokens, ...separators: Tokens): Tokens[] =>
  splitAt(tokens, separators).parts.filter((part) => part.length > 0);

export const hasRelation = (tokens: Tokens): boolean => splitAt(tokens, RELATIONS).between.length > 0;

/** Where the bracket or environment that ends `tokens` begins, or −1 if none ends it. */
export function lastGroupStart(tokens: Tokens): number {
  if (!closes(tokens.at(-1) ?? '')) return -1;
  let depth = 0;
  return tokens.findLastIndex((token) => (depth += Number(closes(token)) - Number(opens(token))) === 0);
}

/** Rows as whole statements: one that starts or ends with a sign is part of its neighbour. */
export function statementRows(tokens: Tokens): Tokens[] {
  const rows: Tokens[] = [];
  for (const cells of split(tokens, '\\\\', '\\quad')) {
    const row = split(cells, '&').flat();
    const previous = rows.at(-1);
    const startsNegative = row[0] === '-' && hasRelation(row) && hasRelation(previous ?? []);
    const isNote = row[0] === '(' && lastGroupStart(row) === 0 && previous && hasRelation(previous);
    const continues = (JOINERS.includes(row[0]) && !startsNegative) || isNote;
    if (previous && (continues || JOINERS.includes(previous.at(-1)!))) previous.push(...row);
    else if (row.length) rows.push(row);
  }
  return rows;
}

/** Every place where `piece` stands whole: `AB` is not a piece of `\angle ABC`. */
export function replacePiece(
  tokens: Tokens,
  piece: Tokens,
  replacement: (before?: string, after?: string) => Tokens,
): Tokens {
  const result: Tokens = [];
  for (let i = 0; i < tokens.length; i++) {
    const [before, after] = [tokens[i - 1], tokens[i + piece.length]];
    const cutsName =
      (isCapital(piece[0]) && isCapital(before)) || (isCapital(piece.at(-1)) && isCapital(after));
    if (piece.length && !cutsName && piece.every((token, k) => tokens[i + k] === token)) {
      result.push(...replacement(before, after));
      i += piece.length - 1;
    } else result.push(tokens[i]);
  }
  return result;
}

/** What stands in for a skipped piece: a comma, where its neighbours would otherwise multiply. */
export const gapBetween = (before: string = '(', after: string = ')'): Tokens =>
  JOINERS.includes(before) || JOINERS.includes(after) || opens(before) || closes(after) ? [] : [','];

/** Parts `12\,\text{cm}^2` or `12(\text{元})` into the amount and its unit. */
export function splitUnit(tokens: Tokens): { amount: Tokens; unit: string } {
  const first = tokens.findIndex((token) => isText(token) && token !== '"万' && token !== '"亿');
  const start = tokens[first - 1] === '(' ? first - 1 : first;
  const unit = tokens.slice(start).join('');
  const isUnit = start > 0 && /^\(?("[^"^\\()+-]+(\^\{\d\})?(\\div)?)+\)?$/.test(unit);
  return isUnit
    ? { amount: tokens.slice(0, start), unit: unit.replace(/[()]/g, '') }
    : { amount: tokens, unit: '' };
}
