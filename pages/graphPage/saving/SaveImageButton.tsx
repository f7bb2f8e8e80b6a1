import type { ReactElement } from 'react';

export default function SaveImageButton(): ReactElement {
  const { save, refusal } = useSaving();
  return (
    <>
      <RoundButton floating icon="tray-arrow-down" label={graphStrings.saveImage} onPress={() => save('picture')} />
      {refusal}
    </>
  );
}
