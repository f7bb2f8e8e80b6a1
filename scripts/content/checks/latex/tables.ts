import { split, splitAt } from './structure';
import { isFunction } from './terms';
import { isName, spell, type Tokens } from './tokens';

function applied(heading: Tokens, argument: Tokens, corner: Tokens): Tokens {
  const rule = split(heading, '=').at(-1) ?? [];
  const value = ['(', ...(split(argument, '=').at(-1) ?? []), ')'];
  if (isFunction(rule.at(-1) ?? '')) return [...rule, ...value];
  const variable = corner.find((token) => isName(token) && rule.includes(token)) ?? rule.find(isName);
  if (!variable) throw new Error(`the heading "${spell(heading)}" has no letter to take its column's value`);
  return rule.flatMap((token) => (token === variable ? value : [token]));
}

/** One equation a cell: its row's heading applied to its column's, or the reverse if functions head the columns. */
export function tableEquations(body: Tokens): Tokens[] {
  const [[corner, ...columns], ...rows] = split(body, '\\\\').map((row) => splitAt(row, ['&']).parts);
  const isTransposed = columns.some((column) => column.some(isFunction));
  return rows.flatMap(([heading, ...cells]) =>
    cells.flatMap((cell, i) => {
      if (!cell.length) return [];
      const [rule, argument] = isTransposed ? [columns[i], heading] : [heading, columns[i]];
      return [[...applied(rule, argument, corner), '=', ...cell]];
    }),
  );
}
