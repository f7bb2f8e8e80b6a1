import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import Icon from '../../../components/controls/Icon';
import Tappable from '../../../components/controls/Tappable';
import NotationView from '../../../components/typeset/NotationView';
import SentenceView from '../../../components/typeset/SentenceView';
import { inOwnLetters } from '../../../utils/maths/graph/equations';
import { selectedFunction } from '../../../utils/maths/graph/graph';
import { rangeText } from '../../../utils/maths/graph/ranges';
import { maths } from '../../../utils/maths/notation/notation';
import { featureWords } from '../../../utils/strings/features';
import { graphStrings } from '../../../utils/strings/graph';
import { colours, radius, space, typography } from '../../../utils/theme';
import { useSession, useSessionState } from '../session/session';
import PlayButton from './PlayButton';
import type { Slider } from './slidersOf';
import StepButton from './StepButton';

interface Props {
  /** The slider that was touched last. */
  slider: Slider | undefined;
  piece: number;
  onPiece: (piece: number) => void;
}

/** The selected piece's range, and −, + and Play for one slider. With several pieces, a tap on the range takes the next. */
export default function StepperRow({ slider, piece, onPiece }: Props): ReactElement {
  const { setEditing, store } = useSession();
  const count = useSessionState(({ settled }) => selectedFunction(settled)?.pieces.length ?? 0);
  const range = useSessionState(({ graph }) => {
    const own = selectedFunction(graph)?.pieces[piece]?.range;
    if (!own) return '';
    const ends = inOwnLetters(rangeText(own), graph.variable, 'y');
    return [ends && maths(ends), own.wholeOnly && graphStrings.wholeOnly]
      .filter(Boolean)
      .join(featureWords.comma);
  });
  const press = (): void =>
    count > 1
      ? onPiece((piece + 1) % count)
      : setEditing({ kind: 'function', index: store.getState().settled.selected });
  return (
    <View style={styles.row}>
      {count > 0 && (
        <Tappable
          accessibilityHint={count > 1 ? graphStrings.nextPiece : graphStrings.editEquation}
          style={styles.range}
          onPress={press}
        >
          <View style={styles.words}>
            {range === '' ? (
              <Text style={styles.prompt}>{graphStrings.addRange}</Text>
            ) : (
              <SentenceView sentence={range} size={15} />
            )}
          </View>
          {count > 1 && <Icon name="unfold-more-horizontal" size={20} colour={colours.primary} />}
        </Tappable>
      )}
      {slider && (
        <View style={styles.stepper}>
          <StepButton slider={slider} direction={-1} />
          <View aria-hidden style={styles.letter}>
            <NotationView notation={slider.param.label} size={19} colour={slider.colour} />
          </View>
          <StepButton slider={slider} direction={1} />
          <PlayButton slider={slider} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radius.row,
    backgroundColor: colours.card,
  },
  range: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingLeft: space.m },
  words: { flex: 1 },
  prompt: { ...typography.small, color: colours.primary },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.row,
    backgroundColor: colours.chip,
  },
  letter: { width: 18, alignItems: 'center' },
});
