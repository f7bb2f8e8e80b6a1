import { hasBothSigns } from '../latex/relations';
import {
  AND,
  ARROWS,
  hasRelation,
  lastGroupStart,
  OR,
  RELATIONS,
  split,
  splitAt,
  splitUnit,
  statementRows,
} from '../latex/structure';
import { tokenise, type Tokens } from '../latex/tokens';
import { placeOf, withSymbols } from './quantities';

/** Two neighbouring sides of a run such as a = b < c, with their amounts as symbols. */
export interface Link {
  left: Tokens;
  sign: string;
  right: Tokens;
  /** 0 for the first link of its run. */
  position: number;
  /** As written, for the relations between shapes. */
  written: Tokens;
}

/** Drops the number of an equation, and a bracket that holds a condition or a reason. */
function withoutNotes(tokens: Tokens): Tokens {
  const kept = tokens.filter((token) => !/^"?[①-⑨]$/.test(token));
  const start = lastGroupStart(kept);
  const isNote = start > 0 && kept[start] === '(' && hasRelation(kept.slice(start + 1, -1));
  return isNote ? kept.slice(0, start) : kept;
}

function linksOf(tokens: Tokens): Link[] {
  const place = placeOf(tokens);
  if (place) {
    return place.coordinates.flatMap((value, axis) =>
      linksOf([`@${'xy'[axis]}_${place.name}`, '=', ...value]),
    );
  }
  const { parts, between } = splitAt(tokens, RELATIONS);
  return between.flatMap((sign, position) => {
    const [left, right] = [splitUnit(parts[position]), splitUnit(parts[position + 1])];
    if (left.unit && left.unit !== right.unit) return [];
    const written = [...left.amount, sign, ...right.amount];
    const link = (first: Tokens, second: Tokens): Link => ({
      left: withSymbols(first),
      sign,
      right: withSymbols(second),
      position,
      written,
    });
    const [lefts, rights] = [split(left.amount, ':'), split(right.amount, ':')];
    if (lefts.length < 3 || lefts.length !== rights.length) return [link(left.amount, right.amount)];
    const pair = (terms: Tokens[], i: number): Tokens => [...terms[0], ':', ...terms[i + 1]];
    return lefts.slice(1).map((_, i) => link(pair(lefts, i), pair(rights, i)));
  });
}

function bySign(tokens: Tokens): Tokens[] {
  if (!hasBothSigns(tokens)) return [tokens];
  return ['+-', '-+'].map(([upper, lower]) =>
    tokens.map((token) => (token === '\\pm' ? upper : token === '\\mp' ? lower : token)),
  );
}

function readOptions(latex: string): Link[][] {
  // A table, or a function by cases, states nothing that holds throughout.
  if (/\\begin\{array\}|=\s*\\begin\{cases\}/.test(latex)) return [[]];
  const tokens = tokenise(latex).map((token) => (/^\\(begin|end)/.test(token) ? ';' : token));
  return split(tokens, OR)
    .flatMap(bySign)
    .map((option) =>
      statementRows(option)
        .flatMap((row) => split(row, ',', ';', AND, ...ARROWS))
        .flatMap((run) => linksOf(withoutNotes(run))),
    );
}

const read = new Map<string, Link[][]>();

/** What a piece of LaTeX states: all the links of one option hold. 或 and ± make several options. */
export function optionsOf(latex: string): Link[][] {
  if (!read.has(latex)) read.set(latex, readOptions(latex));
  return read.get(latex)!;
}

export function runsOf(links: Link[]): Link[][] {
  const runs: Link[][] = [];
  for (const link of links) {
    if (link.position > 0 && runs.length) runs.at(-1)!.push(link);
    else runs.push([link]);
  }
  return runs;
}
