import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { Outlines, Typeset } from '../../Types';
import { typesetLayers } from '../../utils/typeset/typesetLayers';

interface Props {
  typeset: Typeset;
  outlines: Outlines;
  colour: string;
}

/** The paths of a piece of maths, for an SVG that is measured in thousandths of an em. */
export default function TypesetPaths({ typeset, outlines, colour }: Props): ReactElement {
  return (
    <>
      {typesetLayers(typeset, outlines).map(({ scale, path }, index) => (
        <Path key={index} d={path} fill={colour} transform={scale === 1 ? undefined : `scale(${scale})`} />
      ))}
    </>
  );
}
