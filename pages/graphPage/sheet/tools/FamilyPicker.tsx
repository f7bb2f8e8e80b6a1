import type { ReactElement } from 'react';

import { contentSummary } from '../../../../utils/content/bundledContent';
import { withFamily } from '../../../../utils/maths/graph/adding';
import { MOST_FUNCTIONS } from '../../../../utils/maths/graph/graph';
import { graphStrings } from '../../../../utils/strings/graph';
import { useSession } from '../../session/session';
import ChipRow from '../ChipRow';
import { openTool } from './openTool';
import ToolButton from './ToolButton';

export default function FamilyPicker(): ReactElement {
  const { edit } = useSession();
  return (
    <ChipRow>
      {contentSummary.presets.map((preset) => (
        <ToolButton
          key={preset.id}
          half
          label={graphStrings.families[preset.family]}
          onPress={() => {
            edit((graph) => (graph.functions.length < MOST_FUNCTIONS ? withFamily(graph, preset) : graph));
            openTool(null);
          }}
        />
      ))}
    </ChipRow>
  );
}
