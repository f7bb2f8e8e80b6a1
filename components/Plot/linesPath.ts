'worklet';

import { PathVerb, Skia, type SkPath } from '@shopify/react-native-skia';

import type { ScreenPoint } from '../../utils/maths/view/screen';

/** Line pairs, at least `copies` times. Skia doubles them, so that one period is all that has to cross to it. */
export function linesPath(ends: ScreenPoint[], copies: number, spacing: number): SkPath | null {
  const commands: number[][] = [];
  for (let i = 0; i < ends.length; i += 2) {
    const { x, y } = ends[i];
    if (i === 0 || x !== ends[i - 1].x || y !== ends[i - 1].y) commands.push([PathVerb.Move, x, y]);
    commands.push([PathVerb.Line, ends[i + 1].x, ends[i + 1].y]);
  }
  let path = Skia.Path.MakeFromCmds(commands);
  if (!path || copies === 1) return path;
  const builder = Skia.PathBuilder.MakeFromPath(path);
  for (let made = 1; made < copies; made *= 2) {
    builder.offset(made * spacing, 0).addPath(path);
    path.dispose();
    path = builder.build();
  }
  builder.dispose();
  return path;
}
