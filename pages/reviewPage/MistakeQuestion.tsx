import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import ProseCard from '../../components/cards/ProseCard';
import CorrectSolution from '../../components/lesson/CorrectSolution';
import ItemHeading from '../../components/lesson/ItemHeading';
import RelatedPoints from '../../components/lesson/RelatedPoints';
import WrongWorking from '../../components/lesson/WrongWorking';
import PageScroll from '../../components/page/PageScroll';
import SectionHeading from '../../components/page/SectionHeading';
import FavouriteNote from '../../components/study/FavouriteNote';
import StarButton from '../../components/study/StarButton';
import { describeItem } from '../../utils/content/describeItem';
import type { Syllabus } from '../../utils/content/syllabus';
import { useContentItem } from '../../utils/stores/contentStore';
import { mistakeStrings } from '../../utils/strings/mistakes';
import HiddenAnswer from './HiddenAnswer';

interface Props {
  id: string;
  syllabus: Syllabus;
}

function MistakeQuestion({ id, syllabus }: Props): ReactElement {
  const loaded = useContentItem('mistake', id);
  const { title, place } = describeItem(syllabus, 'mistake', id);
  const heading = (
    <View style={styles.heading}>
      <View style={styles.words}>
        <ItemHeading title={title} subtitle={place} />
      </View>
      <StarButton itemType="mistake" itemId={id} title={title} />
    </View>
  );
  if (!loaded) return <PageScroll>{heading}</PageScroll>;
  const { item: mistake, typesetting } = loaded;
  return (
    <PageScroll>
      {heading}
      <ProseCard text={mistake.problem} figure={mistake.figure} typesetting={typesetting} />
      <HiddenAnswer>
        <CorrectSolution mistake={mistake} typesetting={typesetting} />
        <FavouriteNote itemType="mistake" itemId={id} />
        <SectionHeading title={mistakeStrings.trap} />
        <WrongWorking mistake={mistake} typesetting={typesetting} />
        <RelatedPoints ids={mistake.relatedPointIds} syllabus={syllabus} />
      </HiddenAnswer>
    </PageScroll>
  );
}

export default memo(MistakeQuestion);

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start' },
  words: { flex: 1 },
});
