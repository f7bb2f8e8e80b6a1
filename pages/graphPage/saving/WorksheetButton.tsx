import type { ReactElement } from 'react';

import PillButton from '../../../components/controls/PillButton';
import { graphStrings } from '../../../utils/strings/graph';
import { useSaving } from './useSaving';

export default function WorksheetButton(): ReactElement {
  const { save, refusal } = useSaving();
  return (
    <>
      <PillButton
        small
        tone="white"
        icon="printer-outline"
        label={graphStrings.forWorksheet}
        onPress={() => save('worksheet')}
      />
      {refusal}
    </>
  );
}
