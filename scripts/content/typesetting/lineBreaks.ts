/** A top-level part of some maths, such as a letter, an operator or a whole fraction. */
export interface Atom {
  left: number;
  right: number;
  /** The character, if the atom is an operator, a relation, a bracket or a comma. */
  sign?: string;
}

const RELATIONS = /[=≠<>⩽⩾≈⇒⇔→,，;]/;
const OPERATORS = /[+−±×÷⋅]/;

/** A run is split at the breaks of a rank only if it is wider than that rank's limit. */
const WIDTH_LIMITS = [6500, 8000, 10000];
/** Every piece is a native view on a phone, so neighbours stay together up to this width. */
const SHORT = 4500;

/** For each atom, how bad a break after it is: an index into `WIDTH_LIMITS`, or none where there can be no break. */
function breakRanks(atoms: Atom[]): (number | undefined)[] {
  let depth = 0;
  return atoms.map(({ sign = '' }, index) => {
    if (/[([{]/.test(sign)) depth++;
    if (/[)\]}]/.test(sign)) depth--;
    const before = atoms[index - 1];
    const followsOperand = before && !/[([{]/.test(before.sign ?? '') && !isOperation(before);
    if (!followsOperand || !isOperation({ sign })) return undefined;
    if (depth > 0) return 2;
    return RELATIONS.test(sign) ? 0 : 1;
  });
}

function isOperation({ sign = '' }: Pick<Atom, 'sign'>): boolean {
  return RELATIONS.test(sign) || OPERATORS.test(sign);
}

/** Groups atoms into the pieces between which a line may break. */
export function breakIntoPieces<Part extends Atom>(atoms: Part[]): Part[][] {
  const ranks = breakRanks(atoms);
  const rankAfter = new Map(atoms.map((atom, index) => [atom, ranks[index]]));
  const widthOf = (run: Part[]): number => run.at(-1)!.right - run[0].left;

  function split(run: Part[], rank: number): Part[][] {
    if (rank === WIDTH_LIMITS.length || widthOf(run) <= WIDTH_LIMITS[rank]) return [run];
    const parts: Part[][] = [[]];
    for (const atom of run) {
      parts.at(-1)!.push(atom);
      if (rankAfter.get(atom) === rank && atom !== run.at(-1)) parts.push([]);
    }
    return parts.flatMap((part) => split(part, rank + 1));
  }

  return split(atoms, 0).reduce<Part[][]>((pieces, piece) => {
    const joined = [...(pieces.at(-1) ?? []), ...piece];
    return widthOf(joined) <= SHORT ? [...pieces.slice(0, -1), joined] : [...pieces, piece];
  }, []);
}
