import { type ReactElement, useState } from 'react';

import Card from '../../components/cards/Card';
import NumberedRows from '../../components/cards/NumberedRows';
import ProseCard from '../../components/cards/ProseCard';
import ShowSolutionButton from '../../components/lesson/ShowSolutionButton';
import SectionHeading from '../../components/page/SectionHeading';
import FigureView from '../../components/typeset/FigureView';
import type { Figure, RichText, Typesetting } from '../../Types';
import { exampleParts } from '../../utils/content/exampleParts';
import { solutionRows } from '../../utils/content/solutionRows';

interface Props {
  title: string;
  example: RichText;
  figure?: Figure;
  typesetting: Typesetting;
}

/** The solution waits behind a tap, so that the pupil can try first. */
export default function WorkedExample({ title, example, figure, typesetting }: Props): ReactElement {
  const [isSolved, setSolved] = useState(false);
  const { problem, steps } = exampleParts(example);
  // A figure that only the solution speaks of would give it away.
  const figureWaits = example.includes('如图') && !problem.includes('如图');
  return (
    <>
      <SectionHeading title={title} />
      <ProseCard text={problem} figure={figureWaits ? undefined : figure} typesetting={typesetting} />
      {isSolved && figureWaits && figure && (
        <Card>
          <FigureView figure={figure} outlines={typesetting.outlines} />
        </Card>
      )}
      {isSolved ? (
        <NumberedRows rows={solutionRows(steps)} typesetting={typesetting} />
      ) : (
        <ShowSolutionButton onPress={() => setSolved(true)} />
      )}
    </>
  );
}
