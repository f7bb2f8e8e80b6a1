import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { familyOf } from '../../utils/maths/families';
import { plainSentence } from '../../utils/maths/notation';
import { featureWords } from '../../utils/strings/features';
import { colours, radius, shadows, space, typography } from '../../utils/theme';
import { useSessionState } from './session';

/** "constant function", or Δ with the number of roots. */
export default function Caption(): ReactElement | null {
  const text = useSessionState(({ live: { first } }) =>
    plainSentence(familyOf(first.preset).caption?.(first.params, featureWords).join('\n') ?? ''),
  );
  if (!text) return null;
  return (
    <Text testID="graph-caption" style={styles.caption} maxFontSizeMultiplier={1.3}>
      {text}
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
