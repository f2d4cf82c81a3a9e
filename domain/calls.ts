import * as v from 'valibot';
import type {Card} from './card';
import type {MemberCoupon} from './coupons';
import {
  cardNumberSchema,
  dateSchema,
  emailSchema,
  idSchema,
  postcodeSchema,
  requiredText,
  signInCodeSchema,
} from './fields';
import type {FlyerItem} from './flyers';
import type {MilesChange, MilesSummary, StepDay} from './miles';
import type {NewsItem} from './news';
import type {Prefecture} from './prefectures';
import type {Instant, JapanDate} from './time';

export const REGION = 'asia-northeast1';

const MAX_REPORTED_DAYS = 31;
const PRINTABLE_ASCII = /^[!-~]+$/;

const noInput = v.object({});
const pageInput = v.object({cursor: v.nullish(requiredText(200))});
const couponInput = v.object({couponId: idSchema});

/** The calls that shoppers make. A call with no input at all counts as `{}`. */
export const callInputs = {
  requestCode: v.object({email: emailSchema}),
  verifyCode: v.object({email: emailSchema, code: signInCodeSchema}),
  // The profile is checked by `profileSchema`, which needs today's date.
  registerMember: v.object({
    profile: v.unknown(),
    cardNumber: v.nullish(cardNumberSchema),
  }),
  lookUpPostcode: v.object({postcode: postcodeSchema}),
  refreshCard: noInput,
  deleteAccount: noInput,
  releasePushToken: v.object({
    token: v.pipe(requiredText(512), v.regex(PRINTABLE_ASCII)),
  }),

  listNews: pageInput,
  getNews: v.object({newsId: idSchema}),
  listFlyers: pageInput,

  listCoupons: pageInput,
  unlockCoupon: v.object({couponId: idSchema, unlockKey: requiredText(200)}),
  acquireCoupon: couponInput,
  redeemCoupon: couponInput,

  getMiles: noInput,
  awardStepMiles: v.object({
    days: v.pipe(
      v.array(
        v.object({
          date: dateSchema,
          steps: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
        }),
      ),
      v.maxLength(MAX_REPORTED_DAYS),
    ),
  }),
  playScratch: noInput,
  checkIn: v.object({
    storeId: idSchema,
    lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
    lng: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
    accuracy: v.pipe(v.number(), v.minValue(0)),
  }),
};

export type CallName = keyof typeof callInputs;
export type CallInput<Name extends CallName> = v.InferInput<
  (typeof callInputs)[Name]
>;

export interface Page<Item> {
  items: Item[];
  /** Pass it back for the next page. Null on the last one. */
  cursor: string | null;
}

/** Lets a phone with a wrong clock follow the server's. */
export interface ServerTime {
  now: Instant;
}

export interface CallReplies {
  requestCode: {sent: true};
  verifyCode: {token: string};
  registerMember: {card: Card};
  lookUpPostcode: {
    address: {prefecture: Prefecture; city: string} | null;
  };
  refreshCard: {card: Card};
  deleteAccount: {deleted: true};
  releasePushToken: {released: true};

  listNews: Page<NewsItem>;
  getNews: NewsItem;
  listFlyers: Page<FlyerItem> & ServerTime;

  /** Always one page, because the filter tabs and the card screen count them all. */
  listCoupons: Page<MemberCoupon> & ServerTime;
  unlockCoupon: {coupon: MemberCoupon};
  /** `miles` is null unless the coupon is a reward. */
  acquireCoupon: {coupon: MemberCoupon; miles: MilesChange | null};
  redeemCoupon: {coupon: MemberCoupon};

  getMiles: MilesSummary & ServerTime;
  awardStepMiles: {stepDays: StepDay[]; miles: MilesChange};
  playScratch: {date: JapanDate; prize: number; miles: MilesChange};
  checkIn: {date: JapanDate; miles: MilesChange};
}
