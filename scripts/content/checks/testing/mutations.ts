import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'yaml';

import { checkFormula, checkMistake } from '..';

export interface Mutant {
  kind: 'formula' | 'mistake';
  id: string;
  text: string;
  isRejected: boolean;
}

const SLIPS: Record<string, string> = {
  '+': '-',
  '-': '+',
  '<': '>',
  '>': '<',
  '\\le': '\\ge',
  '\\ge': '\\le',
  '\\times': '\\div',
  '\\div': '\\times',
  '\\parallel': '\\perp',
  '\\perp': '\\parallel',
};

/** The LaTeX with one sign or one digit changed, in every possible place but a subscript. */
function slipsOf(latex: string): string[] {
  return [...latex.matchAll(/_\{[^}]*\}|_\d|\\text\{[^}]*\}|\\[a-zA-Z]+|[-+<>\d]/g)].flatMap(
    ({ 0: found, index }) => {
      const slip = /^\d$/.test(found) ? String((Number(found) + 1) % 10) : SLIPS[found];
      return slip ? [latex.slice(0, index) + slip + latex.slice(index + found.length)] : [];
    },
  );
}

function slipsOfProse(text: string): string[] {
  const parts = text.split('$');
  return parts.flatMap((part, i) =>
    i % 2 ? slipsOf(part).map((slip) => parts.with(i, slip).join('$')) : [],
  );
}

/** Checks every slip of every checked formula and answer in a content folder. */
export function mutantsOf(folder: string): Mutant[] {
  const itemsOf = (name: string, key: string): any[] =>
    readdirSync(join(folder, name))
      .flatMap((file) => parse(readFileSync(join(folder, name, file), 'utf8'))[key] ?? [])
      .filter((item) => item.check);
  const formulas = itemsOf('chapters', 'formulas').filter((item) => !checkFormula(item).length);
  const mistakes = itemsOf('mistakes', 'items').filter((item) => !checkMistake(item).length);
  return [
    ...formulas.flatMap((item) =>
      slipsOf(item.latex).map((text): Mutant => ({
        kind: 'formula',
        id: item.id,
        text,
        isRejected: checkFormula({ ...item, latex: text }).length > 0,
      })),
    ),
    ...mistakes.flatMap((item) =>
      slipsOfProse(item.answer).map((text): Mutant => ({
        kind: 'mistake',
        id: item.id,
        text,
        isRejected: checkMistake({ ...item, answer: text }).length > 0,
      })),
    ),
  ];
}
