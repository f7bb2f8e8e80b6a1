import type { ReactElement } from 'react';

import TwoToneRow from '../../../components/cards/TwoToneRow';
import SentenceView from '../../../components/typeset/SentenceView';
import type { Working } from '../../../utils/maths/solving/solve';
import { workingRows } from '../../../utils/strings/solving';
import SystemView from './SystemView';

interface Props {
  working: Working;
}

const NUMBER_WIDTH = 32;

export default function WorkingRows({ working }: Props): ReactElement {
  return (
    <>
      {workingRows(working).map(({ lines, system }, index) => (
        <TwoToneRow key={index} heading={`${index + 1}`} headingWidth={NUMBER_WIDTH}>
          {lines.map((line, at) => (
            <SentenceView key={at} sentence={line} />
          ))}
          {system && <SystemView equations={system} />}
        </TwoToneRow>
      ))}
    </>
  );
}
