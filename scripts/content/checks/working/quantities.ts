import { lastGroupStart, split } from '../latex/structure';
import { isCapital, isName, isNumber, isText, type Tokens } from '../latex/tokens';
import { isFunction } from '../latex/terms';

/** A letter, or a length, angle or other named amount as one token: `#A B`, `#∠ A B C`, `#周长`. */
export const isSymbol = (token: string): boolean => /^[@#]/.test(token);
export const isLetter = (token: string): boolean => /^@[a-z]/.test(token) && !/_.*[A-Z]/.test(token);
export const isAngle = (token: string): boolean => token.startsWith('#∠');
export const isMeasure = (token: string): boolean => /^(#[∠⌒A-Z]|@[SC]_.*[A-Z])/.test(token);
export const symbolsOf = (tokens: Tokens): string[] => [...new Set(tokens.filter(isSymbol))];
export const isLone = (tokens: Tokens): boolean => tokens.length === 1 && isSymbol(tokens[0]);

const isWord = (token: string): boolean => isText(token) && token !== '"万' && token !== '"亿';

/** AB is BA, and ∠ABC is ∠CBA. */
export function measureToken(sign: string, points: Tokens): string {
  const names = points.map((point) => point.replace(/[@_]/g, ''));
  if (names[0] > names.at(-1)!) names.reverse();
  return `#${[sign, ...names].filter(Boolean).join(' ')}`;
}

/** Turns each amount that is written with several tokens into one symbol. */
export function withSymbols(tokens: Tokens): Tokens {
  const result: Tokens = [];
  let at = 0;
  const run = (belongs: (token: string) => boolean): Tokens => {
    const start = at;
    while (at < tokens.length && belongs(tokens[at])) at++;
    return tokens.slice(start, at);
  };
  function next(): Tokens {
    const token = tokens[at];
    if (isWord(token)) return [`#"${run(isWord).join('').replaceAll('"', '')}`];
    if (token === '@P' && tokens[at + 1] === '(') {
      const end = tokens.findIndex((_, i) => lastGroupStart(tokens.slice(0, i + 1)) === at + 1);
      const event = tokens.slice(at, (at = Math.max(end, at) + 1));
      return [`#"${event.join('')}`];
    }
    if (isCapital(token)) {
      const points = run(isCapital);
      const isRatioOf = result.some((other, i) => isFunction(other) && [1, 5].includes(result.length - i));
      if (points.length === 1) return isRatioOf ? [measureToken('∠', points)] : points;
      return points.length === 2 ? [measureToken('', points)] : ['?'];
    }
    at++;
    if (token === '\\angle') {
      const isNumbered = isNumber(tokens[at]) || (isName(tokens[at]) && !isCapital(tokens[at]));
      const points = isNumbered ? [tokens[at++]] : run(isCapital);
      return points.length ? [measureToken('∠', points)] : ['?'];
    }
    if (token === '\\overarc') {
      const points = run((inner) => inner !== '}').slice(1);
      at++;
      return [measureToken('⌒', points)];
    }
    const [, corners] = /^@S_\\triangle (.*)$/.exec(token) ?? [];
    return [corners ? `@S_\\triangle ${corners.split(' ').sort().join(' ')}` : token];
  }
  while (at < tokens.length) result.push(...next());
  return result;
}

/** The name and coordinates of A(1, 2). */
export function placeOf(tokens: Tokens): { name: string; coordinates: Tokens[] } | undefined {
  if (!isCapital(tokens[0]) || lastGroupStart(tokens) !== 1) return undefined;
  const coordinates = split(tokens.slice(2, -1), ',');
  return coordinates.length === 2 ? { name: tokens[0].slice(1), coordinates } : undefined;
}
