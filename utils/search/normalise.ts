import { SUPERSCRIPTS } from '../typeset/latexSigns';

/** Signs that pupils' keyboards and the books write differently. The first of each group stands for all. */
const ALIKE = ['δΔ△∆▵', '-−–—‐', '×*·⋅•✕✖', '≤⩽≦', '≥⩾≧', '≌≅', '∥‖⫽', "'′’‘", '"″“”', '°º˚', '⊙☉'];
const FOLDED = new Map(ALIKE.flatMap((group) => [...group].map((sign) => [sign, group[0]])));

const RAISED = `[${SUPERSCRIPTS.small}]+`;
/** Whatever is neither ASCII nor a common Chinese character. Only these need a look-up. */
const UNUSUAL = new RegExp(`${RAISED}|[\\ud800-\\udbff][\\udc00-\\udfff]|[^\\n -~\\u4e00-\\u9fff]`, 'g');
/** The smallest parts of a text that can be normalised alone. */
export const NORMALISED_UNIT = new RegExp(`${RAISED}|[^]`, 'gu');

const INVISIBLE = /[\u00ad\u0300-\u036f\u200b-\u200d\ufe00-\ufe0f]/g;

function fold(unit: string): string {
  if (!FOLDED.has(unit)) {
    // NFKC alone would turn 10² into 102.
    const power = SUPERSCRIPTS.small.includes(unit[0]) ? '^' : '';
    const signs = [...unit.normalize('NFKC').replace(INVISIBLE, '').replace(/\s/g, ' ')];
    FOLDED.set(unit, power + signs.map((sign) => FOLDED.get(sign) ?? sign.toLowerCase()).join(''));
  }
  return FOLDED.get(unit)!;
}

/**
 * The one form in which the index and a query meet: half-width, lower case, x² as x^2. A space stays only
 * where it parts two words or two numbers, so that `x轴` finds "x 轴".
 */
export function normalise(text: string): string {
  return text
    .replace(UNUSUAL, fold)
    .toLowerCase()
    .replace(/\*/g, '×')
    .replace(/ +/g, (spaces, at: number, all: string) =>
      /^([a-z]{2}|\d{2})$/.test(all[at - 1] + all[at + spaces.length]) && at > 0 ? ' ' : '',
    );
}

/** Whether a text has a Chinese character. */
export function isChinese(text: string): boolean {
  return /[\u4e00-\u9fff]/.test(text);
}
