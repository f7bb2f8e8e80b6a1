import type { ReactElement } from 'react';

import SentenceView from '../../../components/typeset/SentenceView';
import TwoToneRow from '../../../components/cards/TwoToneRow';
import type { Feature } from '../../../utils/maths/families/types';

const HEADING_WIDTH = 92;

export default function FactRow({ heading, lines }: Feature): ReactElement {
  return (
    <TwoToneRow heading={heading} headingWidth={HEADING_WIDTH}>
      {lines.map((line, index) => (
        <SentenceView key={index} sentence={line} />
      ))}
    </TwoToneRow>
  );
}
