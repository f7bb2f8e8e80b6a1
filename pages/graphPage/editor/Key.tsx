import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import Icon, { type IconName } from '../../../components/controls/Icon';
import Tappable from '../../../components/controls/Tappable';
import { editorStrings } from '../../../utils/strings/editor';
import { colours, radius, typography } from '../../../utils/theme';
import { CONFIRM } from './keys';

interface Props {
  name: string;
  /** What the key says, where that is not its name. */
  face?: string;
  onKey: (name: string) => void;
  onHold?: () => void;
}

const ICONS: Record<string, IconName | undefined> = {
  '⌫': 'backspace-outline',
  '‹': 'chevron-left',
  '›': 'chevron-right',
  '⇧': 'apple-keyboard-shift',
};

export default function Key({ name, face = name, onKey, onHold }: Props): ReactElement {
  const icon = ICONS[name];
  const confirms = name === CONFIRM;
  return (
    <Tappable
      repeats={!confirms}
      aria-label={editorStrings.keys[name]}
      style={[styles.key, /^[\d.]$/.test(name) && styles.digit, confirms && styles.confirm]}
      onPress={() => onKey(name)}
      onLongPress={onHold}
    >
      {icon ? (
        <Icon name={icon} size={22} />
      ) : (
        <Text
          selectable={false}
          maxFontSizeMultiplier={face.length > 2 ? 1 : 1.3}
          style={confirms ? typography.heading : [styles.face, face.length > 2 && styles.word]}
        >
          {face}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
    backgroundColor: colours.pale,
  },
  digit: { backgroundColor: colours.ground },
  confirm: { backgroundColor: colours.yellow },
  face: { ...typography.title, fontWeight: '400' },
  word: { fontSize: 16 },
});
