import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { CurveSpec, Viewport } from '../../Types';
import { curveOf } from '../../utils/graphs/curveSpec';
import { cameraOf, project, type Projection, screenX, screenY } from '../../utils/maths/view/camera';
import { type Curve, numbersOf } from '../../utils/maths/exact/params';
import { sample } from '../../utils/maths/sample';
import { thin } from '../../utils/maths/view/thin';
import { multiplesBetween, niceStep } from '../../utils/maths/view/ticks';
import { colours, plotColours, radius } from '../../utils/theme';

interface Props {
  curve: CurveSpec;
  size: number;
  viewport?: Viewport;
  second?: CurveSpec | null;
}

const GRID_SPACING = 8;

function curvePath({ preset, params }: Curve, view: Projection): string {
  return thin(sample(preset, numbersOf(params), view, view.width * 2), view, 0.15)
    .map(({ x, y }, index) => `${index % 2 ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}

function rulings(view: Projection, xs: number[], ys: number[]): string {
  return [
    ...xs.map((x) => `M${screenX(view, x).toFixed(1)} 0V${view.height}`),
    ...ys.map((y) => `M0 ${screenY(view, y).toFixed(1)}H${view.width}`),
  ].join('');
}

function gridPath(view: Projection): string {
  const xs = multiplesBetween(niceStep(GRID_SPACING / view.xScale), view.xMin, view.xMax);
  return rulings(view, xs, multiplesBetween(niceStep(GRID_SPACING / view.yScale), view.yMin, view.yMax));
}

/** SVG, not Skia: each Skia canvas holds a graphics context, and a list needs many thumbnails. */
function GraphThumbnail({ curve: spec, size, viewport, second: secondSpec }: Props): ReactElement {
  const curve = curveOf(spec);
  const second = secondSpec && curveOf(secondSpec);
  const area = { width: size, height: size };
  const view = curve && project(curve.preset, cameraOf(viewport ?? curve.preset.defaultViewport), area);
  return (
    <View aria-hidden style={[styles.frame, area]}>
      {view && (
        <Svg {...area} fill="none" strokeLinecap="round">
          <Path d={gridPath(view)} stroke={plotColours.grid} />
          <Path d={rulings(view, [0], [0])} stroke={plotColours.axis} strokeWidth={0.8} />
          {second && <Path d={curvePath(second, view)} stroke={plotColours.second} strokeWidth={1.2} />}
          <Path d={curvePath(curve, view)} stroke={plotColours.curve} strokeWidth={1.8} />
        </Svg>
      )}
    </View>
  );
}

export default memo(GraphThumbnail);

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colours.divider,
    borderRadius: radius.chip,
    backgroundColor: colours.card,
  },
});
