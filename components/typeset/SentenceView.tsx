import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { typesetSentence } from '../../utils/typeset/liveMaths';
import { plainSentence, type Sentence } from '../../utils/maths/notation/notation';
import RichTextView from './RichTextView';

interface Props {
  sentence: Sentence;
  size?: number;
  colour?: string;
}

/** Words and computed maths, spoken as one sentence. */
function SentenceView({ sentence, size = 15, colour }: Props): ReactElement {
  return (
    <View accessible role="img" aria-label={plainSentence(sentence)} style={styles.sentence}>
      <View aria-hidden>
        <RichTextView {...typesetSentence(sentence)} size={size} colour={colour} />
      </View>
    </View>
  );
}

export default memo(SentenceView);

const styles = StyleSheet.create({
  sentence: { width: '100%', flexShrink: 1 },
});
