import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import AlertText from '../../../components/controls/AlertText';
import Dialog from '../../../components/controls/Dialog';
import type { PresetParam } from '../../../Types';
import { readTypedValue, takesRoot } from '../../../utils/maths/entries/typedValue';
import type { Value } from '../../../utils/maths/exact/values';
import { ERASE } from '../../../utils/maths/typing/pressKey';
import { entryStrings } from '../../../utils/strings/valueEntry';
import { colours, radius, space, TOUCH_SIZE, typography } from '../../../utils/theme';
import Keypad from './Keypad';
import { numberKeys } from './keys';

interface Props {
  param: PresetParam;
  /** The present value, shown until something is typed. */
  current: string;
  onValue: (value: Value) => void;
  onClose: () => void;
}

export default function ValueDialog({ param, current, onValue, onClose }: Props): ReactElement {
  const [text, setText] = useState('');
  const [complaint, setComplaint] = useState<string>();

  function change(next: string): void {
    setText(next);
    setComplaint(undefined);
  }

  function confirm(): void {
    const entry = readTypedValue(param, text);
    if ('fault' in entry) return setComplaint(entryStrings.faults[entry.fault](param));
    onValue(entry.value);
    onClose();
  }

  const title = entryStrings.title(param.label);
  return (
    <Dialog title={title} confirmLabel={entryStrings.confirm} onConfirm={confirm} onCancel={onClose}>
      <TextInput
        autoFocus
        aria-label={title}
        inputMode="none"
        autoCorrect={false}
        submitBehavior="submit"
        value={text}
        placeholder={current}
        placeholderTextColor={colours.muted}
        style={[styles.field, complaint !== undefined && styles.refused]}
        onChangeText={change}
        onSubmitEditing={confirm}
      />
      {complaint && <AlertText>{complaint}</AlertText>}
      <Keypad
        rows={numberKeys(param.takesPi ? 'π' : takesRoot(param) ? '√' : '')}
        onKey={(key) => change(key === ERASE ? text.slice(0, -1) : text + key)}
        onClear={() => change('')}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  field: {
    ...typography.title,
    fontWeight: '400',
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.m,
    borderWidth: 1,
    borderColor: colours.muted,
    borderRadius: radius.chip,
  },
  refused: { borderColor: colours.red },
});
