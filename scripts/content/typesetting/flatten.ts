import type { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import svgpath from 'svgpath';

import { type Bounds, boundsOf, compact, pointsOf, rectangle, stroke } from './paths';

/** One placed glyph or one rule, in the coordinates of a `Typeset`. */
export type Mark = { bounds: Bounds } & (
  { outline: string; x: number; y: number; size: number } | { rule: string }
);

/** MathJax leaves the width of table rules to its stylesheet. */
const TABLE_RULE = 45;

export function childrenOf(node: LiteElement): LiteElement[] {
  return node.children.filter((child): child is LiteElement => child.kind !== '#text');
}

function moved(path: string, transform: string): string {
  return svgpath(path).transform(transform).toString();
}

function rule(path: string): Mark {
  return { rule: path, bounds: boundsOf(path) };
}

const outlines = new Map<string, { outline: string; ink: string }>();

function outlineOf(path: string): { outline: string; ink: string } {
  if (!outlines.has(path)) {
    const flipped = moved(path, 'scale(1,-1)');
    outlines.set(path, { outline: compact(flipped).replace(/^M/, 'm'), ink: rectangle(boundsOf(flipped)) });
  }
  return outlines.get(path)!;
}

function glyph(path: string, transform: string): Mark {
  const [[x, y], [right, top]] = pointsOf(moved('M0 0L100 100', transform));
  const size = right - x;
  if (Math.abs(size - (y - top)) > 0.5) return rule(moved(path, transform));
  const { outline, ink } = outlineOf(path);
  const bounds = boundsOf(moved(ink, `translate(${x},${y}) scale(${size / 100})`));
  return { outline, x, y, size: Math.round(size), bounds };
}

/**
 * MathJax stretches a brace or an overline with a bar that a nested `<svg>` clips. Phones misplace nested
 * SVGs, so the visible part of each bar becomes a rectangle.
 */
function clippedBars(svg: LiteElement, transform: string): Mark[] {
  const { x = 0, y = 0, viewBox } = svg.attributes;
  const [left, top, width, height] = String(viewBox).split(' ').map(Number);
  const placed = `${transform} translate(${Number(x) - left},${Number(y) - top})`;
  const clip = boundsOf(moved(rectangle({ left, top, right: left + width, bottom: top + height }), placed));
  return childrenOf(svg).flatMap(({ attributes }) => {
    const bars = moved(attributes.d, `${placed} ${attributes.transform ?? ''}`).split(/(?=M)/);
    return bars.map(boundsOf).map((bar) =>
      rule(
        rectangle({
          left: Math.max(bar.left, clip.left),
          top: Math.max(bar.top, clip.top),
          right: Math.min(bar.right, clip.right),
          bottom: Math.min(bar.bottom, clip.bottom),
        }),
      ),
    );
  });
}

function line(path: string, thickness: number): Mark[] {
  const points = pointsOf(path);
  return points.slice(1).map((point, index) => rule(stroke(points[index], point, thickness)));
}

/** What a node of MathJax's output draws, with every transform worked in. */
export function marksOf(node: LiteElement, outer: string): Mark[] {
  const { attributes } = node;
  const transform = `${outer} ${attributes.transform ?? ''}`;
  const [x, y, width, height] = ['x', 'y', 'width', 'height'].map((key) => Number(attributes[key] ?? 0));
  const thickness = Number(attributes['stroke-width'] ?? TABLE_RULE);
  switch (node.kind) {
    case 'g':
      return childrenOf(node).flatMap((child) => marksOf(child, transform));
    case 'path':
      return attributes.d ? [glyph(attributes.d, transform)] : [];
    case 'svg':
      return clippedBars(node, transform);
    case 'line':
      return line(
        moved(`M${attributes.x1} ${attributes.y1}L${attributes.x2} ${attributes.y2}`, transform),
        thickness,
      );
    case 'rect': {
      const edge = moved(`M${x} ${y}h${width}v${height}h${-width}v${-height}`, transform);
      const isFrame = attributes['data-frame'] || attributes.fill === 'none';
      return isFrame ? line(edge, thickness) : [rule(rectangle(boundsOf(edge)))];
    }
    default:
      throw new Error(`MathJax drew a <${node.kind}>, which the app cannot show`);
  }
}
