import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import AlertText from '../../../components/controls/AlertText';
import Dialog from '../../../components/controls/Dialog';
import { withParam } from '../../../utils/maths/graph/graph';
import { readTypedValue } from '../../../utils/maths/entries/typedValue';
import { entryStrings } from '../../../utils/strings/valueEntry';
import { colours, radius, space, TOUCH_SIZE, typography } from '../../../utils/theme';
import { useSession, useSessionState } from '../session/session';
import Keypad from './Keypad';
import { sliderText } from './sliderValue';
import type { Slider } from './types';

interface Props extends Slider {
  onClose: () => void;
}

export default function ValueDialog({ onClose, ...slider }: Props): ReactElement {
  const { slot, param } = slider;
  const { edit } = useSession();
  const current = useSessionState((state) => sliderText(state.live, slider));
  const [text, setText] = useState('');
  const [complaint, setComplaint] = useState<string>();

  function change(next: string): void {
    setText(next);
    setComplaint(undefined);
  }

  function confirm(): void {
    const entry = readTypedValue(param, text);
    if ('fault' in entry) return setComplaint(entryStrings.faults[entry.fault](param));
    edit((graph) => withParam(graph, slot, param.key, entry.value));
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
        hasPi={param.takesPi === true}
        onKey={(key) => change(text + key)}
        onErase={() => change(text.slice(0, -1))}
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
