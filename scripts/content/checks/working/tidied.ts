import type { RichText } from '../../../../Types';

const REMARK = '(?:（[^（）\\n]*）)?';
const CONTINUATION = new RegExp(`\\$${REMARK}[，。]?\\n\\s*\\$(?=\\s*(=|\\\\approx))`, 'g');
const EITHER = new RegExp(`\\$\\s*${REMARK}，?\\s*或\\s*\\$`, 'g');
const TWO_ROOTS = new RegExp(
  `\\$([a-z])_1=([^$]+?)(?:\\$\\s*${REMARK}[，、]\\s*\\$|,\\\\?\\s*)\\1_2=([^$]+)\\$`,
  'g',
);

/** Makes one `$…$` of each statement: a calculation over several lines, two sides of 或, the roots x₁ and x₂. */
export function tidied(text: RichText, problem: RichText): RichText {
  return text
    .replace(/\$([^$\n]+)\$/g, (_, latex: string) => {
      const [, sign, rest] = /^\s*(\\because|\\therefore)?\s*(.*)$/.exec(latex)!;
      return `${sign ? (sign === '\\because' ? '∵' : '∴') : ''}${rest && `$${rest}$`}`;
    })
    .replace(CONTINUATION, ' ')
    .replace(TWO_ROOTS, (whole, letter: string, first: string, second: string) =>
      problem.includes(`${letter}_1`) || /[x_]/.test(first + second)
        ? whole
        : `$${letter}=${first}\\text{或}${letter}=${second}$`,
    )
    .replace(/\$([a-z])_1=\1_2=/g, (whole, letter: string) =>
      problem.includes(`${letter}_1`) ? whole : `$${letter}=`,
    )
    .replace(EITHER, '\\text{或}');
}
