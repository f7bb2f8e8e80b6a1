import type { ReactElement } from 'react';

import type { KnowledgePoint, Typesetting } from '../../Types';
import { readingStrings } from '../../utils/strings/reading';
import NumberedRows from '../cards/NumberedRows';
import ProseCard from '../cards/ProseCard';
import SectionHeading from '../page/SectionHeading';

interface Props {
  point: KnowledgePoint;
  typesetting: Typesetting;
}

/** What there is to learn of a point: its definition and key points. */
export default function PointStatement({ point, typesetting }: Props): ReactElement {
  return (
    <>
      <ProseCard text={point.definition} figure={point.figure} typesetting={typesetting} />
      <SectionHeading title={readingStrings.keyPoints} />
      <NumberedRows rows={point.keyPoints} typesetting={typesetting} />
    </>
  );
}
