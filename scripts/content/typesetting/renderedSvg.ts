import svgpath from 'svgpath';

import type { Outlines, Typeset } from '../../../Types';
import { compact } from './paths';

/** Each SVG must carry its own outlines. In 250ths of an em they look the same and are a quarter smaller. */
const UNIT = 4;
const EM_PIXELS = 20;
/** Room for the overhang of italic letters, in thousandths of an em. */
const MARGIN = 60;

const inUnits = (length: number): number => Math.round(length / UNIT);
const shrunk = (path: string): string =>
  compact(
    svgpath(path)
      .scale(1 / UNIT)
      .toString(),
  );

/** A formula as an SVG that stands alone, without nested SVGs, text or units that phones get wrong. */
export function renderedSvg({ box, glyphs, rules }: Typeset, outlines: Outlines): string {
  const [width, height] = [box[0] + 2 * MARGIN, box[1] + box[2] + 2 * MARGIN];
  const used = new Set<number>();
  let body = rules ? `<path d="${shrunk(rules)}"/>` : '';
  for (let i = 0; i < glyphs.length; i += 4) {
    const [index, x, y, size] = glyphs.slice(i, i + 4);
    used.add(index);
    const place =
      size === 100
        ? `x="${inUnits(x)}"${y ? ` y="${inUnits(y)}"` : ''}`
        : `transform="translate(${inUnits(x)} ${inUnits(y)}) scale(${size / 100})"`;
    body += `<use href="#g${index}" ${place}/>`;
  }
  const definitions = [...used].map((index) => `<path id="g${index}" d="${shrunk(outlines[index])}"/>`);
  const viewBox = [-MARGIN, -box[1] - MARGIN, width, height].map(inUnits).join(' ');
  const [pixelWidth, pixelHeight] = [width, height].map((length) => Math.ceil((length * EM_PIXELS) / 1000));
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelWidth}" height="${pixelHeight}" ` +
    `viewBox="${viewBox}" fill="currentColor"><defs>${definitions.join('')}</defs>${body}</svg>`
  );
}
