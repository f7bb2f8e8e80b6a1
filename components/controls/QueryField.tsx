import { type ReactElement, useRef } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { colours, radius, shadows, space, TOUCH_SIZE, typography } from '../../utils/theme';
import Icon from './Icon';
import RoundButton from './RoundButton';

interface Props extends Omit<TextInputProps, 'value' | 'maxLength'> {
  /** The name of the button that empties the field. */
  clearLabel: string;
  canClear: boolean;
  onChangeText: (text: string) => void;
}

/** The field owns its text. Writing it back, or setting `maxLength`, would break off a pinyin keyboard's word. */
export default function QueryField({ clearLabel, canClear, ...field }: Props): ReactElement {
  const input = useRef<TextInput>(null);

  function clear(): void {
    input.current?.clear();
    input.current?.focus();
    field.onChangeText('');
  }

  return (
    <View style={styles.field}>
      <Icon name="magnify" size={22} colour={colours.muted} />
      <TextInput
        ref={input}
        role="searchbox"
        placeholderTextColor={colours.muted}
        autoCapitalize="none"
        autoComplete="off"
        enterKeyHint="search"
        {...field}
        style={styles.input}
      />
      {canClear && (
        <RoundButton icon="close-circle" label={clearLabel} colour={colours.muted} onPress={clear} />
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
