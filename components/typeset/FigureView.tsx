import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import type { Figure, Outlines } from '../../Types';
import { figureStyles } from '../../utils/content/figureStyles';
import { colours, space } from '../../utils/theme';
import { useOwnWidth } from '../../utils/screen/useOwnWidth';
import TypesetPaths from './TypesetPaths';

interface Props {
  figure: Figure;
  outlines: Outlines;
}

/** A figure grows with the font scale, as far as the page is wide. */
export default function FigureView({ figure, outlines }: Props): ReactElement {
  const { width, height, description, shapes, labels, labelSize } = figure;
  const [room, measuring] = useOwnWidth();
  const scale = Math.min(useWindowDimensions().fontScale, room / width);
  return (
    <View {...measuring} accessible role="img" aria-label={description} style={styles.figure}>
      <Svg
        width={Math.floor(width * scale)}
        height={Math.ceil(height * scale)}
        viewBox={`0 0 ${width} ${height}`}
      >
        {shapes.map(({ path, style }, index) => (
          <Path key={index} d={path} {...figureStyles[style]} strokeLinecap="round" strokeLinejoin="round" />
        ))}
        <G transform={`scale(${labelSize / 1000})`}>
          <TypesetPaths typeset={labels} outlines={outlines} colour={colours.ink} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { width: '100%', flexShrink: 1, alignItems: 'center', paddingVertical: space.xs },
});
