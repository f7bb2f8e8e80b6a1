import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ContentType } from '../../Types';
import { colours, radius } from '../../utils/theme';
import Icon, { type IconName } from '../controls/Icon';

const ICONS: Record<ContentType | 'favourite' | 'unreadable', IconName> = {
  point: 'book-open-variant',
  formula: 'square-root',
  mistake: 'alert-circle-outline',
  favourite: 'star',
  unreadable: 'image-broken-variant',
};

interface Props {
  type: keyof typeof ICONS;
  size?: number;
  round?: boolean;
}

export default function TypeIcon({ type, size = 40, round }: Props): ReactElement {
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: round ? radius.pill : radius.chip }]}
    >
      <Icon name={ICONS[type]} size={Math.max(26, size / 2)} colour={colours.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colours.tint },
});
