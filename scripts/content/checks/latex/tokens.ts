/**
 * LaTeX in one spelling, with every argument in braces. A token is a number, a sign, a command, or:
 * `@x_1` a name with its primes and subscript, `"周` or `"cm` text, `#…` a piece that `means` gives a value.
 */
export type Tokens = string[];

const RESPELLINGS: [RegExp, string][] = [
  [/\^\s*(\\circ|\{\s*\\circ\s*\})|\\degree/g, '°'],
  [/\^\s*(\\prime|\{\s*\\prime\s*\})|′/g, "'"],
  [/\\(left|right)\s*\.|\\(left|right|[bB]igg?[lr]?)(?![a-zA-Z])/g, ' '],
  [/\\\\\s*\[[\d.-]+(pt|em|ex|mm)\]/g, '\\\\'],
  [/(\\begin\{(?:array|alignedat)\})\s*\{[^}]*\}/g, '$1'],
  [/\\(text|mathrm)\{\s*Rt\s*\}|Rt(?=\s*\\triangle)/g, ' '],
  [/\\underline\{(\\q?quad|\\[ ,;]|\\hspace\{[^}]*\}|\s)*\}/g, ' '],
  [/(?<=\d)(\\,|\\ |\{,\})(?=\d)/g, ''],
  [/\\not\s*=/g, '\\ne '],
  [/\\not\s*\\parallel/g, '\\nparallel '],
];

const SYNONYMS: Record<string, string> = {
  '\\frac': '\\dfrac \\tfrac \\cfrac',
  '\\le': '\\leq \\leqslant ≤ ⩽',
  '\\ge': '\\geq \\geqslant ≥ ⩾',
  '\\ne': '\\neq ≠',
  '<': '\\lt',
  '>': '\\gt',
  '-': '−',
  '\\times': '\\cdot × ·',
  '\\div': '÷ /',
  '\\approx': '≈',
  '\\pm': '±',
  '\\pi': 'π',
  '\\%': '%',
  '\\perp': '\\bot',
  '\\backsim': '\\sim',
  '\\cdots': '\\dots \\ldots …',
  '\\bar': '\\overline',
  '\\Rightarrow': '\\Longrightarrow \\implies \\to \\rightarrow \\longrightarrow',
  '\\Leftrightarrow': '\\Longleftrightarrow \\iff',
  '\\quad': '\\qquad',
  '|': '\\lvert \\rvert \\vert',
  ':': '\\colon ∶',
  ',': '， 、 ： 。',
  ';': '；',
  '(': '（',
  ')': '）',
};
const CANONICAL = new Map(
  Object.entries(SYNONYMS).flatMap(([token, others]) => others.split(' ').map((other) => [other, token])),
);

const IGNORED =
  /^(\s+|~|\\[\s,;:!]|\\(displaystyle|textstyle|hline|because|therefore|boldsymbol|mathbf|enspace))$/;
const GREEK = /^\\(alpha|beta|gamma|delta|theta|lambda|mu|rho|sigma|phi|varphi|omega|Delta)$/;
const TEXT = /^\\(?:text|textrm|mathrm|operatorname)\s*\{([^{}]*)\}/;
const RECURRING = /^(\d+)\.(\d*)((?:\\dot\s*\{?\d\}?)(?:\d*\\dot\s*\{?\d\}?)?)/;
const LEXEME = /^(\\(begin|end)\{\w+\*?\}|\\[a-zA-Z]+|\\[^]|\d+(\.\d+)?|[^])/u;
const ARGUMENT_COUNTS = new Map([
  ['\\frac', 2],
  ['^', 1],
  ['\\sqrt', 1],
  ['\\overarc', 1],
]);

export const isName = (token: string = ''): boolean => token.startsWith('@');
export const isText = (token: string = ''): boolean => token.startsWith('"');
export const isNumber = (token: string = ''): boolean => /^\d/.test(token);
export const isCapital = (token: string = ''): boolean => /^@[A-Z]p*(_\d+)?$/.test(token);
/** The name that `let` binds: `x1` for x₁ and `Ap` for A′. */
export const bindingOf = (token: string): string => token.slice(1).replace('_', '');
export const spell = (tokens: Tokens): string => tokens.map((token) => token.replace(/^[@"#]/, '')).join(' ');

const textTokens = (text: string): Tokens =>
  (text.match(/\\?[\w/.]+|[^\s\\]/gu) ?? [])
    .map((word) => CANONICAL.get(word) ?? word)
    .map((word) => (/^[,;()]$/.test(word) ? word : `"${word}`));

export function tokenise(latex: string): Tokens {
  let rest = RESPELLINGS.reduce((text, [from, to]) => text.replace(from, to), latex);
  const take = (pattern: RegExp): RegExpExecArray | null => {
    const match = pattern.exec(rest);
    if (match) rest = rest.slice(match[0].length);
    return match;
  };

  function readUntil(closer?: string): Tokens {
    const tokens: Tokens = [];
    while (rest && !(closer && rest.startsWith(closer))) readInto(tokens);
    if (closer && !rest) throw new Error(`a ${closer} is missing in ${latex}`);
    rest = rest.slice(1);
    return tokens;
  }

  function readArgument(): Tokens {
    take(/^\s+/);
    if (take(/^\{/)) return readUntil('}');
    const tokens: Tokens = [...(take(/^\d/) ?? [])];
    if (!tokens.length && rest) readInto(tokens);
    return tokens;
  }

  function readInto(tokens: Tokens): unknown {
    const text = take(TEXT);
    if (text) return tokens.push(...textTokens(text[1]));
    const recurring = take(RECURRING);
    if (recurring)
      return tokens.push(`${recurring[1]}.${recurring[2]}${recurring[3].replace(/\D/g, '').repeat(16)}`);
    const lexeme = take(LEXEME)![0];
    const token = CANONICAL.get(lexeme) ?? lexeme;
    if (IGNORED.test(token)) return;
    if (/^[a-zA-Z]$/.test(token) || GREEK.test(token)) return tokens.push(`@${token.replace('\\', '')}`);
    if (/\p{Script=Han}/u.test(token)) return tokens.push(`"${token}`);
    if (token === '{') return tokens.push('{', ...readUntil('}'), '}');
    if (token === '\\bar') return tokens.push(`@${spell(readArgument()).replaceAll(' ', '')}bar`);
    if (token === '\\xrightarrow') return readArgument() && tokens.push('\\Rightarrow');
    // In s^2_1 the subscript belongs to the name before the power.
    const owner = tokens.length - (token === '_' && tokens.at(-4) === '^' ? 5 : 1);
    if (token === "'" && isName(tokens[owner]))
      return (tokens[owner] = tokens[owner].replace(/(?=_)|$/, 'p'));
    if (token === '_' && isName(tokens[owner])) return (tokens[owner] += `_${spell(readArgument())}`);
    tokens.push(token);
    if (token === '\\sqrt' && take(/^\s*\[/)) tokens.push('[', ...readUntil(']'), ']');
    for (let i = ARGUMENT_COUNTS.get(token) ?? 0; i > 0; i--) tokens.push('{', ...readArgument(), '}');
  }

  return readUntil();
}
