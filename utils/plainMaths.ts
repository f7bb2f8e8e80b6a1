import type { RichText } from '../Types';
import { LAYOUT_COMMANDS, SIGNS, SUBSCRIPTS, SUPERSCRIPTS } from './latexSigns';
import { spansOf } from './richText';

const TOKEN =
  /\\(?:begin\{array\}\{[^}]*\}|(?:begin|end)\{\w+\*?\}|right\.|left\.|\\(?:\[[^\]]*\])?|[a-zA-Z]+|.)|[^]/g;

/** Tokens that are still to be read, the next one last. */
type Tokens = string[];

function bracketed(text: string): string {
  const isWhole = /^\([^()]*\)[^()+−]?$/.test(text);
  return isWhole || !/.[+−±×÷·/]/.test(text) ? text : `(${text})`;
}

/** After a slash or a root sign, even a product needs brackets: b/(2a). */
function factor(text: string): string {
  return /^(|√?[\d.]+°?|√?[^\d][⁰-₉²³]*|[A-Z′]+|[\u4e00-\u9fff]+|\([^()]*\)[²³]?)$/.test(text)
    ? text
    : `(${text})`;
}

function script(text: string, { plain, small }: typeof SUPERSCRIPTS): string | undefined {
  const characters = [...text].map((character) => small[plain.indexOf(character)]);
  return characters.every(Boolean) ? characters.join('') : undefined;
}

function fraction(tokens: Tokens): string {
  const quotient = `${bracketed(argument(tokens))}/${factor(argument(tokens))}`;
  // Without brackets, a half of x would read as 1/2x.
  return /^[\w(]|^\\(pi|sqrt|left|sin|cos|tan|angle)$/.test(tokens.at(-1) ?? '') ? `(${quotient})` : quotient;
}

function root(tokens: Tokens): string {
  const degree = tokens.at(-1) === '[' ? until(tokens, ']').slice(1) : '';
  return `${script(degree, SUPERSCRIPTS) ?? degree}√${factor(argument(tokens))}`;
}

function words(tokens: Tokens): string {
  const end = tokens.lastIndexOf('}');
  return tokens.splice(Math.max(end, 0)).reverse().slice(1, -1).join('').replace(/\\/g, '');
}

const accent = (mark: string) => (tokens: Tokens) => argument(tokens).replace(/./g, `$&${mark}`);

const hidden = (tokens: Tokens): string => argument(tokens).slice(0, 0);

const READERS = new Map<string, (tokens: Tokens) => string>(
  Object.entries({
    '{': (tokens: Tokens) => until(tokens, '}'),
    '^': (tokens: Tokens) => {
      const power = argument(tokens);
      return /^[°′]+$/.test(power) ? power : (script(power, SUPERSCRIPTS) ?? `^${factor(power)}`);
    },
    _: (tokens: Tokens) => {
      const index = argument(tokens);
      return script(index, SUBSCRIPTS) ?? index;
    },
    '\\frac': fraction,
    '\\dfrac': fraction,
    '\\tfrac': fraction,
    '\\sqrt': root,
    '\\text': words,
    '\\textbf': words,
    '\\bar': accent('\u0304'),
    '\\overline': accent('\u0304'),
    '\\dot': accent('\u0307'),
    '\\phantom': hidden,
    '\\hspace': hidden,
    '\\xrightarrow': (tokens: Tokens) => ` ${argument(tokens)}→`,
  }),
);

// prettier-ignore
const CHARACTERS = new Map(Object.entries({
  '-': '−', "'": '′', ' ': '', '\n': '', '~': ' ', '\\ ': ' ', '\\,': ' ', '\\;': ' ', '\\:': ' ', '\\!': '',
  '\\quad': ' ', '\\qquad': ' ', '\\left.': '', '\\right.': '',
}));

function next(tokens: Tokens): string {
  const token = tokens.pop() ?? '';
  const known = CHARACTERS.get(token) ?? READERS.get(token)?.(tokens);
  if (known !== undefined) return known;
  if (token === '&')
    return /^[=<>]|^\\(approx|[lgn]e|Rightarrow|Leftrightarrow)$/.test(tokens.at(-1) ?? '') ? '' : ' ';
  if (token[0] !== '\\') return token;
  if (token[1] === '\\') return '; ';
  const name = token.slice(1);
  return SIGNS.get(name) ?? (LAYOUT_COMMANDS.has(name) || /^(begin|end)\{/.test(name) ? '' : name);
}

function argument(tokens: Tokens): string {
  while (tokens.at(-1) === ' ') tokens.pop();
  return next(tokens);
}

function until(tokens: Tokens, end?: string): string {
  let text = '';
  while (tokens.length > 0 && tokens.at(-1) !== end) {
    const isFraction = /^\\[dt]?frac$/.test(tokens.at(-1)!);
    // The space keeps a mixed number such as 2 1/3 apart from 21/3.
    text += isFraction && /\d$/.test(text) ? ` ${next(tokens)}` : next(tokens);
  }
  tokens.pop();
  return text;
}

/** Maths as a pupil would type it, with no LaTeX: for screen readers, snippets and search. */
export function plainMaths(latex: string): string {
  if (/^[a-zA-Z\d=+<>()]*$/.test(latex)) return latex;
  return until((latex.match(TOKEN) ?? []).reverse())
    .replace(/′′/g, '″')
    .replace(/ *[,，;]? *; +/g, '; ')
    .replace(/ +/g, ' ')
    .replace(/^ |;? $/g, '');
}

export function plainText(text: RichText): string {
  return spansOf(text)
    .map((span) => (span.isMaths ? plainMaths(span.text) : span.text))
    .join('');
}
