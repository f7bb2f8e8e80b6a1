import { type ReactElement, use, useEffect, useRef } from 'react';
import { StyleSheet, Text, TextInput, type TextInputProps, View } from 'react-native';

import { favouriteStrings } from '../../utils/strings/favourites';
import { colours, radius, space, TOUCH_SIZE, typography } from '../../utils/theme';
import AlertText from './AlertText';
import { DialogShown } from './dialogShown';

interface Props extends TextInputProps {
  label: string;
  limit: number;
  /** How many characters the value counts for. */
  length: number;
}

/** Text past the limit stays in the field and is reported, since `maxLength` would cut a paste unnoticed. */
export default function LimitedField({ label, limit, length, autoFocus, ...input }: Props): ReactElement {
  const field = useRef<TextInput>(null);
  const shown = use(DialogShown);
  useEffect(() => {
    if (autoFocus && shown) field.current?.focus();
  }, [autoFocus, shown]);
  const over = length > limit;
  return (
    <View style={styles.field}>
      <View style={styles.line}>
        <Text style={styles.label}>{label}</Text>
        <Text style={over ? styles.error : typography.caption}>{`${length} / ${limit}`}</Text>
      </View>
      <TextInput
        ref={field}
        aria-label={label}
        placeholderTextColor={colours.muted}
        style={[styles.input, input.multiline && styles.tall, over && styles.refused]}
        {...input}
      />
      {over && <AlertText>{favouriteStrings.tooLong(limit, length - limit)}</AlertText>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center' },
  label: { ...typography.small, flex: 1, fontWeight: '700' },
  input: {
    ...typography.body,
    minHeight: TOUCH_SIZE,
    padding: 10,
    borderWidth: 1,
    borderColor: colours.muted,
    borderRadius: radius.chip,
  },
  tall: { minHeight: 112, maxHeight: 160, textAlignVertical: 'top' },
  refused: { borderColor: colours.red },
  error: { ...typography.caption, color: colours.redInk },
});
