import type { ReactElement } from 'react';

import CorrectSolution from '../components/CorrectSolution';
import FavouriteNote from '../components/FavouriteNote';
import ItemHeading from '../components/ItemHeading';
import LoadingPage from '../components/LoadingPage';
import MasteredSwitch from '../components/MasteredSwitch';
import NotFoundScreen from '../components/NotFoundScreen';
import PageFooter from '../components/PageFooter';
import PageFrame from '../components/PageFrame';
import PageScroll from '../components/PageScroll';
import ProseCard from '../components/ProseCard';
import RelatedPoints from '../components/RelatedPoints';
import StarButton from '../components/StarButton';
import WrongWorking from '../components/WrongWorking';
import type { PageProps } from '../utils/navigation';
import { useContentItem } from '../utils/stores/contentStore';
import { useContents } from '../utils/stores/studyHooks';
import { mistakeStrings } from '../utils/strings/mistakes';

export default function MistakePage({ route }: PageProps<'Mistake'>): ReactElement {
  const contents = useContents();
  const loaded = useContentItem('mistake', route.params.id);
  if (loaded === null) return <NotFoundScreen />;
  if (!loaded || !contents) return <LoadingPage title={mistakeStrings.mistakes} />;
  const { item: mistake, typesetting } = loaded;
  return (
    <PageFrame
      title={contents.categories.get(mistake.categoryId)!.title}
      action={<StarButton itemType="mistake" itemId={mistake.id} title={mistake.title} />}
    >
      <PageScroll>
        <ItemHeading title={mistake.title} />
        <FavouriteNote itemType="mistake" itemId={mistake.id} />
        <ProseCard text={mistake.problem} figure={mistake.figure} typesetting={typesetting} />
        <WrongWorking mistake={mistake} typesetting={typesetting} />
        <CorrectSolution mistake={mistake} typesetting={typesetting} />
        <RelatedPoints ids={mistake.relatedPointIds} contents={contents} />
      </PageScroll>
      <PageFooter>
        <MasteredSwitch mistakeId={mistake.id} />
      </PageFooter>
    </PageFrame>
  );
}
