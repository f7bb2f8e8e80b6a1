import { FUNCTION_NAMES, SIGNS } from '../../../utils/typeset/latexSigns';

/** Two letters that are more likely a product of variables than a command. */
const PRODUCTS = ['mp', 'mu', 'to', 'lt', 'gt'];
const COMMANDS = [
  ...SIGNS.keys(),
  ...FUNCTION_NAMES,
  'frac',
  'text',
  'left',
  'right',
  'quad',
  'overline',
  'begin',
]
  .filter((name) => !PRODUCTS.includes(name))
  .sort((a, b) => b.length - a.length);
const BARE_COMMAND = new RegExp(COMMANDS.join('|'));

/** The name of a command that stands in the LaTeX as letters, as `times` does in 100times2. */
export function lostBackslash(latex: string): string | undefined {
  const letters = latex.replace(/\\(text|mathrm|begin|end)\{[^}]*\}|\\[a-zA-Z]+|\\./g, ' ');
  return BARE_COMMAND.exec(letters)?.[0];
}
