import { type ReactElement, useState } from 'react';

import Card from '../../../components/cards/Card';
import FoldHeading from '../../../components/page/FoldHeading';
import type { Syllabus } from '../../../utils/content/syllabus';
import { useStack } from '../../../utils/screen/navigation';
import { useIsMastered } from '../../../utils/stores/studyHooks';
import { progressStrings } from '../../../utils/strings/progress';
import { tally, tallyText } from '../../../utils/study/tally';
import TallyRow from '../TallyRow';

interface Props {
  syllabus: Syllabus;
}

export default function MasteryByCategory({ syllabus }: Props): ReactElement {
  const stack = useStack();
  const isMastered = useIsMastered();
  const [open, setOpen] = useState(false);
  return (
    <>
      <FoldHeading
        title={progressStrings.byCategory}
        count={tallyText(tally(syllabus.mistakes.values(), isMastered))}
        open={open}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <Card>
          {[...syllabus.categories.values()].map(({ id, title, mistakes }) => {
            const mastered = tally(mistakes, isMastered);
            return (
              <TallyRow
                key={id}
                title={title}
                caption={tallyText(mastered)}
                tally={mastered}
                onPress={() => stack.navigate('MistakeCategory', { id })}
              />
            );
          })}
        </Card>
      )}
    </>
  );
}
