import { type ReactElement, useMemo } from 'react';

import { comparisonsOf } from '../../../utils/maths/answers/comparisons';
import { featureWords } from '../../../utils/strings/features';
import { toolStrings } from '../../../utils/strings/graphTools';
import { useSessionState } from '../session/session';
import ChipRow from './ChipRow';
import FactList from './FactList';
import FitButton from './FitButton';
import GivenNumber from './GivenNumber';
import { areaQuestion, gapQuestion } from './numberQuestions';
import SheetNote from './SheetNote';
import FamilyPicker from './tools/FamilyPicker';
import ToolList from './tools/ToolList';
import { useTool } from './tools/openTool';

export default function CompareTab(): ReactElement | null {
  const graph = useSessionState((state) => state.graph);
  const features = useMemo(() => comparisonsOf(graph, featureWords), [graph]);
  const tool = useTool();
  if (features.length > 0) {
    return (
      <>
        <FactList testID="graph-comparison" features={features} />
        <GivenNumber questionOf={areaQuestion} />
        <GivenNumber questionOf={gapQuestion} />
        <ChipRow>
          <FitButton />
        </ChipRow>
      </>
    );
  }
  // With nothing to compare, the tab offers the ways to get something, unless one of them is open above it.
  return tool ? null : (
    <>
      <ToolList />
      <SheetNote>{toolStrings.addSecond}</SheetNote>
      <FamilyPicker />
    </>
  );
}
