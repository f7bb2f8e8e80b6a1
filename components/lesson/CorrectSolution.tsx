import type { ReactElement } from 'react';

import type { MistakeItem, Typesetting } from '../../Types';
import { solutionRows } from '../../utils/content/solutionRows';
import { mistakeStrings } from '../../utils/strings/mistakes';
import Card from '../cards/Card';
import FigureView from '../typeset/FigureView';
import NumberedRows from '../cards/NumberedRows';
import SectionHeading from '../page/SectionHeading';
import VerdictCard from '../cards/VerdictCard';

interface Props {
  mistake: MistakeItem;
  typesetting: Typesetting;
}

export default function CorrectSolution({ mistake, typesetting }: Props): ReactElement {
  const { solutionFigure, correctSolution, answer } = mistake;
  return (
    <>
      <SectionHeading title={mistakeStrings.solution} />
      {solutionFigure && (
        <Card>
          <FigureView figure={solutionFigure} outlines={typesetting.outlines} />
        </Card>
      )}
      <NumberedRows rows={solutionRows(correctSolution.split('\n'))} typesetting={typesetting} />
      <VerdictCard
        verdict="right"
        parts={[{ label: mistakeStrings.answer, text: answer }]}
        typesetting={typesetting}
      />
    </>
  );
}
