import type { ReactElement } from 'react';

import RoundButton from '../../../components/controls/RoundButton';
import { graphStrings } from '../../../utils/strings/graph';
import { useSaving } from './useSaving';

export default function SaveImageButton(): ReactElement {
  const { save, refusal } = useSaving();
  return (
    <>
      <RoundButton
        floating
        icon="tray-arrow-down"
        label={graphStrings.saveImage}
        onPress={() => save('picture')}
      />
      {refusal}
    </>
  );
}
