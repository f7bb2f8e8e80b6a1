import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Figure, RichText, Typesetting } from '../../Types';
import { space } from '../../utils/theme';
import Card from './Card';
import FigureView from '../typeset/FigureView';
import RichTextView from '../typeset/RichTextView';

interface Props {
  text: RichText;
  figure?: Figure;
  typesetting: Typesetting;
  testID?: string;
}

export default function ProseCard({ text, figure, typesetting, testID }: Props): ReactElement {
  return (
    <Card testID={testID} style={styles.card}>
      <RichTextView text={text} typesetting={typesetting} />
      {figure && <FigureView figure={figure} outlines={typesetting.outlines} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.s },
});
