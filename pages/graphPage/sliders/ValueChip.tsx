import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import Tappable from '../../../components/controls/Tappable';
import { graphFault } from '../../../utils/maths/entries/graphLimits';
import { ZERO } from '../../../utils/maths/exact/ratio';
import { type Value, valueText } from '../../../utils/maths/exact/values';
import { valueAt, withMove } from '../../../utils/maths/graph/moves';
import { plain } from '../../../utils/maths/notation/notation';
import { reachFor } from '../../../utils/maths/touch/slider';
import { faultText } from '../../../utils/strings/entries';
import { graphStrings } from '../../../utils/strings/graph';
import ValueDialog from '../editor/ValueDialog';
import { useSession } from '../session/session';
import type { Slider } from './slidersOf';
import ValueText from './ValueText';

interface Props {
  slider: Slider;
  onTouched: () => void;
}

export default function ValueChip({ slider, onTouched }: Props): ReactElement {
  const { plot, store, play, edit, showHint } = useSession();
  const { address, param } = slider;
  const [typing, setTyping] = useState(false);

  function startTyping(): void {
    play(null);
    onTouched();
    setTyping(true);
  }

  function apply(typed: Value): void {
    const reach = reachFor(param, typed);
    const value: Value = { ...typed, ...(reach && { reach }), ...('letter' in address && { given: true }) };
    const fault = graphFault(withMove(store.getState().settled, { address, value }), plot.presets);
    if (fault) showHint(faultText(fault));
    else edit((graph) => withMove(graph, { address, value }));
  }

  return (
    <>
      <Tappable aria-label={graphStrings.typeValue(param.label)} style={styles.target} onPress={startTyping}>
        <ValueText slider={slider} />
      </Tappable>
      {typing && (
        <ValueDialog
          param={param}
          current={plain(valueText(valueAt(store.getState().settled, address) ?? ZERO))}
          onValue={apply}
          onClose={() => setTyping(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
});
