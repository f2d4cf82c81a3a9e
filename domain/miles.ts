import * as v from 'valibot';
import type {JapanDate} from './time';

export const mileEntrySchema = v.object({
  id: v.string(),
  source: v.picklist(['steps', 'scratch', 'checkin', 'reward']),
  delta: v.number(),
  at: v.number(),
  refDate: v.string(),
});
export type MileEntry = v.InferOutput<typeof mileEntrySchema>;

const stepDaySchema = v.object({
  date: v.string(),
  steps: v.number(),
  milesAwarded: v.number(),
});
export type StepDay = v.InferOutput<typeof stepDaySchema>;

export const milesSummarySchema = v.object({
  /** The Japan day, by the server's clock, that the fields below describe. */
  today: v.string(),
  balance: v.number(),
  /** Those of the last seven days that have been reported. */
  stepDays: v.array(stepDaySchema),
  /** Null until today's card is played. */
  scratchPrize: v.nullable(v.number()),
  checkedInStoreIds: v.array(v.string()),
});
export type MilesSummary = v.InferOutput<typeof milesSummarySchema>;

/** What a call did to the miles, so that the phone need not read them again. */
export interface MilesChange {
  balance: number;
  /** Empty when the call paid nothing, as on a repeat. */
  entries: MileEntry[];
}

/** A new day starts with an unplayed card and no check-ins. */
export function summaryOn(
  date: JapanDate,
  summary: MilesSummary,
): MilesSummary {
  return date > summary.today
    ? {...summary, today: date, scratchPrize: null, checkedInStoreIds: []}
    : summary;
}
