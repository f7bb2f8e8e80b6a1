import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { setMastered } from '../../utils/stores/progressStore';
import { useIsMastered } from '../../utils/stores/studyHooks';
import { mistakeStrings } from '../../utils/strings/mistakes';
import { colours, radius, shadows, space, typography } from '../../utils/theme';
import Icon from '../controls/Icon';
import Tappable from '../controls/Tappable';

interface Props {
  mistakeId: string;
}

/** The whole pill is the switch: the platform's own is smaller than a thumb. */
export default function MasteredSwitch({ mistakeId }: Props): ReactElement {
  const mastered = useIsMastered()(mistakeId);
  return (
    <Tappable
      role="switch"
      aria-checked={mastered}
      aria-label={mistakeStrings.mastered}
      style={styles.pill}
      onPress={() => setMastered(mistakeId, !mastered)}
    >
      <Text style={styles.label}>{mistakeStrings.mastered}</Text>
      <View style={[styles.track, mastered && styles.trackOn]}>
        <View style={styles.thumb}>
          {mastered && <Icon name="check" size={16} colour={colours.primary} />}
        </View>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 10,
    paddingLeft: space.xl,
    borderRadius: radius.pill,
    backgroundColor: colours.pale,
  },
  label: { ...typography.heading, flex: 1 },
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: colours.muted },
  trackOn: { alignItems: 'flex-end', backgroundColor: colours.primary },
  thumb: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colours.card,
    ...shadows.card,
  },
});
