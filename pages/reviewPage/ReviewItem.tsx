import { memo, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import CorrectSolution from '../../components/lesson/CorrectSolution';
import FavouriteNote from '../../components/study/FavouriteNote';
import ItemHeading from '../../components/lesson/ItemHeading';
import PageScroll from '../../components/page/PageScroll';
import PillButton from '../../components/controls/PillButton';
import ProseCard from '../../components/cards/ProseCard';
import RelatedPoints from '../../components/lesson/RelatedPoints';
import SectionHeading from '../../components/page/SectionHeading';
import WrongWorking from '../../components/lesson/WrongWorking';
import type { MistakeEntry } from '../../Types';
import type { Syllabus } from '../../utils/content/syllabus';
import { useContentItem } from '../../utils/stores/contentStore';
import { mistakeStrings } from '../../utils/strings/mistakes';
import { colours, space } from '../../utils/theme';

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
        <PillButton
          icon="eye-outline"
          label={mistakeStrings.showSolution}
          tone="white"
          style={styles.reveal}
          onPress={() => setRevealed(true)}
        />
      )}
    </PageScroll>
  );
}

export default memo(ReviewItem);

const styles = StyleSheet.create({
  reveal: { marginTop: space.s, borderWidth: 1, borderColor: colours.primary },
});
