import type { ReactElement } from 'react';

import type { ItemRef } from '../../Types';
import type { Syllabus } from '../../utils/content/syllabus';
import { useWhileShown } from '../../utils/screen/useWhileShown';
import { useStudyRows } from '../../utils/stores/checksStore';
import { useDueChecks } from '../../utils/stores/studyHooks';
import { reviewStrings } from '../../utils/strings/review';
import { checkOf } from '../../utils/study/checks';
import { itemKey } from '../../utils/study/itemKey';
import EndScreen from './EndScreen';
import FormulaQuestion from './FormulaQuestion';
import MistakeQuestion from './MistakeQuestion';
import PointQuestion from './PointQuestion';
import ReviewFrame from './ReviewFrame';
import { useReview } from './useReview';

interface Props {
  syllabus: Syllabus;
  /** One item to check now, due or not, in place of today's. */
  only?: ItemRef;
}

const QUESTIONS = { point: PointQuestion, formula: FormulaQuestion, mistake: MistakeQuestion };

export default function CheckReview({ syllabus, only }: Props): ReactElement {
  const review = useReview();
  const due = useDueChecks();
  const canCheck = useWhileShown(useStudyRows, (rows) => only && checkOf(rows, only) !== undefined);
  const answered = review.given.length;
  const queue = only ? (canCheck && answered === 0 ? [only] : []) : due;
  if (queue.length === 0) {
    const remembered = review.given.filter(({ entry }) => entry.deed === 'remembered').length;
    const outcome =
      reviewStrings.outcome(remembered, answered) +
      (remembered < answered ? reviewStrings.forgottenHint : '');
    return (
      <EndScreen
        icon="calendar-check"
        title={only && answered > 0 ? reviewStrings.checked : reviewStrings.nothingDue}
        hint={answered > 0 ? outcome : reviewStrings.nothingDueHint}
        review={review}
      />
    );
  }
  const [item] = queue;
  const Question = QUESTIONS[item.itemType];
  return (
    <ReviewFrame
      title={reviewStrings.checks}
      counter={reviewStrings.checksLeft(queue.length)}
      review={review}
      item={item}
      answers={['forgot', 'remembered']}
    >
      <Question key={itemKey(item)} id={item.itemId} syllabus={syllabus} />
    </ReviewFrame>
  );
}
