import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import NoticeScreen from '../../components/app/NoticeScreen';
import type { IconName } from '../../components/controls/Icon';
import PillButton from '../../components/controls/PillButton';
import TextButton from '../../components/controls/TextButton';
import { useStack } from '../../utils/screen/navigation';
import type { Review } from '../../utils/stores/reviewStore';
import { commonStrings } from '../../utils/strings/common';
import { storageStrings } from '../../utils/strings/storage';
import { space } from '../../utils/theme';

interface Props {
  icon: IconName;
  title: string;
  hint: string;
  review: Review;
  /** Other ways on than Back. */
  children?: ReactNode;
}

export default function EndScreen({ review, children, ...words }: Props): ReactElement {
  const stack = useStack();
  return (
    <NoticeScreen {...words}>
      <View style={styles.buttons}>
        <PillButton icon="arrow-left" label={commonStrings.back} onPress={stack.goBack} />
        {children}
        {review.given.length > 0 && (
          <TextButton icon="undo" label={storageStrings.undo} onPress={review.undo} />
        )}
      </View>
    </NoticeScreen>
  );
}

const styles = StyleSheet.create({
  buttons: { minWidth: 200, maxWidth: '100%', gap: space.m },
});
