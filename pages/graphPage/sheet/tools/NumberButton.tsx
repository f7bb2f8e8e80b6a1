import { type ReactElement, useState } from 'react';

import type { IconName } from '../../../../components/controls/Icon';
import { LARGEST_VALUE, type Value } from '../../../../utils/maths/exact/values';
import ValueDialog from '../../editor/ValueDialog';
import ToolButton from './ToolButton';

interface Props {
  label: string;
  icon?: IconName;
  /** What the dialog calls the number. */
  asksFor: string;
  takesPi: boolean;
  onValue: (value: Value) => void;
}

const ANY_NUMBER = { key: 'number', min: -LARGEST_VALUE, max: LARGEST_VALUE, step: 1, default: 0 };

/** A button that asks for a number. */
export default function NumberButton({ label, icon, asksFor, takesPi, onValue }: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ToolButton label={label} icon={icon} onPress={() => setAsking(true)} />
      {asking && (
        <ValueDialog
          param={{ ...ANY_NUMBER, label: asksFor, takesPi }}
          current=""
          onValue={onValue}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
