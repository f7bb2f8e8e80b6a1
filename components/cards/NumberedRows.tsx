import type { ReactElement } from 'react';

import type { RichText, Typesetting } from '../../Types';
import AfterFirstFrame from '../page/AfterFirstFrame';
import RichTextView from '../typeset/RichTextView';
import TwoToneRow from './TwoToneRow';

interface Props {
  rows: RichText[];
  typesetting: Typesetting;
}

const NUMBER_WIDTH = 40;
/** Rows that start after this many characters are, as a rule, below a phone's screen when their page opens. */
const FIRST_SCREEN_LENGTH = 320;

export default function NumberedRows({ rows, typesetting }: Props): ReactElement {
  const drawn = rows.map((text, index) => (
    <TwoToneRow key={index} heading={String(index + 1)} headingWidth={NUMBER_WIDTH}>
      <RichTextView text={text} typesetting={typesetting} beside={NUMBER_WIDTH} />
    </TwoToneRow>
  ));
  const inView = rows.filter((_, index) => rows.slice(0, index).join('').length < FIRST_SCREEN_LENGTH).length;
  return (
    <>
      {drawn.slice(0, inView)}
      <AfterFirstFrame>{drawn.slice(inView)}</AfterFirstFrame>
    </>
  );
}
