import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import PillButton from '../../../components/controls/PillButton';
import { familyOf } from '../../../utils/maths/families';
import { useStack } from '../../../utils/screen/navigation';
import { useCatalogue } from '../../../utils/stores/contentStore';
import { featureWords } from '../../../utils/strings/features';
import { useSessionState } from '../session/session';
import ChipRow from './ChipRow';
import FactRow from './FactRow';
import FitButton from './FitButton';

export default function FeaturesTab(): ReactElement {
  const stack = useStack();
  const { preset, params } = useSessionState((state) => state.throttled.first);
  const point = useCatalogue()?.points.find(({ id }) => id === preset.pointId);
  return (
    <View testID="graph-features" style={styles.tab}>
      {familyOf(preset)
        .features(params, featureWords)
        .map((feature) => (
          <FactRow key={feature.heading} {...feature} />
        ))}
      <ChipRow>
        <FitButton />
        {point && (
          <PillButton
            small
            tone="white"
            icon="book-open-variant"
            label={point.title}
            style={styles.link}
            onPress={() => stack.push('Point', { id: point.id })}
          />
        )}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { gap: 6 },
  link: { flexShrink: 1 },
});
