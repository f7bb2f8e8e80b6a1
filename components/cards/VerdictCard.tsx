import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { RichText, Typesetting } from '../../Types';
import { colours, radius, space, typography } from '../../utils/theme';
import Icon from '../controls/Icon';
import RichTextView from '../typeset/RichTextView';

const VERDICTS = {
  wrong: { icon: 'close-circle', ink: colours.redInk, fill: colours.redTint },
  right: { icon: 'check-circle', ink: colours.green, fill: colours.greenTint },
} as const;

interface Props {
  verdict: keyof typeof VERDICTS;
  parts: { label: string; text: RichText }[];
  typesetting: Typesetting;
}

/** Marks working as wrong or right by word, icon and colour together. */
export default function VerdictCard({ verdict, parts, typesetting }: Props): ReactElement {
  const { icon, ink, fill } = VERDICTS[verdict];
  return (
    <View style={[styles.card, { borderColor: ink, backgroundColor: fill }]}>
      {parts.map(({ label, text }) => (
        <View key={label} style={styles.part}>
          <View style={styles.line}>
            <Icon name={icon} size={18} colour={ink} />
            <Text style={[styles.label, { color: ink }]}>{label}</Text>
          </View>
          <RichTextView text={text} typesetting={typesetting} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.m, padding: space.m, borderWidth: 1, borderRadius: radius.row },
  part: { gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  label: { ...typography.small, flex: 1, fontWeight: '700' },
});
