import { refuse } from './faults';

/** How many brackets are still open at the end. */
export function openBrackets(text: string): number {
  return text.split('(').length - text.split(')').length;
}

export function checkBrackets(text: string): void {
  let depth = 0;
  for (const character of text) {
    if (character === '(') depth++;
    if (character === ')' && --depth < 0) refuse('bracketNotOpened');
  }
  if (depth > 0) refuse('bracketNotClosed');
}

/** The text as its outermost brackets, each whole, and the single characters between them. */
export function outerParts(text: string): string[] {
  const parts: string[] = [];
  let depth = 0;
  for (const character of text) {
    if (depth > 0) parts[parts.length - 1] += character;
    else parts.push(character);
    if (character === '(') depth++;
    if (character === ')') depth--;
  }
  return parts;
}

/** Splits at the commas that are outside all brackets. */
export function splitAtCommas(text: string): string[] {
  const items = [''];
  for (const part of outerParts(text)) {
    if (part === ',') items.push('');
    else items[items.length - 1] += part;
  }
  return items;
}
