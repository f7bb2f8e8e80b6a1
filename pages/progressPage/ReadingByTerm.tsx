import { Fragment, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import Card from '../../components/cards/Card';
import FoldHeading from '../../components/page/FoldHeading';
import { chapterHeading, type Syllabus, termsFrom } from '../../utils/content/syllabus';
import { useStack } from '../../utils/screen/navigation';
import { useIsRead } from '../../utils/stores/studyHooks';
import { tally, tallyText } from '../../utils/study/tally';
import TallyRow from './TallyRow';

interface Props {
  syllabus: Syllabus;
  lastPointId: string | null;
}

export default function ReadingByTerm({ syllabus, lastPointId }: Props): ReactElement {
  const stack = useStack();
  const isRead = useIsRead();
  // Fixed at the opening, so that the terms do not change places behind the pupil's back.
  const [startId] = useState(lastPointId);
  const terms = termsFrom(syllabus, startId);
  const [open, setOpen] = useState({ [terms[0].title]: true });
  return (
    <View>
      {terms.map(({ title, chapters, points }) => (
        <Fragment key={title}>
          <FoldHeading
            title={title}
            count={tallyText(tally(points, isRead))}
            open={open[title] ?? false}
            onPress={() => setOpen({ ...open, [title]: !open[title] })}
          />
          {open[title] && (
            <Card>
              {chapters.map((chapter) => (
                <TallyRow
                  key={chapter.id}
                  title={chapterHeading(chapter)}
                  tally={tally(chapter.points, isRead)}
                  onPress={() => stack.navigate('Chapter', { id: chapter.id })}
                />
              ))}
            </Card>
          )}
        </Fragment>
      ))}
    </View>
  );
}
