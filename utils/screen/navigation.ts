import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

import type { RouteParams } from '../../Types';

export type PageProps<Name extends keyof RouteParams> = StackScreenProps<RouteParams, Name>;

export function useStack(): StackNavigationProp<RouteParams> {
  return useNavigation();
}

export const ITEM_ROUTES = { point: 'Point', formula: 'Formula', mistake: 'Mistake' } as const;
