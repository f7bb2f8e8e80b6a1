import type { ReactElement } from 'react';

import type { MistakeItem, Typesetting } from '../../Types';
import { mistakeStrings } from '../../utils/strings/mistakes';
import ProseCard from '../cards/ProseCard';
import SectionHeading from '../page/SectionHeading';
import VerdictCard from '../cards/VerdictCard';

interface Props {
  mistake: MistakeItem;
  typesetting: Typesetting;
}

export default function WrongWorking({ mistake, typesetting }: Props): ReactElement {
  const parts = [
    { label: mistakeStrings.wrongWork, text: mistake.wrongWork },
    { label: mistakeStrings.wrongAnswer, text: mistake.wrongAnswer },
  ];
  return (
    <>
      <VerdictCard verdict="wrong" parts={parts} typesetting={typesetting} />
      <SectionHeading title={mistakeStrings.analysis} />
      <ProseCard text={mistake.errorAnalysis} typesetting={typesetting} />
    </>
  );
}
