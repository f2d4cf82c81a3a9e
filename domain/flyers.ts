import * as v from 'valibot';
import type {JapanDate} from './time';

export interface Flyer {
  id: string;
  storeIds: string[];
  title: string;
  pages: string[];
  validFrom: JapanDate;
  validTo: JapanDate;
  withdrawn?: boolean;
}

/** What a reader gets. A flyer can name thousands of stores, so only their count travels. */
export const flyerItemSchema = v.object({
  id: v.string(),
  title: v.string(),
  pages: v.array(v.string()),
  validFrom: v.string(),
  validTo: v.string(),
  storeCount: v.number(),
});
export type FlyerItem = v.InferOutput<typeof flyerItemSchema>;

export function runsOn(
  flyer: Pick<Flyer, 'validFrom' | 'validTo'>,
  date: JapanDate,
): boolean {
  return flyer.validFrom <= date && date <= flyer.validTo;
}
