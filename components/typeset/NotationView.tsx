import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { mathsOutlines, typesetNotation } from '../../utils/typeset/liveMaths';
import { type Notation, plain } from '../../utils/maths/notation/notation';
import { colours } from '../../utils/theme';
import MathsPiece from './MathsPiece';

interface Props {
  notation: Notation;
  size?: number;
  colour?: string;
}

const LARGEST_FONT_SCALE = 1.5;

/** A short piece of computed maths, at its own width. */
function NotationView({ notation, size = 17, colour = colours.ink }: Props): ReactElement {
  const em = size * Math.min(useWindowDimensions().fontScale, LARGEST_FONT_SCALE);
  return (
    <View accessible role="img" aria-label={plain(notation)}>
      <MathsPiece typeset={typesetNotation(notation)} outlines={mathsOutlines} size={em} colour={colour} />
    </View>
  );
}

export default memo(NotationView);
