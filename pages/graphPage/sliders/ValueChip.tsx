import { type ReactElement, useState } from 'react';
import { StyleSheet, Text } from 'react-native';

import Tappable from '../../../components/controls/Tappable';
import { graphFault } from '../../../utils/maths/entries/graphLimits';
import { ZERO } from '../../../utils/maths/exact/ratio';
import { type Value, valueText } from '../../../utils/maths/exact/values';
import { valueAt, withMove } from '../../../utils/maths/graph/moves';
import { plain } from '../../../utils/maths/notation/notation';
import { reachFor } from '../../../utils/maths/touch/slider';
import { faultText } from '../../../utils/strings/entries';
import { graphStrings } from '../../../utils/strings/graph';
import { colours, radius, typography } from '../../../utils/theme';
import ValueDialog from '../editor/ValueDialog';
import { useSession, useSessionState } from '../session/session';
import type { Slider } from './slidersOf';

interface Props {
  slider: Slider;
  onTouched: () => void;
}

function ValueText({ slider: { address, param } }: Pick<Props, 'slider'>): ReactElement {
  const text = useSessionState(({ graph }) => plain(valueText(valueAt(graph, address) ?? ZERO)));
  return (
    <Text
      testID={`value-${param.key}`}
      numberOfLines={1}
      style={[styles.chip, text.length > 6 && styles.long, text.length > 9 && styles.longest]}
      maxFontSizeMultiplier={1.2}
    >
      {text}
    </Text>
  );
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
  // One width for every value, so that the track keeps its length during a drag.
  chip: {
    ...typography.body,
    width: 72,
    paddingHorizontal: 2,
    lineHeight: 32,
    textAlign: 'center',
    overflow: 'hidden',
    borderRadius: radius.chip,
    backgroundColor: colours.chip,
  },
  long: { fontSize: 13 },
  longest: { fontSize: 10 },
});
