import { Fragment, type ReactElement } from 'react';

import LoadingPage from '../components/page/LoadingPage';
import PageFrame from '../components/page/PageFrame';
import PageScroll from '../components/page/PageScroll';
import SectionHeading from '../components/page/SectionHeading';
import TallyCard from '../components/study/TallyCard';
import type { PageProps } from '../utils/screen/navigation';
import { useSyllabus, useIsRead } from '../utils/stores/studyHooks';
import { readingStrings } from '../utils/strings/reading';
import { tally } from '../utils/study/tally';

export default function GradesPage({ navigation }: PageProps<'Grades'>): ReactElement {
  const syllabus = useSyllabus();
  const isRead = useIsRead();
  if (!syllabus) return <LoadingPage title={readingStrings.chapters} />;
  return (
    <PageFrame title={readingStrings.chapters}>
      <PageScroll>
        {syllabus.terms.map(({ gradeId, term, title, chapters, points }, index) => (
          <Fragment key={title}>
            {syllabus.terms[index - 1]?.gradeId !== gradeId && (
              <SectionHeading title={readingStrings.grade(gradeId)} />
            )}
            <TallyCard
              title={title}
              subtitle={readingStrings.chapterRange(chapters[0].order, chapters.at(-1)!.order)}
              tally={tally(points, isRead)}
              onPress={() => navigation.navigate('Term', { gradeId, term })}
            />
          </Fragment>
        ))}
      </PageScroll>
    </PageFrame>
  );
}
