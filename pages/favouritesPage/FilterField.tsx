import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import Icon from '../../components/Icon';
import RoundButton from '../../components/RoundButton';
import { favouriteStrings } from '../../utils/strings/favourites';
import { colours, radius, shadows, space, TOUCH_SIZE, typography } from '../../utils/theme';

interface Props {
  value: string;
  onChange: (value: string) => void;
}

export default function FilterField({ value, onChange }: Props): ReactElement {
  return (
    <View style={styles.field}>
      <Icon name="magnify" size={20} colour={colours.muted} />
      <TextInput
        aria-label={favouriteStrings.filter}
        placeholder={favouriteStrings.filter}
        placeholderTextColor={colours.muted}
        autoCapitalize="none"
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      {value !== '' && (
        <RoundButton
          icon="close-circle"
          colour={colours.muted}
          label={favouriteStrings.clearFilter}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingLeft: space.m,
    borderRadius: radius.pill,
    backgroundColor: colours.card,
    ...shadows.card,
  },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
