import type { ReactElement } from 'react';

import AfterFirstFrame from '../components/page/AfterFirstFrame';
import CorrectSolution from '../components/lesson/CorrectSolution';
import FavouriteNote from '../components/study/FavouriteNote';
import ItemHeading from '../components/lesson/ItemHeading';
import LoadingPage from '../components/page/LoadingPage';
import MasteredSwitch from '../components/study/MasteredSwitch';
import NotFoundScreen from '../components/app/NotFoundScreen';
import PageFooter from '../components/page/PageFooter';
import PageFrame from '../components/page/PageFrame';
import PageScroll from '../components/page/PageScroll';
import ProseCard from '../components/cards/ProseCard';
import RelatedPoints from '../components/lesson/RelatedPoints';
import StarButton from '../components/study/StarButton';
import WrongWorking from '../components/lesson/WrongWorking';
import { placeOf } from '../utils/content/syllabus';
import type { PageProps } from '../utils/screen/navigation';
import { useContentItem } from '../utils/stores/contentStore';
import { useSyllabus } from '../utils/stores/studyHooks';
import { mistakeStrings } from '../utils/strings/mistakes';

export default function MistakePage({ route }: PageProps<'Mistake'>): ReactElement {
  const syllabus = useSyllabus();
  const loaded = useContentItem('mistake', route.params.id);
  if (loaded === null) return <NotFoundScreen />;
  if (!loaded || !syllabus) return <LoadingPage title={mistakeStrings.mistakes} />;
  const { item: mistake, typesetting } = loaded;
  return (
    <PageFrame
      title={syllabus.categories.get(mistake.categoryId)!.title}
      action={<StarButton itemType="mistake" itemId={mistake.id} title={mistake.title} />}
    >
      <PageScroll>
        <ItemHeading title={mistake.title} subtitle={placeOf(syllabus, syllabus.mistakes.get(mistake.id))} />
        <FavouriteNote itemType="mistake" itemId={mistake.id} />
        <ProseCard text={mistake.problem} figure={mistake.figure} typesetting={typesetting} />
        <WrongWorking mistake={mistake} typesetting={typesetting} />
        <CorrectSolution mistake={mistake} typesetting={typesetting} />
        <AfterFirstFrame>
          <RelatedPoints ids={mistake.relatedPointIds} syllabus={syllabus} />
        </AfterFirstFrame>
      </PageScroll>
      <PageFooter>
        <MasteredSwitch mistakeId={mistake.id} />
      </PageFooter>
    </PageFrame>
  );
}
