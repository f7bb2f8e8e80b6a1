import type { ReactElement } from 'react';

import FavouriteNote from '../components/study/FavouriteNote';
import FormulaStatement from '../components/lesson/FormulaStatement';
import ItemHeading from '../components/lesson/ItemHeading';
import LoadingPage from '../components/page/LoadingPage';
import NotFoundScreen from '../components/app/NotFoundScreen';
import PageFrame from '../components/page/PageFrame';
import PageScroll from '../components/page/PageScroll';
import RelatedPoints from '../components/lesson/RelatedPoints';
import StarButton from '../components/study/StarButton';
import VariableTable from '../components/lesson/VariableTable';
import type { PageProps } from '../utils/screen/navigation';
import { useContentItem } from '../utils/stores/contentStore';
import { useSyllabus } from '../utils/stores/studyHooks';
import { readingStrings } from '../utils/strings/reading';

export default function FormulaPage({ route }: PageProps<'Formula'>): ReactElement {
  const syllabus = useSyllabus();
  const loaded = useContentItem('formula', route.params.id);
  if (loaded === null) return <NotFoundScreen />;
  if (!loaded || !syllabus) return <LoadingPage title={readingStrings.formulas} />;
  const { item: formula, typesetting } = loaded;
  return (
    <PageFrame
      title={readingStrings.formulaCategoryNames[formula.category]}
      action={<StarButton itemType="formula" itemId={formula.id} title={formula.name} />}
    >
      <PageScroll>
        <ItemHeading title={formula.name} subtitle={formula.englishName} tag={formula.tag} />
        <FavouriteNote itemType="formula" itemId={formula.id} />
        <FormulaStatement formula={formula} typesetting={typesetting} />
        <VariableTable variables={formula.variables} typesetting={typesetting} />
        <RelatedPoints ids={formula.relatedPointIds} syllabus={syllabus} />
      </PageScroll>
    </PageFrame>
  );
}
