import * as v from 'valibot';

export const MAX_BALANCE_YEN = 50_000;

/** The point service owns the card; this is our synced copy. */
export const cardSchema = v.object({
  cardNumber: v.pipe(v.string(), v.regex(/^\d{16}$/)),
  status: v.picklist(['active', 'suspended', 'replaced']),
  balanceYen: v.number(),
  pointBalance: v.number(),
  pointsExpiring: v.number(),
  pointsExpireOn: v.nullable(v.string()),
  syncedAt: v.number(),
});
export type Card = v.InferOutput<typeof cardSchema>;

export const pointEntrySchema = v.object({
  id: v.string(),
  storeId: v.nullable(v.string()),
  // Copied when the entry is synced, so that a closed store keeps its name.
  storeName: v.nullable(v.string()),
  delta: v.number(),
  reason: v.picklist(['purchase', 'use', 'expire', 'adjust']),
  at: v.number(),
});
export type PointEntry = v.InferOutput<typeof pointEntrySchema>;
