import { type ReactElement, useMemo } from 'react';

import { comparisonsOf } from '../../../utils/maths/answers/comparisons';
import { featureWords } from '../../../utils/strings/features';
import { toolStrings } from '../../../utils/strings/graphTools';
import { useSessionState } from '../session/session';
import ChipRow from './ChipRow';
import FactList from './FactList';
import FitButton from './FitButton';
import GivenArea from './GivenArea';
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
        <GivenArea />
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
