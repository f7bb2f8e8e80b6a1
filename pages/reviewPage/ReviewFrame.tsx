import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import PillButton from '../../components/controls/PillButton';
import RoundButton from '../../components/controls/RoundButton';
import PageFooter from '../../components/page/PageFooter';
import PageFrame from '../../components/page/PageFrame';
import type { ItemRef } from '../../Types';
import type { Answer } from '../../utils/stores/answers';
import type { Review } from '../../utils/stores/reviewStore';
import { mistakeStrings } from '../../utils/strings/mistakes';
import { reviewStrings } from '../../utils/strings/review';
import { storageStrings } from '../../utils/strings/storage';
import { colours, space, typography } from '../../utils/theme';

interface Props {
  title: string;
  counter: string;
  review: Review;
  item: ItemRef;
  answers: [bad: Answer, good: Answer];
  children: ReactNode;
}

const LABELS: Record<Answer, string> = {
  again: mistakeStrings.again,
  mastered: mistakeStrings.mastered,
  forgot: reviewStrings.forgot,
  remembered: reviewStrings.remembered,
};

/** Undo always has its place, so that the two answers never move under the thumb. */
export default function ReviewFrame({
  title,
  counter,
  review,
  item,
  answers,
  children,
}: Props): ReactElement {
  return (
    <PageFrame
      title={title}
      action={
        <Text aria-live="polite" style={styles.counter} maxFontSizeMultiplier={1.5}>
          {counter}
        </Text>
      }
    >
      {children}
      <PageFooter>
        <RoundButton
          icon="undo"
          label={storageStrings.undo}
          disabled={review.given.length === 0}
          onPress={review.undo}
        />
        {answers.map((answer, index) => (
          <PillButton
            key={answer}
            label={LABELS[answer]}
            tone={index === 0 ? 'pale' : 'primary'}
            inFooter
            style={styles.answer}
            onPress={() => review.answer(item, answer)}
          />
        ))}
      </PageFooter>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone the longer word needs more than half of the room.
  answer: { flexBasis: 'auto', minWidth: 80 },
  counter: { ...typography.small, paddingRight: space.s, fontWeight: '700', color: colours.primary },
});
