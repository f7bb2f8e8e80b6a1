import type { ReactElement } from 'react';

import LoadingPage from '../components/page/LoadingPage';
import PageFrame from '../components/page/PageFrame';
import PageScroll from '../components/page/PageScroll';
import TallyCard from '../components/study/TallyCard';
import type { PageProps } from '../utils/screen/navigation';
import { useContents, useIsMastered } from '../utils/stores/studyHooks';
import { mistakeStrings } from '../utils/strings/mistakes';
import { tally } from '../utils/study/tally';

export default function MistakeCategoriesPage({ navigation }: PageProps<'MistakeCategories'>): ReactElement {
  const contents = useContents();
  const isMastered = useIsMastered();
  if (!contents) return <LoadingPage title={mistakeStrings.mistakes} />;
  return (
    <PageFrame title={mistakeStrings.mistakes}>
      <PageScroll>
        {[...contents.categories.values()].map(({ id, title, englishTitle, mistakes }) => (
          <TallyCard
            key={id}
            title={title}
            subtitle={englishTitle}
            tally={tally(mistakes, isMastered)}
            onPress={() => navigation.navigate('MistakeCategory', { id })}
          />
        ))}
      </PageScroll>
    </PageFrame>
  );
}
