import { Fragment, type ReactElement } from 'react';

import LoadingPage from '../components/LoadingPage';
import PageFrame from '../components/PageFrame';
import PageScroll from '../components/PageScroll';
import SectionHeading from '../components/SectionHeading';
import TallyCard from '../components/TallyCard';
import type { PageProps } from '../utils/navigation';
import { useContents, useIsRead } from '../utils/stores/studyHooks';
import { readingStrings } from '../utils/strings/reading';
import { tally } from '../utils/tally';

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
