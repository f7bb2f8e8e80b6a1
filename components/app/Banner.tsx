import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colours, space, typography } from '../../utils/theme';
import Icon from '../controls/Icon';
import Tappable from '../controls/Tappable';

interface Props {
  message: string;
  action: string;
  onPress: () => void;
}

/** A warning across the top of the app, which pushes the page down instead of covering it. */
export default function Banner({ message, action, onPress }: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View role="alert" aria-live="polite" style={[styles.banner, { paddingTop: top }]}>
      <Icon name="alert-outline" size={20} />
      <Text style={styles.message} maxFontSizeMultiplier={1.5}>
        {message}
      </Text>
      <Tappable style={styles.action} onPress={onPress}>
        <Text style={styles.actionLabel} maxFontSizeMultiplier={1.5}>
          {action}
        </Text>
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.l,
    backgroundColor: colours.yellow,
  },
  message: { ...typography.small, flex: 1, paddingLeft: space.s, paddingVertical: space.s },
  action: { justifyContent: 'center', paddingHorizontal: space.l },
  actionLabel: { ...typography.small, fontWeight: '700', textDecorationLine: 'underline' },
});
