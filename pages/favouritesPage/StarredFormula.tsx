import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import MathsBlock from '../../components/typeset/MathsBlock';
import { useContentItem } from '../../utils/stores/contentStore';
import { space } from '../../utils/theme';
import { readSvg } from '../../utils/typeset/renderedSvg';

interface Props {
  id: string;
}

const SIZE = 15;

export default function StarredFormula({ id }: Props): ReactElement | null {
  const loaded = useContentItem('formula', id);
  const em = SIZE * useWindowDimensions().fontScale;
  if (!loaded) return null;
  const { item, typesetting } = loaded;
  const width = readSvg(item.renderedSvg)?.box[0];
  // A block centres its formula. No wider than that formula, it lines up with the title.
  return (
    <View style={{ maxWidth: width && (width * em) / 1000 + 2 * space.xs }}>
      <MathsBlock formula={item} outlines={typesetting.outlines} size={SIZE} fit />
    </View>
  );
}
