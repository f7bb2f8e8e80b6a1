import type { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import svgpath from 'svgpath';

import type { Typeset } from '../../../Types';
import { childrenOf, type Mark, marksOf } from './flatten';
import { type Atom, breakIntoPieces } from './lineBreaks';
import { drawLatex } from './mathJax';
import { compact } from './paths';

type DrawnAtom = Atom & { marks: Mark[] };

function leftOf(node: LiteElement): number {
  return Number(/translate\((-?[\d.]+)/.exec(node.attributes.transform ?? '')?.[1] ?? 0);
}

function signOf(node: LiteElement): string | undefined {
  const code = node.attributes['data-mml-node'] === 'mo' && childrenOf(node)[0]?.attributes['data-c'];
  if (code) return String.fromCodePoint(parseInt(code, 16));
  // The bracket of (a+b)^2 closes inside the power.
  return node.attributes['data-mml-node'] === 'msup' ? signOf(childrenOf(node)[0]) : undefined;
}

function atomsOf(latex: string): DrawnAtom[] {
  const svg = drawLatex(latex);
  const width = Number(svg.attributes.viewBox?.split(' ')[2]);
  if (!width) throw new Error('it has no width of its own: put several lines in gathered, and use no \\tag');
  const nodes = childrenOf(childrenOf(childrenOf(svg)[0])[0]);
  const atoms = nodes.map((node, index) => ({
    left: index === 0 ? 0 : leftOf(node),
    right: index === nodes.length - 1 ? width : leftOf(nodes[index + 1]),
    sign: signOf(node),
    marks: marksOf(node, 'scale(1,-1)'),
  }));
  if (atoms.every(({ marks }) => marks.length === 0)) throw new Error('it shows nothing');
  return atoms;
}

/** `outlines` is the table of glyphs so far. New ones are added to it. */
function join(atoms: DrawnAtom[], outlines: string[]): Typeset {
  const { left } = atoms[0];
  const marks = atoms.flatMap((atom) => atom.marks);
  const ascent = Math.max(0, ...marks.map(({ bounds }) => -bounds.top));
  const descent = Math.max(0, ...marks.map(({ bounds }) => bounds.bottom));
  const glyphs = marks.flatMap((mark) => {
    if ('rule' in mark) return [];
    if (!outlines.includes(mark.outline)) outlines.push(mark.outline);
    return [
      outlines.indexOf(mark.outline),
      Math.round(mark.x - left) || 0,
      Math.round(mark.y) || 0,
      mark.size,
    ];
  });
  const rules = marks.map((mark) => ('rule' in mark ? mark.rule : '')).join('');
  return {
    box: [Math.round(atoms.at(-1)!.right - left), Math.ceil(ascent), Math.ceil(descent)],
    glyphs,
    ...(rules && { rules: compact(svgpath(rules).translate(-left, 0).toString()) }),
  };
}

export function typesetWhole(latex: string, outlines: string[]): Typeset {
  return join(atomsOf(latex), outlines);
}

export function typesetPieces(latex: string, outlines: string[]): Typeset[] {
  return breakIntoPieces(atomsOf(latex)).map((piece) => join(piece, outlines));
}
