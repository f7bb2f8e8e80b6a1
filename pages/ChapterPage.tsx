import type { ReactElement } from 'react';

import AfterFirstFrame from '../components/page/AfterFirstFrame';
import LinkCard from '../components/cards/LinkCard';
import LoadingPage from '../components/page/LoadingPage';
import NotFoundScreen from '../components/app/NotFoundScreen';
import PageFooter from '../components/page/PageFooter';
import PageFrame from '../components/page/PageFrame';
import PageScroll from '../components/page/PageScroll';
import ReviewButton from '../components/study/ReviewButton';
import SectionHeading from '../components/page/SectionHeading';
import TallySummary from '../components/study/TallySummary';
import TickMark from '../components/study/TickMark';
import { chapterHeading } from '../utils/content/syllabus';
import type { PageProps } from '../utils/screen/navigation';
import { useSyllabus, useIsRead } from '../utils/stores/studyHooks';
import { progressStrings } from '../utils/strings/progress';
import { readingStrings } from '../utils/strings/reading';
import { chapterScope } from '../utils/study/reviewScope';
import { tally } from '../utils/study/tally';

/** A screenful, with the headings. */
const FIRST_ROWS = 14;

export default function ChapterPage({ navigation, route }: PageProps<'Chapter'>): ReactElement {
  const syllabus = useSyllabus();
  const isRead = useIsRead();
  if (!syllabus) return <LoadingPage title={readingStrings.chapters} />;
  const chapter = syllabus.chapters.get(route.params.id);
  if (!chapter) return <NotFoundScreen />;
  const rows = chapter.sections.flatMap(({ number, title }) => [
    <SectionHeading key={number} title={`${number} ${title}`} />,
    ...chapter.points
      .filter(({ section }) => section === number)
      .map((point) => (
        <LinkCard
          key={point.id}
          testID="point-row"
          title={point.title}
          caption={readingStrings.englishLine(point.englishTitle)}
          tag={point.tag}
          leading={<TickMark ticked={isRead(point.id)} label={readingStrings.read} />}
          onPress={() => navigation.navigate('Point', { id: point.id })}
        />
      )),
  ]);
  return (
    <PageFrame title={chapterHeading(chapter)}>
      <PageScroll>
        <TallySummary
          englishTitle={chapter.englishTitle}
          tally={tally(chapter.points, isRead)}
          describe={progressStrings.read}
        />
        {rows.slice(0, FIRST_ROWS)}
        <AfterFirstFrame>{rows.slice(FIRST_ROWS)}</AfterFirstFrame>
      </PageScroll>
      {chapter.mistakes.length > 0 && (
        <PageFooter>
          <ReviewButton scope={chapterScope(chapter)} inFooter />
        </PageFooter>
      )}
    </PageFrame>
  );
}
