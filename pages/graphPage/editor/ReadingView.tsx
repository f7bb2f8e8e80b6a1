import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import NotationView from '../../../components/typeset/NotationView';
import type { Notation } from '../../../utils/maths/notation/notation';
import { colours } from '../../../utils/theme';

interface Props {
  notation: Notation;
}

/** How the text is read, on one line that keeps its newest part in view. */
export default function ReadingView({ notation }: Props): ReactElement {
  const line = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={line}
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.line}
      onContentSizeChange={() => line.current?.scrollToEnd({ animated: false })}
    >
      <NotationView notation={notation} size={15} colour={colours.muted} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'center', paddingHorizontal: 1 },
});
