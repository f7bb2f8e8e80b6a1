import svgpath from 'svgpath';

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** The points of a path, curves' handles included. Fonts put a point at each extreme, so these bound it. */
export function pointsOf(path: string): [number, number][] {
  const points: [number, number][] = [];
  svgpath(path)
    .abs()
    .iterate(([command, ...values], _, x, y) => {
      if (command === 'H') points.push([values[0]!, y]);
      else if (command === 'V') points.push([x, values[0]!]);
      else for (let i = 0; i < values.length; i += 2) points.push([values[i], values[i + 1]]);
    });
  return points;
}

export function boundsOf(path: string): Bounds {
  const points = pointsOf(path);
  const [xs, ys] = [points.map(([x]) => x), points.map(([, y]) => y)];
  return { left: Math.min(...xs), top: Math.min(...ys), right: Math.max(...xs), bottom: Math.max(...ys) };
}

/** Always clockwise, so that crossing rules fill each other. */
export function rectangle({ left, top, right, bottom }: Bounds): string {
  return `M${left} ${top}H${right}V${bottom}H${left}Z`;
}

/** A straight line as a filled, clockwise shape. */
export function stroke([x1, y1]: number[], [x2, y2]: number[], thickness: number): string {
  const scale = thickness / 2 / Math.hypot(x2 - x1, y2 - y1);
  const [dx, dy] = [(y2 - y1) * scale, (x1 - x2) * scale];
  return `M${x1 + dx} ${y1 + dy}L${x2 + dx} ${y2 + dy}L${x2 - dx} ${y2 - dy}L${x1 - dx} ${y1 - dy}Z`;
}

/** Whole numbers and relative commands. Rounding comes first, so that errors do not add up. */
export function compact(path: string): string {
  return svgpath(path).abs().round(0).rel().toString();
}
