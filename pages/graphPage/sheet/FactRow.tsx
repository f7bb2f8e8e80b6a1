import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import TwoToneRow from '../../../components/cards/TwoToneRow';
import Tappable from '../../../components/controls/Tappable';
import SentenceView from '../../../components/typeset/SentenceView';
import type { Feature } from '../../../utils/maths/answers/types';
import { colours, radius } from '../../../utils/theme';
import ReadingsCard from './ReadingsCard';

interface Props {
  feature: Feature;
  index: number;
  /** The line that is lit up on the canvas, or 0 if the whole row is. */
  lit: number | null;
  onShow: (index: number, line: number) => void;
}

const HEADING_WIDTH = 92;

function FactRow({ feature, index, lit, onShow }: Props): ReactElement {
  const { heading, lines, shows, readings } = feature;
  if (readings) return <ReadingsCard feature={feature} lit={lit} onShow={(line) => onShow(index, line)} />;
  const row = (
    <TwoToneRow heading={heading} headingWidth={HEADING_WIDTH}>
      {lines.map((line, at) => (
        <SentenceView key={at} sentence={line} />
      ))}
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
  outline: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'none',
    borderWidth: 3,
    borderColor: colours.yellow,
    borderRadius: radius.row,
  },
});
