import type { ReactElement } from 'react';

import PillButton from '../../../components/controls/PillButton';
import { graphStrings } from '../../../utils/strings/graph';
import { useSession } from '../session/session';

interface Props {
  label?: string;
  tone?: 'white' | 'pale';
}

export default function FitButton({ label = graphStrings.fit, tone = 'white' }: Props): ReactElement {
  const { frameKeyPoints } = useSession();
  return (
    <PillButton
      small
      tone={tone}
      icon="fit-to-screen-outline"
      label={label}
      onPress={() => frameKeyPoints()}
    />
  );
}
