import type { ReactElement } from 'react';

import LinkCard from '../../components/cards/LinkCard';
import MistakeRow from '../../components/lesson/MistakeRow';
import TypeIcon from '../../components/lesson/TypeIcon';
import SectionHeading from '../../components/page/SectionHeading';
import type { PointEntry } from '../../Types';
import { mistakesOfPoint, type Syllabus } from '../../utils/content/syllabus';
import { useStack } from '../../utils/screen/navigation';
import { useIsMastered } from '../../utils/stores/studyHooks';
import { mistakeStrings } from '../../utils/strings/mistakes';
import { progressStrings } from '../../utils/strings/progress';
import { readingStrings } from '../../utils/strings/reading';
import { chapterScope } from '../../utils/study/reviewScope';
import { tally, tallyText } from '../../utils/study/tally';

interface Props {
  point: PointEntry;
  syllabus: Syllabus;
}

/** The foot of a point: the mistakes that name it, and after a chapter's last point the way to all of the chapter's. */
export default function PointMistakes({ point, syllabus }: Props): ReactElement {
  const stack = useStack();
  const isMastered = useIsMastered();
  const mistakes = mistakesOfPoint(syllabus, point.id);
  const chapter = syllabus.chapters.get(point.chapterId)!;
  return (
    <>
      {mistakes.length > 0 && <SectionHeading title={mistakeStrings.mistakes} />}
      {mistakes.map((mistake) => (
        <MistakeRow key={mistake.id} mistake={mistake} syllabus={syllabus} />
      ))}
      {chapter.points.at(-1) === point && chapter.mistakes.length > 0 && (
        <>
          <SectionHeading title={readingStrings.endOfChapter} />
          <LinkCard
            testID="chapter-mistakes"
            title={readingStrings.reviewChapter}
            caption={progressStrings.mastered(tallyText(tally(chapter.mistakes, isMastered)))}
            leading={<TypeIcon type="mistake" />}
            onPress={() => stack.navigate('Review', { scope: chapterScope(chapter) })}
          />
        </>
      )}
    </>
  );
}
