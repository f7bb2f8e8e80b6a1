import { SIGNS } from '../typeset/latexSigns';
import { plainMaths } from '../typeset/plainMaths';
import { normalise } from './normalise';

/** How signs are typed on a keyboard that lacks them, or are said aloud. */
const TYPED_SIGNS: [RegExp, string][] = [
  [/sqrt\(([\w.]+)\)/g, 'sqrt{$1}'],
  [/\\?pi(?=r)/g, '\\pi{}'],
  [/根号/g, '√'],
  [/>=/g, '≥'],
  [/<=/g, '≤'],
  [/!=/g, '≠'],
  [/\+-/g, '±'],
  [/\/\//g, '∥'],
  [/(\d)度/g, '$1°'],
];

const SAID_SIGNS: Record<string, string> = { 加: '+', 减: '-', 等于: '=', 大于: '>', 小于: '<' };
const SAID_SIGN = new RegExp(`(?<=[a-zδ\\d)方])(?:${Object.keys(SAID_SIGNS).join('|')})(?=[a-z\\d(])`, 'g');
const SAID_SQUARE = /(?<=[a-z)])(?:2|的?平?方)(?=[-+=<>]|$)/g;

/** A stretch of maths in a sentence, with the Chinese words that stand for its signs. */
export const MATHS_RUN = new RegExp(
  `(?:[^\\u3000-\\u9fff]|根号(?=[\\w(])|(?<=\\d)度|(?<=[a-z)])的?平?方(?![程法向差形根])|${SAID_SIGN.source})+`,
);

/** `a方加b方` as `a^2+b^2`. */
function withSigns(word: string): string {
  return word.replace(SAID_SIGN, (said) => SAID_SIGNS[said]).replace(SAID_SQUARE, '^2');
}

/** `2pir`, `sqrt3` and `\frac{1}{2}` as the content shows them. */
function asMaths(word: string): string {
  const latex = TYPED_SIGNS.reduce((text, [typed, sign]) => text.replace(typed, sign), word).replace(
    /\\?([a-z]+)/g,
    (written, name: string) => (SIGNS.has(name) ? `\\${name}` : written),
  );
  return /\\[a-z]|[√≥≤≠±∥°]|[\^_][\w{]/.test(latex) ? normalise(plainMaths(latex)) : word;
}

/** The index has brackets where a fraction bar or a root sign ends, and pupils leave them out. */
const LEFT_OUT_BRACKETS: [RegExp, string][] = [
  [/\d+\/\d+(?=[a-z(|∠π√])/g, '($&)'],
  [/(?<=\/)[\da-zπ]+[a-zα-ω]\d?/g, '($&)'],
  [/(?<=√)[\da-z^]{2,}(?:[-+][\da-z^]+)*/g, '($&)'],
];

function bracketingsOf(maths: string): string[] {
  return LEFT_OUT_BRACKETS.reduce(
    (spellings, [bare, bracketed]) => spellings.flatMap((text) => [text, text.replace(bare, bracketed)]),
    [maths],
  );
}

/** A normalised word as it stands, and then as the content would write its maths. */
export function mathsSpellings(word: string): string[] {
  return [...new Set([word, ...[word, withSigns(word)].map(asMaths).flatMap(bracketingsOf)])].filter(Boolean);
}

/** A pupil's own numbers are seldom in the content, but their kind of maths is. The first that fits holds. */
const KINDS: [RegExp, string[]][] = [
  [/√/, ['根号', '根式']],
  [/^[\d.]+°$/, ['度分秒']],
  [/^(?!.*x)|[a-wz]/, []],
  [/^y=.*\^2/, ['二次函数']],
  [/^y=.*\/x/, ['反比例函数']],
  [/^y=/, ['一次函数']],
  [/[<>≤≥]/, ['一元一次不等式']],
  [/^[^=]*$/, []],
  [/y/, ['二元一次方程']],
  [/\/\(?\d*x/, ['分式方程']],
  [/\^2/, ['一元二次方程']],
  [/\d.*=|=.*\d.*x/, ['一元一次方程']],
];

/** What the textbook calls a piece of maths such as `2x+3=7`. */
export function kindOf(word: string): string[] {
  const written = asMaths(withSigns(word));
  return KINDS.find(([shape]) => shape.test(written))?.[1] ?? [];
}
