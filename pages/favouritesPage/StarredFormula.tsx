import type { ReactElement } from 'react';

import MathsBlock from '../../components/MathsBlock';
import { useContentItem } from '../../utils/stores/contentStore';

interface Props {
  id: string;
}

export default function StarredFormula({ id }: Props): ReactElement | null {
  const loaded = useContentItem('formula', id);
  if (!loaded) return null;
  const { item, typesetting } = loaded;
  return (
    <MathsBlock typeset={item.typeset} latex={item.latex} outlines={typesetting.outlines} size={15} fit />
  );
}
