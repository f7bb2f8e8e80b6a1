import type { ReactElement } from 'react';

import { type Syllabus, placeOf } from '../../utils/content/syllabus';
import { useStack } from '../../utils/screen/navigation';
import { readingStrings } from '../../utils/strings/reading';
import LinkCard from '../cards/LinkCard';
import SectionHeading from '../page/SectionHeading';
import TypeIcon from './TypeIcon';

interface Props {
  ids: string[];
  syllabus: Syllabus;
}

export default function RelatedPoints({ ids, syllabus }: Props): ReactElement | null {
  const stack = useStack();
  const points = ids.flatMap((id) => syllabus.points.get(id) ?? []);
  if (points.length === 0) return null;
  return (
    <>
      <SectionHeading title={readingStrings.relatedPoints} />
      {points.map((point) => (
        <LinkCard
          key={point.id}
          title={point.title}
          caption={placeOf(syllabus, point)}
          leading={<TypeIcon type="point" />}
          onPress={() => stack.navigate('Point', { id: point.id })}
        />
      ))}
    </>
  );
}
