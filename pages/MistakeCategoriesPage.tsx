import type { ReactElement } from 'react';

import LoadingPage from '../components/page/LoadingPage';
import PageFrame from '../components/page/PageFrame';
import PageScroll from '../components/page/PageScroll';
import TallyCard from '../components/study/TallyCard';
import type { PageProps } from '../utils/screen/navigation';
import { useSyllabus, useIsMastered } from '../utils/stores/studyHooks';
import { mistakeStrings } from '../utils/strings/mistakes';
import { readingStrings } from '../utils/strings/reading';
import { tally } from '../utils/study/tally';

export default function MistakeCategoriesPage({ navigation }: PageProps<'MistakeCategories'>): ReactElement {
  const syllabus = useSyllabus();
  const isMastered = useIsMastered();
  if (!syllabus) return <LoadingPage title={mistakeStrings.mistakes} />;
  return (
    <PageFrame title={mistakeStrings.mistakes}>
      <PageScroll>
        {[...syllabus.categories.values()].map(({ id, title, englishTitle, mistakes }) => (
          <TallyCard
            key={id}
            title={title}
            subtitle={readingStrings.englishLine(englishTitle)}
            tally={tally(mistakes, isMastered)}
            onPress={() => navigation.navigate('MistakeCategory', { id })}
          />
        ))}
      </PageScroll>
    </PageFrame>
  );
}
