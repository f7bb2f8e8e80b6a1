import type { Typeset } from '../../Types';

const FRAME = /^<svg viewBox="0 (-?\d+) (\d+) (\d+)">(.*)<\/svg>$/;
const GLYPH =
  /<use href="#g(\d+)" (?:x="(-?\d+)" y="(-?\d+)"|transform="translate\((-?\d+) (-?\d+)\) scale\(([\d.]+)\)")\/>/g;

/** A formula as SVG in thousandths of an em. `#g7` is outline 7 of the bundle, which all formulas share. */
export function writeSvg({ box: [width, ascent, descent], glyphs, rules }: Typeset): string {
  let body = rules ? `<path d="${rules}"/>` : '';
  for (let i = 0; i < glyphs.length; i += 4) {
    const [index, x, y, size] = glyphs.slice(i, i + 4);
    const place =
      size === 100 ? `x="${x}" y="${y}"` : `transform="translate(${x} ${y}) scale(${size / 100})"`;
    body += `<use href="#g${index}" ${place}/>`;
  }
  return `<svg viewBox="0 ${-ascent} ${width} ${ascent + descent}">${body}</svg>`;
}

/** The reverse, so that a formula is drawn as a few paths and not a view for each glyph. Undefined for other SVG. */
export function readSvg(svg: string): Typeset | undefined {
  const frame = FRAME.exec(svg);
  if (!frame) return undefined;
  const [top, width, height] = frame.slice(1, 4).map(Number);
  const glyphs = [...frame[4].matchAll(GLYPH)].flatMap(([, index, x, y, scaledX, scaledY, scale = '1']) => [
    Number(index),
    Number(x ?? scaledX),
    Number(y ?? scaledY),
    Math.round(Number(scale) * 100),
  ]);
  const rules = /<path d="([^"]*)"/.exec(frame[4])?.[1];
  return { box: [width, 0 - top, height + top], glyphs, ...(rules && { rules }) };
}
