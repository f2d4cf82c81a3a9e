import {CHECK_IN_RADIUS_METRES} from './checkIn';
import {metresBetween, type Position} from './distance';
import type {ListedStore} from './stores';
import {nearestFirst, type IndexedStore} from './storeSearch';

/** The nearest store in range that is not yet checked in, or else the nearest of all. */
export function checkInTarget(
  stores: IndexedStore[],
  position: Position,
  checkedInStoreIds: string[],
): ListedStore | undefined {
  const sorted = nearestFirst(stores, position);
  for (const {store} of sorted) {
    if (metresBetween(position, store) > CHECK_IN_RADIUS_METRES) {
      break;
    }
    if (!checkedInStoreIds.includes(store.id)) {
      return store;
    }
  }
  return sorted[0]?.store;
}
