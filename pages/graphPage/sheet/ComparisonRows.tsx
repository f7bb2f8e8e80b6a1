import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { compare, type Comparison } from '../../../utils/maths/answers/compare';
import type { Feature } from '../../../utils/maths/families/types';
import { maths } from '../../../utils/maths/notation/notation';
import { pointText } from '../../../utils/maths/exact/points';
import { featureWords } from '../../../utils/strings/features';
import { graphStrings } from '../../../utils/strings/graph';
import { useSessionState } from '../session/session';
import FactRow from './FactRow';

function factsOf(comparison: Comparison | null): Feature[] {
  const heading = graphStrings.intersections;
  if (!comparison) return [{ heading, lines: [graphStrings.onlyDrawn] }];
  const { relation, intersections, firstAbove } = comparison;
  const points = intersections.map((point) => maths(pointText(point))).join(featureWords.comma);
  const named = relation === 'crossing' ? '' : graphStrings.relations[relation];
  const where =
    firstAbove === 'everywhere'
      ? graphStrings.everyX
      : firstAbove.map(maths).join(` ${graphStrings.or} `) || graphStrings.noX;
  return [
    { heading, lines: [points, named].filter(Boolean) },
    { heading: 'y₁ > y₂', lines: [where] },
  ];
}

export default function ComparisonRows(): ReactElement | null {
  const { first, second } = useSessionState((state) => state.throttled);
  if (!second) return null;
  return (
    <View testID="graph-comparison" style={styles.rows}>
      {factsOf(compare(first, second)).map((fact) => (
        <FactRow key={fact.heading} {...fact} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 6 },
});
