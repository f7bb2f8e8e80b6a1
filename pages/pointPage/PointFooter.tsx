import type { ReactElement } from 'react';

import PillButton from '../../components/controls/PillButton';
import PageFooter from '../../components/page/PageFooter';
import type { PointEntry } from '../../Types';
import type { Syllabus } from '../../utils/content/syllabus';
import { useStack } from '../../utils/screen/navigation';
import { readingStrings } from '../../utils/strings/reading';
import { chapterScope } from '../../utils/study/reviewScope';

interface Props {
  point: PointEntry;
  syllabus: Syllabus;
  onTurn: (id: string) => void;
}

/** Turns through all the points in textbook order. After the very last comes its chapter's review. */
export default function PointFooter({ point, syllabus, onTurn }: Props): ReactElement {
  const stack = useStack();
  const points = [...syllabus.points.values()];
  const place = points.indexOf(point);
  const [previous, next] = [points[place - 1], points[place + 1]];
  return (
    <PageFooter>
      <PillButton
        label={readingStrings.previous}
        tone="pale"
        disabled={previous?.chapterId !== point.chapterId}
        inFooter
        onPress={() => onTurn(previous.id)}
      />
      {next ? (
        <PillButton
          label={next.chapterId === point.chapterId ? readingStrings.next : readingStrings.nextChapter}
          inFooter
          onPress={() => onTurn(next.id)}
        />
      ) : (
        <PillButton
          label={readingStrings.chapterMistakes}
          inFooter
          onPress={() =>
            stack.navigate('Review', { scope: chapterScope(syllabus.chapters.get(point.chapterId)!) })
          }
        />
      )}
    </PageFooter>
  );
}
