import type { RichText } from '../../Types';

export interface ExampleParts {
  problem: RichText;
  steps: RichText[];
}

/** The solution starts at the first line that opens with 解： or 证明：, or else at the second line. */
export function exampleParts(example: RichText): ExampleParts {
  const lines = example.split('\n').filter((line) => line.trim());
  const opening = lines.findIndex((line, index) => index > 0 && /^\s*(解|证明)[：:]/.test(line));
  const start = Math.max(1, opening);
  return { problem: lines.slice(0, start).join('\n'), steps: lines.slice(start) };
}
