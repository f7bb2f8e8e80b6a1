/** What a range can say of its variable, in the one spelling that the reader knows. */
export const NUMBER_KINDS = { whole: '为整数', positive: '为正整数', natural: '为自然数' } as const;
export const LETTER = '[a-zA-Zωφ]';

type Rule = [RegExp, string | ((match: string, ...groups: string[]) => string)];

const respelled = (text: string, rules: Rule[]): string =>
  rules.reduce((done, [pattern, replacement]) => done.replace(pattern, replacement as string), text);

/** NFKC is kept to the full-width and mathematical alphabets, since it would also turn 2² into 22. */
const SIGNS: Rule[] = [
  [/[\uff01-\uff5e\ufe50-\ufe6b\u210e]|\ud835[\udc00-\udfff]/g, (character) => character.normalize('NFKC')],
  [/[\u200b-\u200f\u2060-\u2064\ufeff]/g, ''],
  [/[-‐‑–—―]/g, '−'],
  [/\*\*/g, '^'],
  [/[*·•⋅∙∗✕]/g, '×'],
  [/[÷⁄∕]/g, '/'],
  [/<=|=<|[≦⩽]/g, '≤'],
  [/>=|[≧⩾]/g, '≥'],
  [/!=/g, '≠'],
  [/[[{【〔]/g, '('],
  [/[\]}】〕]/g, ')'],
  [/、/g, ','],
  [/。/g, '.'],
  [/sqrt|根号/gi, '√'],
  [/pi|Π/gi, 'π'],
  [/ϕ/g, 'φ'],
  [/sin|cos|tan|[XY]/gi, (name) => name.toLowerCase()],
  [/[Δ∆▵]|三角形/g, '△'],
  [/\^2(?![\d.])/g, '²'],
];

/** Each sign as the keypad types it. */
export function keypadSigns(text: string): string {
  return respelled(text, SIGNS);
}

const LATEX_SIGNS: Record<string, string> = {
  le: '≤',
  ge: '≥',
  ne: '≠',
  lt: '<',
  gt: '>',
  times: '×',
  cdot: '×',
  div: '/',
  omega: 'ω',
  varphi: 'φ',
  triangle: '△',
};
const BRACED = String.raw`\{((?:[^{}]|\{[^{}]*\})*)\}`;

const LATEX: Rule[] = [
  [/\$|\\(left|right|[,; ])/g, ''],
  [new RegExp(String.raw`\\[dt]?frac\s*${BRACED}\s*${BRACED}`, 'g'), '(($1)/($2))'],
  [/\((\d+)\)(?=\/)/g, '$1'],
  [/\/\((\d+)\)/g, '/$1'],
  [/\\(le|ge|ne|lt|gt|times|cdot|div|omega|varphi|triangle)(?:qslant|q)?/g, (_, name) => LATEX_SIGNS[name]],
  [/\\(?=sqrt|pi|sin|cos|tan)/g, ''],
  [/\^\{(\d)\}/g, '^$1'],
];

const IS = String.raw`\s*(?:[为是取的]|\bis\s+(?:an?\s+)?)?`;

const WORDS: Rule[] = [
  [/\r\n?|\n/g, ';'],
  // The brace that print sets before a function's pieces.
  [/([=＝]\s*)[{｛]([^{}｛｝;]*[<>≤≥][^{}｛｝;]*)[}｝]?/g, '$1$2'],
  // 当 x > 2 时，y = 3x gives a piece its range first.
  [/[;；](?=\s*当)/g, ','],
  [/当([^当时=＝]*)时[,，]?([^,，;；当]*[=＝][^,，;；。当]*)/g, '$2($1)'],
  [/当([^当时]*)时/g, ',$1'],
  [/[与和]/g, ';'],
  [/的坐标[为是]|\bl[\d₁₂]?\s*[:：]/g, ''],
  [/并?且|其中|\band\b/gi, ','],
  [/(?:一次|二次|[正反]比例)?函数|直线|抛物线|双曲线|线段|点/g, ''],
  [/(?:[a-z][,，、]\s*)*[a-z]\s*[均都]?[为是]常数/g, ''],
  [new RegExp(`${IS}(?:正整数|positive (?:integer|whole number))|∈\\s*[Nℕ][*+]`, 'gi'), '\ue100'],
  [new RegExp(`${IS}(?:非负整数|自然数|natural(?: number)?)|∈\\s*[Nℕ]`, 'gi'), NUMBER_KINDS.natural],
  [new RegExp(`${IS}(?:整数|integer|whole(?: numbers?)?)|∈\\s*[Zℤ]`, 'gi'), NUMBER_KINDS.whole],
  [/\ue100/g, NUMBER_KINDS.positive],
];

const TIDYING: Rule[] = [
  [
    /(\d?)([¼-¾⅐-⅞])/g,
    (_, whole, part) =>
      `${whole}${whole ? ' ' : '('}${keypadSigns(part.normalize('NFKC'))}${whole ? '' : ')'}`,
  ],
  [/[⁻⁰¹²³⁴-⁹]+/g, (power) => (power === '²' ? power : `^${power.normalize('NFKC')}`)],
  // A range that only a space sets off.
  [/([\da-z)²])\s+(?=−?[\d.]+\s*[<≤]\s*[xt]|[xt]\s*[<≤>≥为])/g, '$1,'],
  // A space between two digits stays, so that 1 1/2 is not read as 11/2.
  [/(\d)\s+(?=\d)|\s+/g, (_, digit) => (digit ? `${digit} ` : '')],
  [/\(,+/g, '('],
  [/,+\)/g, ')'],
  [/(\D)\.+(?=;|$)|\.(?=;|$)/g, '$1'],
];

/** One spelling, the keypad's, for the many ways in which an entry is typed or pasted. */
export function respell(text: string): string {
  const unwrapped = /[\\$]|\^\{/.test(text) ? respelled(text, LATEX) : text;
  return respelled(keypadSigns(respelled(unwrapped, WORDS)), TIDYING);
}
