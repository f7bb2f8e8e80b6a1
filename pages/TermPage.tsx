import type { ReactElement } from 'react';

import LoadingPage from '../components/page/LoadingPage';
import NotFoundScreen from '../components/app/NotFoundScreen';
import PageFooter from '../components/page/PageFooter';
import PageFrame from '../components/page/PageFrame';
import PageScroll from '../components/page/PageScroll';
import ReviewButton from '../components/study/ReviewButton';
import TallyCard from '../components/study/TallyCard';
import { chapterHeading } from '../utils/content/syllabus';
import type { PageProps } from '../utils/screen/navigation';
import { useSyllabus, useIsRead } from '../utils/stores/studyHooks';
import { readingStrings } from '../utils/strings/reading';
import { termScope } from '../utils/study/reviewScope';
import { tally } from '../utils/study/tally';

export default function TermPage({ navigation, route: { params } }: PageProps<'Term'>): ReactElement {
  const syllabus = useSyllabus();
  const isRead = useIsRead();
  if (!syllabus) return <LoadingPage title={readingStrings.chapters} />;
  const shown = syllabus.terms.find(
    ({ gradeId, term }) => gradeId === params.gradeId && term === params.term,
  );
  if (!shown) return <NotFoundScreen />;
  return (
    <PageFrame title={shown.title}>
      <PageScroll>
        {shown.chapters.map((chapter) => (
          <TallyCard
            key={chapter.id}
            title={chapterHeading(chapter)}
            subtitle={readingStrings.englishLine(chapter.englishTitle)}
            tally={tally(chapter.points, isRead)}
            onPress={() => navigation.navigate('Chapter', { id: chapter.id })}
          />
        ))}
      </PageScroll>
      <PageFooter>
        <ReviewButton scope={termScope(shown)} inFooter />
      </PageFooter>
    </PageFrame>
  );
}
