import * as v from 'valibot';
import {idSchema} from './fields';

/** The custom keys of a push, which say what it opens. */
export const pushTargetSchema = v.object({
  kind: v.picklist(['coupon', 'news']),
  itemId: idSchema,
  /** Only a pushOnly coupon's push has one. It proves that the push was received. */
  unlockKey: v.optional(v.string()),
});
export type PushTarget = v.InferOutput<typeof pushTargetSchema>;

export interface PushPrefs {
  prefsCoupon: boolean;
  prefsNews: boolean;
}

export interface PushAddress {
  token: string;
  platform: 'ios' | 'android';
}

export interface PushDevice extends PushAddress, PushPrefs {
  userId: string;
}

export function wantsPush(prefs: PushPrefs, kind: PushTarget['kind']): boolean {
  return kind === 'coupon' ? prefs.prefsCoupon : prefs.prefsNews;
}
