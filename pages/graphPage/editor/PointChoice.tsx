import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import Icon from '../../../components/controls/Icon';
import Tappable from '../../../components/controls/Tappable';
import NotationView from '../../../components/typeset/NotationView';
import { plain } from '../../../utils/maths/notation/notation';
import type { GivenPoint } from '../../../utils/maths/solving/problem';
import { pointText } from '../../../utils/maths/solving/solve';
import { solvingStrings } from '../../../utils/strings/solving';
import { colours, radius, space } from '../../../utils/theme';

interface Props {
  point: GivenPoint;
  chosen: boolean;
  onChange: (chosen: boolean) => void;
}

/** Whether the function is to pass through a point. */
export default function PointChoice({ point, chosen, onChange }: Props): ReactElement {
  return (
    <Tappable
      role="switch"
      aria-checked={chosen}
      aria-label={`${solvingStrings.through} ${plain(pointText(point))}`}
      style={styles.choice}
      onPress={() => onChange(!chosen)}
    >
      <Icon name={chosen ? 'checkbox-marked' : 'checkbox-blank-outline'} size={18} colour={colours.primary} />
      <NotationView notation={point.name || pointText(point)} size={15} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: space.s,
    borderRadius: radius.pill,
    backgroundColor: colours.card,
  },
});
