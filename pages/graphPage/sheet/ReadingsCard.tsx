import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import Tappable from '../../../components/controls/Tappable';
import NotationView from '../../../components/typeset/NotationView';
import SentenceView from '../../../components/typeset/SentenceView';
import type { Feature } from '../../../utils/maths/answers/types';
import { colours, radius, shadows, space, typography } from '../../../utils/theme';
import ChipRow from './ChipRow';

interface Props {
  feature: Feature;
  lit: number | null;
  onShow: (line: number) => void;
}

/** Short facts that are each tapped on their own, over the way that the tapped one is read. */
export default function ReadingsCard({ feature, lit, onShow }: Props): ReactElement {
  const { heading, lines, readings = [], note = '' } = feature;
  return (
    <View style={styles.card}>
      <View style={styles.band}>
        <Text style={styles.heading}>{heading}</Text>
      </View>
      <View style={styles.body}>
        <ChipRow>
          {lines.map((line, at) => (
            <Tappable
              key={at}
              aria-pressed={lit === at}
              accessibilityState={{ selected: lit === at }}
              style={[styles.reading, lit === at && styles.lit]}
              onPress={() => onShow(at)}
            >
              <NotationView notation={line.slice(1, -1)} size={14} />
            </Tappable>
          ))}
        </ChipRow>
        <SentenceView sentence={lit === null ? note : readings[lit].how} size={14} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.row, backgroundColor: colours.card, ...shadows.card },
  band: {
    padding: space.xs,
    borderTopLeftRadius: radius.row,
    borderTopRightRadius: radius.row,
    backgroundColor: colours.cell,
  },
  heading: { ...typography.small, fontWeight: '700', textAlign: 'center' },
  body: { gap: space.s, padding: space.s },
  reading: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.chip,
    backgroundColor: colours.chip,
  },
  lit: { backgroundColor: colours.yellow },
});
