import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import TextButton from '../../components/controls/TextButton';
import { useStack } from '../../utils/screen/navigation';
import { useRemoved } from '../../utils/stores/studyHooks';
import { favouriteStrings } from '../../utils/strings/favourites';

interface Props {
  hasRows: boolean;
  byChapter: boolean;
  onRegroup: () => void;
}

export default function ListTools({ hasRows, byChapter, onRegroup }: Props): ReactElement {
  const stack = useStack();
  const removed = useRemoved();
  return (
    <View style={styles.tools}>
      {hasRows && (
        <TextButton
          icon={byChapter ? 'calendar-blank-outline' : 'book-open-outline'}
          label={byChapter ? favouriteStrings.byDay : favouriteStrings.byChapter}
          onPress={onRegroup}
        />
      )}
      {removed.length > 0 && (
        <TextButton
          icon="delete-restore"
          label={favouriteStrings.recentlyRemoved}
          style={styles.right}
          onPress={() => stack.navigate('RecentlyRemoved')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap' },
  right: { marginLeft: 'auto' },
});
