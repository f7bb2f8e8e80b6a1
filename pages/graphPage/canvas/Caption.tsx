import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { captionOf } from '../../../utils/maths/answers/captions';
import { featureWords } from '../../../utils/strings/features';
import { colours, radius, shadows, space, typography } from '../../../utils/theme';
import { useSessionState } from '../session/session';

/** "constant function", or Δ with the number of roots. */
export default function Caption(): ReactElement | null {
  const caption = useSessionState((state) => captionOf(state.graph, featureWords));
  if (caption === '') return null;
  return (
    <Text testID="graph-caption" style={styles.caption} maxFontSizeMultiplier={1.3}>
      {caption}
    </Text>
  );
}

const styles = StyleSheet.create({
  caption: {
    ...typography.caption,
    pointerEvents: 'none',
    color: colours.ink,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
    backgroundColor: colours.card,
    ...shadows.card,
  },
});
