const SLIPS: Record<string, string> = {
  '+': '-',
  '-': '+',
  '<': '>',
  '>': '<',
  '\\le': '\\ge',
  '\\ge': '\\le',
  '\\times': '\\div',
  '\\div': '\\times',
  '\\parallel': '\\perp',
  '\\perp': '\\parallel',
};

/** The LaTeX with one sign or one digit changed, in every place from `start` on but a subscript. */
export function slipsOf(latex: string, start: number = 0): string[] {
  return [...latex.matchAll(/_\{[^}]*\}|_\d|\\text\{[^}]*\}|\\[a-zA-Z]+|[-+<>\d]/g)].flatMap(
    ({ 0: found, index }) => {
      const slip = /^\d$/.test(found) ? String((Number(found) + 1) % 10) : SLIPS[found];
      return slip && index >= start ? [latex.slice(0, index) + slip + latex.slice(index + found.length)] : [];
    },
  );
}

export const slipsAfterEquals = (latex: string): string[] =>
  latex.includes('=') ? slipsOf(latex, latex.indexOf('=')) : [];

export function slipsOfProse(text: string, slipsOfMaths: (latex: string) => string[]): string[] {
  const parts = text.split('$');
  return parts.flatMap((part, i) =>
    i % 2 ? slipsOfMaths(part).map((slip) => parts.with(i, slip).join('$')) : [],
  );
}
