import type { RichText } from '../../Types';
import { FUNCTION_NAMES, LAYOUT_COMMANDS, SIGNS, SUBSCRIPTS, SUPERSCRIPTS } from './latexSigns';
import { spansOf } from './richText';

const COMMAND =
  /begin\{array\}\{[^}]*\}|(?:begin|end)\{\w+\*?\}|(?:left|right)\.|\\(?:\[\d[^\]]*\])?|[a-zA-Z]+|./;
const TOKEN = new RegExp(`\\\\(?:${COMMAND.source})|[^]`, 'g');
const FRACTION = /^\\[dt]?frac$/;

/** Tokens that are still to be read, the next one last. */
type Tokens = string[];
type Reader = (tokens: Tokens) => string;

function outsideBrackets(text: string): string {
  const emptied = text.replace(/\([^()]*\)|\|[^|]*\|/g, 'x');
  return emptied === text ? text : outsideBrackets(emptied);
}

function bracketedSum(text: string): string {
  return /.[+−±/÷]/.test(outsideBrackets(text)) ? `(${text})` : text;
}

/** After a slash or a root sign, even a product needs brackets: b/(2a). */
function factor(text: string): string {
  const isSingle = /^(√?([\d.]+|\D)[°⁰-₉²³¹ᵐⁿ]*|[A-Z′]*|[\u4e00-\u9fff]+)$/.test(outsideBrackets(text));
  return isSingle ? text : `(${text})`;
}

function script(text: string, { plain, small }: typeof SUPERSCRIPTS): string | undefined {
  const characters = [...text].map((character) => small[plain.indexOf(character)]);
  return characters.every(Boolean) ? characters.join('') : undefined;
}

function peek(tokens: Tokens): string {
  while (tokens.at(-1) === ' ') tokens.pop();
  return tokens.at(-1) ?? '';
}

function argument(tokens: Tokens): string {
  peek(tokens);
  return next(tokens);
}

/** Bracketed where a slash alone would mislead: (1/2)x, 6÷(2/3). A mixed number keeps a space: 2 1/3. */
function fraction(tokens: Tokens, before: string): string {
  const quotient = `${bracketedSum(argument(tokens))}/${factor(argument(tokens))}`;
  if (/\d$/.test(before) && /^\d+\/\d+$/.test(quotient)) return ` ${quotient}`;
  const isFactor = /^[\w(|^]|^\\(pi|sqrt|left|sin|cos|tan|angle|[dt]?frac)$/.test(peek(tokens));
  return isFactor || /[÷\w)]$/.test(before) ? `(${quotient})` : quotient;
}

function root(tokens: Tokens): string {
  const degree = peek(tokens) === '[' ? until(tokens, ']').slice(1) : '';
  return `${script(degree, SUPERSCRIPTS) ?? degree}√${factor(argument(tokens))}`;
}

function power(tokens: Tokens): string {
  const exponent = argument(tokens);
  return /^[°′]+$/.test(exponent) ? exponent : (script(exponent, SUPERSCRIPTS) ?? `^${factor(exponent)}`);
}

function index(tokens: Tokens): string {
  const text = argument(tokens);
  return script(text, SUBSCRIPTS) ?? bracketedSum(text);
}

function words(tokens: Tokens): string {
  if (peek(tokens) !== '{') return argument(tokens);
  const inside = tokens
    .splice(Math.max(tokens.lastIndexOf('}'), 0))
    .reverse()
    .slice(1, -1);
  return inside.map((token) => (token[0] === '\\' ? next([token]) : token)).join('');
}

/** The & that aligns a relation is no column. */
function column(tokens: Tokens): string {
  return /^[=<>]|^\\(approx|[lgn]e|Rightarrow|Leftrightarrow)$/.test(peek(tokens)) ? '' : ' ';
}

function accent(mark: string): Reader {
  return (tokens) => argument(tokens).replace(/./g, `$&${mark}`);
}

const unseen: Reader = (tokens) => argument(tokens).slice(0, 0);

const READERS = new Map<string, Reader>([
  ['{', (tokens) => until(tokens, '}')],
  ['^', power],
  ['_', index],
  ['&', column],
  ['\\sqrt', root],
  ['\\text', words],
  ['\\textbf', words],
  ['\\bar', accent('\u0304')],
  ['\\overline', accent('\u0304')],
  ['\\dot', accent('\u0307')],
  ['\\phantom', unseen],
  ['\\hspace', unseen],
  ['\\xrightarrow', (tokens) => ` ${argument(tokens)}→`],
]);

// prettier-ignore
const CHARACTERS = new Map(Object.entries({
  '-': '−', "'": '′', ' ': '', '\n': '', '~': ' ', '\\ ': ' ', '\\,': ' ', '\\;': ' ', '\\:': ' ', '\\!': '',
  '\\quad': ' ', '\\qquad': ' ', '\\left.': '', '\\right.': '',
}));

function next(tokens: Tokens, before = ''): string {
  const token = tokens.pop() ?? '';
  const known = CHARACTERS.get(token) ?? READERS.get(token)?.(tokens);
  if (known !== undefined) return known;
  if (token[0] !== '\\') return token;
  if (token[1] === '\\') return '; ';
  if (FRACTION.test(token)) return fraction(tokens, before);
  const name = token.slice(1);
  return SIGNS.get(name) ?? (LAYOUT_COMMANDS.has(name) || /^(begin|end)\{/.test(name) ? '' : name);
}

function until(tokens: Tokens, end?: string): string {
  let text = '';
  while (tokens.length > 0 && tokens.at(-1) !== end) text += next(tokens, text);
  tokens.pop();
  return text;
}

/** Maths as a pupil would type it, with no LaTeX: for screen readers, snippets and search. */
export function plainMaths(latex: string): string {
  if (/^[a-zA-Z\d=+<>()]*$/.test(latex)) return latex;
  return until((latex.match(TOKEN) ?? []).reverse())
    .replace(/′′/g, '″')
    .replace(/ *[,，;]? *; +/g, '; ')
    .replace(/; (?=[⇒⇔=])| +/g, ' ')
    .replace(/^ |;? $/g, '');
}

export function plainText(text: RichText): string {
  return spansOf(text)
    .map((span) => (span.isMaths ? plainMaths(span.text) : span.text))
    .join('');
}

/** The commands that `plainMaths` could only spell out. */
export function unreadableCommands(latex: string): string[] {
  return (latex.match(TOKEN) ?? []).filter((token) => {
    const name = token.slice(1);
    return /^\\[a-zA-Z]+$/.test(token) && !FUNCTION_NAMES.has(name) && next([token]) === name;
  });
}
