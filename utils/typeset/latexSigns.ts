/** The LaTeX commands that stand for a sign, which is how search finds π from `pi`. */
// prettier-ignore
export const SIGNS = new Map(Object.entries({
  alpha: 'α', beta: 'β', gamma: 'γ', delta: 'δ', Delta: 'Δ', theta: 'θ', lambda: 'λ', mu: 'μ', pi: 'π',
  rho: 'ρ', sigma: 'σ', phi: 'φ', varphi: 'φ', omega: 'ω', Omega: 'Ω', sum: '∑', infty: '∞',
  times: '×', div: '÷', cdot: '·', pm: '±', mp: '∓', ast: '*', oplus: '⊕', otimes: '⊗', sqrt: '√',
  le: '≤', leq: '≤', leqslant: '≤', ge: '≥', geq: '≥', geqslant: '≥', ne: '≠', neq: '≠', lt: '<', gt: '>',
  approx: '≈', sim: '~', equiv: '≡', colon: ':', because: '∵', therefore: '∴',
  angle: '∠', triangle: '△', parallelogram: '▱', odot: '⊙', square: '□', Box: '□', bigcirc: '○',
  parallel: '∥', nparallel: '∦', perp: '⊥', cong: '≌', backsim: '∽', overarc: '⌒', overparen: '⌒',
  circ: '°', prime: '′', cdots: '…', ldots: '…', dots: '…', vdots: '…',
  to: '→', rightarrow: '→', longrightarrow: '→', leftarrow: '←', leftrightarrow: '↔',
  Rightarrow: '⇒', Longrightarrow: '⇒', implies: '⇒', Leftarrow: '⇐',
  Leftrightarrow: '⇔', Longleftrightarrow: '⇔', iff: '⇔',
  vert: '|', lvert: '|', rvert: '|', mid: '|', lbrace: '{', rbrace: '}', checkmark: '✓',
}));

/** Commands that only lay out. Plain text drops them, and keeps what they hold. */
// prettier-ignore
export const LAYOUT_COMMANDS = new Set([
  'left', 'right', 'big', 'Big', 'bigl', 'bigr', 'Bigl', 'Bigr', 'bigg', 'Bigg', 'hline', 'displaystyle',
  'textstyle', 'limits', 'mathrm', 'mathbf', 'mathit', 'mathord', 'mathbin', 'mathrel', 'operatorname', 'rm',
  'boxed', 'underline', 'underbrace', 'overbrace', 'cancel', 'bcancel', 'small',
]);

/** Commands that are read as their names. */
export const FUNCTION_NAMES = new Set(['sin', 'cos', 'tan', 'max', 'min']);

export const SUPERSCRIPTS = { plain: '0123456789+−mn', small: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻ᵐⁿ' };
export const SUBSCRIPTS = { plain: '0123456789+−kn', small: '₀₁₂₃₄₅₆₇₈₉₊₋ₖₙ' };
