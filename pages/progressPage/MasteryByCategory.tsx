import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Card from '../../components/cards/Card';
import ReviewButton from '../../components/study/ReviewButton';
import type { Syllabus } from '../../utils/content/syllabus';
import { useStack } from '../../utils/screen/navigation';
import { useIsMastered } from '../../utils/stores/studyHooks';
import { tally } from '../../utils/study/tally';
import { space } from '../../utils/theme';
import TallyRow from './TallyRow';

interface Props {
  syllabus: Syllabus;
}

export default function MasteryByCategory({ syllabus }: Props): ReactElement {
  const stack = useStack();
  const isMastered = useIsMastered();
  return (
    <View style={styles.parts}>
      <Card>
        {[...syllabus.categories.values()].map(({ id, title, mistakes }) => (
          <TallyRow
            key={id}
            title={title}
            tally={tally(mistakes, isMastered)}
            onPress={() => stack.navigate('MistakeCategory', { id })}
          />
        ))}
      </Card>
      <ReviewButton scope="all" />
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { gap: space.m, marginTop: space.xs },
});
