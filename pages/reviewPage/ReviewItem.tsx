import { memo, type ReactElement, useState } from 'react';

import CorrectSolution from '../../components/lesson/CorrectSolution';
import FavouriteNote from '../../components/study/FavouriteNote';
import ItemHeading from '../../components/lesson/ItemHeading';
import PageScroll from '../../components/page/PageScroll';
import ProseCard from '../../components/cards/ProseCard';
import RelatedPoints from '../../components/lesson/RelatedPoints';
import SectionHeading from '../../components/page/SectionHeading';
import ShowSolutionButton from '../../components/lesson/ShowSolutionButton';
import WrongWorking from '../../components/lesson/WrongWorking';
import type { MistakeEntry } from '../../Types';
import type { Syllabus } from '../../utils/content/syllabus';
import { useContentItem } from '../../utils/stores/contentStore';
import { mistakeStrings } from '../../utils/strings/mistakes';

interface Props {
  entry: MistakeEntry;
  syllabus: Syllabus;
}

function ReviewItem({ entry, syllabus }: Props): ReactElement {
  const loaded = useContentItem('mistake', entry.id);
  const [revealed, setRevealed] = useState(false);
  const heading = (
    <ItemHeading title={entry.title} subtitle={syllabus.categories.get(entry.categoryId)!.title} />
  );
  if (!loaded) return <PageScroll>{heading}</PageScroll>;
  const { item: mistake, typesetting } = loaded;
  return (
    <PageScroll>
      {heading}
      <ProseCard text={mistake.problem} figure={mistake.figure} typesetting={typesetting} />
      {revealed ? (
        <>
          <CorrectSolution mistake={mistake} typesetting={typesetting} />
          <FavouriteNote itemType="mistake" itemId={mistake.id} />
          <SectionHeading title={mistakeStrings.trap} />
          <WrongWorking mistake={mistake} typesetting={typesetting} />
          <RelatedPoints ids={mistake.relatedPointIds} syllabus={syllabus} />
        </>
      ) : (
        <ShowSolutionButton onPress={() => setRevealed(true)} />
      )}
    </PageScroll>
  );
}

export default memo(ReviewItem);
