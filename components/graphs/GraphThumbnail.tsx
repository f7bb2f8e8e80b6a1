import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usualCamera } from '../../utils/graphs/graphSetup';
import type { Graph } from '../../utils/maths/graph/graph';
import { thumbnailCamera, thumbnailOf } from '../../utils/maths/scene/thumbnail';
import type { Camera } from '../../utils/maths/view/camera';
import { colours, plotColours, radius } from '../../utils/theme';

interface Props {
  /** Null gives an empty frame, for a stored graph that cannot be read. */
  graph: Graph | null;
  size: number;
  /** Without it, the view holds the key points. */
  camera?: Camera | null;
}

/** SVG, not Skia: each Skia canvas holds a graphics context, and a list needs many thumbnails. */
function GraphThumbnail({ graph, size, camera }: Props): ReactElement {
  const area = { width: size, height: size };
  const paths = graph && thumbnailOf(graph, camera ?? thumbnailCamera(graph, usualCamera(graph)), size);
  return (
    <View aria-hidden style={[styles.frame, area]}>
      {paths && (
        <Svg {...area} fill="none" strokeLinecap="round">
          <Path d={paths.grid} stroke={plotColours.grid} />
          <Path d={paths.axes} stroke={plotColours.axis} strokeWidth={0.8} />
          {paths.figures !== '' && (
            <Path
              d={paths.figures}
              stroke={plotColours.point}
              strokeWidth={0.8}
              fill={plotColours.shade}
              fillOpacity={0.5}
            />
          )}
          {paths.curves.map((curve, index) => (
            <Path
              key={index}
              d={curve}
              stroke={plotColours.functions[index]}
              strokeWidth={index === 0 ? 1.8 : 1.3}
            />
          ))}
          {paths.dots !== '' && <Path d={paths.dots} stroke={plotColours.point} strokeWidth={4} />}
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
