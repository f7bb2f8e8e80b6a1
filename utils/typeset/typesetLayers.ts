import type { Outlines, Typeset } from '../../Types';

export interface Layer {
  scale: number;
  path: string;
}

/**
 * One path for each glyph size, since every SVG node is a native view on a phone. Rules get a path of their
 * own: where one overlaps a glyph, opposite windings would leave a gap.
 */
export function typesetLayers({ glyphs, rules }: Typeset, outlines: Outlines): Layer[] {
  const pathsBySize = new Map<number, string>();
  for (let i = 0; i < glyphs.length; i += 4) {
    const size = glyphs[i + 3];
    const x = Math.round((glyphs[i + 1] * 100) / size);
    const y = Math.round((glyphs[i + 2] * 100) / size);
    pathsBySize.set(size, `${pathsBySize.get(size) ?? ''}M${x} ${y}${outlines[glyphs[i]]}`);
  }
  const layers = [...pathsBySize].map(([size, path]) => ({ scale: size / 100, path }));
  return rules ? [...layers, { scale: 1, path: rules }] : layers;
}
