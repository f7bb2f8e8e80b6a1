import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import MathsBlock from '../../components/typeset/MathsBlock';
import { useContentItem } from '../../utils/stores/contentStore';
import { space } from '../../utils/theme';

interface Props {
  id: string;
}

const SIZE = 15;

export default function StarredFormula({ id }: Props): ReactElement | null {
  const loaded = useContentItem('formula', id);
  const em = SIZE * useWindowDimensions().fontScale;
  if (!loaded) return null;
  const { item, typesetting } = loaded;
  // A block centres its formula. No wider than that formula, it lines up with the title.
  return (
    <View style={{ maxWidth: (item.typeset.box[0] * em) / 1000 + 2 * space.xs }}>
      <MathsBlock typeset={item.typeset} latex={item.latex} outlines={typesetting.outlines} size={SIZE} fit />
    </View>
  );
}
