import { Fragment, type ReactElement } from 'react';

import LoadingPage from '../components/page/LoadingPage';
import PageFrame from '../components/page/PageFrame';
import PageScroll from '../components/page/PageScroll';
import SectionHeading from '../components/page/SectionHeading';
import TallyCard from '../components/study/TallyCard';
import type { PageProps } from '../utils/screen/navigation';
import { useContents, useIsRead } from '../utils/stores/studyHooks';
import { readingStrings } from '../utils/strings/reading';
import { tally } from '../utils/study/tally';

export default function GradesPage({ navigation }: PageProps<'Grades'>): ReactElement {
  const contents = useContents();
  const isRead = useIsRead();
  if (!contents) return <LoadingPage title={readingStrings.chapters} />;
  return (
    <PageFrame title={readingStrings.chapters}>
      <PageScroll>
        {contents.terms.map(({ gradeId, term, title, chapters, points }, index) => (
          <Fragment key={title}>
            {contents.terms[index - 1]?.gradeId !== gradeId && (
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
