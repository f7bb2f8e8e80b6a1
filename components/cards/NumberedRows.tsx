import type { ReactElement } from 'react';

import type { RichText, Typesetting } from '../../Types';
import RichTextView from '../typeset/RichTextView';
import TwoToneRow from './TwoToneRow';

interface Props {
  rows: RichText[];
  typesetting: Typesetting;
}

const NUMBER_WIDTH = 40;

export default function NumberedRows({ rows, typesetting }: Props): ReactElement {
  return (
    <>
      {rows.map((text, index) => (
        <TwoToneRow key={index} heading={String(index + 1)} headingWidth={NUMBER_WIDTH}>
          <RichTextView text={text} typesetting={typesetting} beside={NUMBER_WIDTH} />
        </TwoToneRow>
      ))}
    </>
  );
}
