import { type ReactElement, useRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import Icon from '../../components/Icon';
import RoundButton from '../../components/RoundButton';
import { searchStrings } from '../../utils/strings/search';
import { colours, radius, shadows, space, TOUCH_SIZE, typography } from '../../utils/theme';

interface Props {
  initialText: string;
  canClear: boolean;
  onChange: (text: string) => void;
  onSubmit: () => void;
}

/** The field owns its text. Writing it back, or setting `maxLength`, would break off a pinyin keyboard's word. */
export default function SearchField({ initialText, canClear, onChange, onSubmit }: Props): ReactElement {
  const input = useRef<TextInput>(null);

  function clear(): void {
    input.current?.clear();
    input.current?.focus();
    onChange('');
  }

  return (
    <View style={styles.field}>
      <Icon name="magnify" size={22} colour={colours.muted} />
      <TextInput
        ref={input}
        testID="search-input"
        role="searchbox"
        aria-label={searchStrings.search}
        placeholder={searchStrings.placeholder}
        placeholderTextColor={colours.muted}
        defaultValue={initialText}
        autoFocus={initialText === ''}
        autoCapitalize="none"
        autoComplete="off"
        enterKeyHint="search"
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        style={styles.input}
      />
      {canClear && <RoundButton icon="close-circle" label={searchStrings.clear} colour={colours.muted} onPress={clear} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    marginHorizontal: space.l,
    marginBottom: space.xs,
    paddingLeft: space.m,
    borderRadius: radius.pill,
    backgroundColor: colours.card,
    ...shadows.card,
  },
  input: { ...typography.body, flex: 1, minWidth: 0, minHeight: TOUCH_SIZE, outlineWidth: 0, outlineStyle: 'solid' },
});
