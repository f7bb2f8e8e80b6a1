import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { colours } from '../../utils/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  colour?: string;
}

/** Otherwise the first icon asks for it, and Home is drawn once without icons. */
export const loadIconFont = MaterialCommunityIcons.loadFont;

export default function Icon({ name, size = 24, colour = colours.ink }: Props): ReactElement {
  return <MaterialCommunityIcons name={name} size={size} color={colour} aria-hidden />;
}
