import { z } from 'zod';

import { definitionsSchema, type Expression, expressionSchema } from '../expressions';
import { describeDraw, draws } from './draws';
import { parseClaim } from './latex/claims';
import { gapBetween, replacePiece } from './latex/structure';
import { isName, tokenise, type Tokens } from './latex/tokens';

export const formulaCheckSchema = z.strictObject({
  let: definitionsSchema.optional(),
  where: expressionSchema.optional(),
  means: definitionsSchema.optional(),
  skip: z.union([z.string(), z.array(z.string())]).optional(),
});

export type FormulaCheck = z.infer<typeof formulaCheckSchema>;

const USUAL_DRAWS = 40;
/** Drawing goes on while a case, such as a = 0, has not come up. */
const MOST_DRAWS = 500;

/** Takes out what `skip` lists, and turns each piece that `means` lists into one token. */
function markPieces(
  latex: string,
  check: FormulaCheck,
): { tokens: Tokens; meanings: [string, Expression][] } {
  const written = tokenise(latex);
  const pieces = [
    ...[check.skip ?? []].flat().map((text) => ({ text, meaning: undefined })),
    ...Object.entries(check.means ?? {}).map(([text, meaning]) => ({ text, meaning })),
  ].map((piece) => ({ ...piece, tokens: tokenise(piece.text) }));
  const meanings: [string, Expression][] = [];
  let tokens = written;
  for (const { text, meaning, tokens: piece } of pieces.sort((a, b) => b.tokens.length - a.tokens.length)) {
    const isLetter = piece.length === 1 && isName(piece[0]) && written.includes(piece[0]);
    if (!isLetter && replacePiece(written, piece, () => []).length === written.length) {
      throw new Error(
        `"${meaning === undefined ? 'skip' : 'means'}" lists ${text}, which is not in the LaTeX`,
      );
    }
    const token = isLetter ? piece[0] : `#${text}`;
    if (meaning !== undefined) meanings.push([token, meaning]);
    tokens = replacePiece(tokens, piece, meaning === undefined ? gapBetween : () => [token]);
  }
  // Unless `means` says what it stands for, x₁ + x₂ + ⋯ + xₙ has no further terms.
  return { tokens: replacePiece(tokens, ['+', '\\cdots', '+'], () => ['+']), meanings };
}

export function formulaProblems(latex: string, check: FormulaCheck): string[] {
  const { tokens, meanings } = markPieces(latex, check);
  const claim = parseClaim(tokens);
  if (!claim.chains.length) return ['the check evaluates no relation'];
  const met = new Set<string>();
  const unmet = (): string[] => claim.cases.filter((name) => !met.has(name));
  let count = 0;
  for (const { names, compute } of draws(check, MOST_DRAWS)) {
    const means = new Map(meanings.map(([token, meaning]) => [token, compute(meaning)]));
    const objection = claim.objection({ names, means, met });
    if (objection) return [objection + describeDraw(names)];
    if (++count >= USUAL_DRAWS && !unmet().length) break;
  }
  return unmet().map((name) => `no draw meets "${name}", so it is not tested`);
}
