import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import TwoToneRow from '../../../components/cards/TwoToneRow';
import Tappable from '../../../components/controls/Tappable';
import NotationView from '../../../components/typeset/NotationView';
import SentenceView from '../../../components/typeset/SentenceView';
import type { Feature } from '../../../utils/maths/answers/types';
import { colours, radius, space } from '../../../utils/theme';
import ChipRow from './ChipRow';

interface Props {
  feature: Feature;
  index: number;
  /** The line that is lit up on the canvas, or 0 if the whole row is. */
  lit: number | null;
  onShow: (index: number, line: number) => void;
}

const HEADING_WIDTH = 92;

function FactRow({ feature, index, lit, onShow }: Props): ReactElement {
  const { heading, lines, shows, readings, note } = feature;
  const row = (
    <TwoToneRow heading={heading} headingWidth={HEADING_WIDTH}>
      {readings ? (
        <View style={styles.readings}>
          <ChipRow>
            {lines.map((line, at) => (
              <Tappable
                key={at}
                aria-pressed={lit === at}
                accessibilityState={{ selected: lit === at }}
                style={[styles.reading, lit === at && styles.litReading]}
                onPress={() => onShow(index, at)}
              >
                <NotationView notation={line.slice(1, -1)} size={15} />
              </Tappable>
            ))}
          </ChipRow>
          <SentenceView sentence={lit === null ? (note ?? '') : readings[lit].how} size={14} />
        </View>
      ) : (
        lines.map((line, at) => <SentenceView key={at} sentence={line} />)
      )}
    </TwoToneRow>
  );
  if (!shows) return row;
  return (
    <Tappable
      aria-pressed={lit !== null}
      accessibilityState={{ selected: lit !== null }}
      onPress={() => onShow(index, 0)}
    >
      {row}
      {lit !== null && <View style={styles.outline} />}
    </Tappable>
  );
}

function looks({ feature: { heading, lines, shows, readings }, index, lit, onShow }: Props): unknown[] {
  return [heading, lines.join('\n'), !shows, lit !== null && readings?.[lit].how, index, lit, onShow];
}

/** A drag gives every row a new feature, and changes the words of few. */
export default memo(FactRow, (before, after) => {
  const next = looks(after);
  return looks(before).every((part, index) => part === next[index]);
});

const styles = StyleSheet.create({
  readings: { gap: space.s },
  reading: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.s,
    borderRadius: radius.chip,
    backgroundColor: colours.chip,
  },
  litReading: { backgroundColor: colours.yellow },
  outline: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'none',
    borderWidth: 3,
    borderColor: colours.yellow,
    borderRadius: radius.row,
  },
});
