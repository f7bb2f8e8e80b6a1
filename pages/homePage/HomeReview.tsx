import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import ReviewButton from '../../components/study/ReviewButton';
import TaughtLine from '../../components/study/TaughtLine';
import { useStack } from '../../utils/screen/navigation';
import { useReachedChapter } from '../../utils/stores/studyHooks';
import { space } from '../../utils/theme';

export default function HomeReview(): ReactElement {
  const stack = useStack();
  const reached = useReachedChapter();
  return (
    <View>
      <ReviewButton scope="all" />
      {reached && (
        <TaughtLine
          reached={reached}
          style={styles.taught}
          onWiden={() => stack.navigate('Review', { scope: 'all' })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  taught: { paddingHorizontal: space.m },
});
