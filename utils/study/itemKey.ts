import type { FavouriteType } from '../../Types';

/** Ids are unique only within a type. */
export function itemKey({ itemType, itemId }: { itemType: FavouriteType; itemId: string }): string {
  return `${itemType}:${itemId}`;
}
