import type { ReactElement, ReactNode } from 'react';
import { Text } from 'react-native';

import Card from '../../components/cards/Card';
import ItemHeading from '../../components/lesson/ItemHeading';
import PageScroll from '../../components/page/PageScroll';
import FavouriteNote from '../../components/study/FavouriteNote';
import { describeItem } from '../../utils/content/describeItem';
import type { Syllabus } from '../../utils/content/syllabus';
import { reviewStrings } from '../../utils/strings/review';
import { typography } from '../../utils/theme';
import HiddenAnswer from './HiddenAnswer';

interface Props {
  type: 'point' | 'formula';
  id: string;
  syllabus: Syllabus;
  /** The answer. */
  children: ReactNode;
}

/** Asks for an item by its name alone. The pupil's note is hidden too, since it may give the answer away. */
export default function NamedQuestion({ type, id, syllabus, children }: Props): ReactElement {
  const { title, place } = describeItem(syllabus, type, id);
  return (
    <PageScroll>
      <ItemHeading title={title} subtitle={place} />
      <Card>
        <Text style={typography.body}>{reviewStrings.prompts[type]}</Text>
      </Card>
      <HiddenAnswer>
        {children}
        <FavouriteNote itemType={type} itemId={id} />
      </HiddenAnswer>
    </PageScroll>
  );
}
