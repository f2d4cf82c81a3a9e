import * as v from 'valibot';
import {COUPON_KINDS} from '../coupons';
import {dateSchema, requiredText} from '../fields';
import {PREFECTURES} from '../prefectures';
import {GENDERS} from '../profile';
import {plainWidth} from '../text';
import {
  imageUrlSchema,
  instantSchema,
  optionalText,
  storeIdsSchema,
  wholeNumber,
} from './fields';
import {saveEntries} from './revisions';

/** A phone saves its first ten news items under one storage key. */
export const MAX_BODY_LENGTH = 20_000;
/** A longer code's bars are too fine to scan from a small phone. */
export const MAX_BARCODE_LENGTH = 20;
export const MAX_FLYER_PAGES = 24;
export const MAX_MILES_COST = 100_000;
export const MAX_AGE = 120;

const CODE128_TEXT = /^[ -~]+$/;

const titleSchema = requiredText(100);
const ageSchema = v.nullish(wholeNumber(0, MAX_AGE, 'age'), null);

export const newsSchema = v.pipe(
  v.object(
    {
      ...saveEntries,
      title: titleSchema,
      bodyHtml: v.pipe(
        requiredText(Infinity),
        v.maxLength(MAX_BODY_LENGTH, 'bodyLength'),
      ),
      imageUrl: v.nullish(imageUrlSchema, null),
      publishedAt: instantSchema,
      targetPrefectures: v.nullish(
        v.pipe(
          v.array(v.picklist(PREFECTURES, 'prefecture')),
          v.maxLength(PREFECTURES.length, 'tooMany'),
        ),
        null,
      ),
      targetGender: v.nullish(v.picklist(GENDERS), null),
      targetAgeMin: ageSchema,
      targetAgeMax: ageSchema,
      withdrawn: v.nullish(v.boolean(), false),
    },
    'required',
  ),
  v.forward(
    v.partialCheck(
      [['targetAgeMin'], ['targetAgeMax']],
      news => (news.targetAgeMin ?? 0) <= (news.targetAgeMax ?? Infinity),
      'ageOrder',
    ),
    ['targetAgeMax'],
  ),
);

export const couponSchema = v.pipe(
  v.object(
    {
      ...saveEntries,
      title: titleSchema,
      imageUrl: imageUrlSchema,
      discountText: requiredText(40),
      terms: optionalText(2000),
      barcode: v.pipe(
        requiredText(200),
        v.transform(plainWidth),
        v.regex(CODE128_TEXT, 'barcode'),
        v.maxLength(MAX_BARCODE_LENGTH, 'barcodeLength'),
      ),
      startsAt: instantSchema,
      endsAt: instantSchema,
      limitedFor: v.picklist(COUPON_KINDS, 'required'),
      storeIds: v.nullish(storeIdsSchema, null),
      milesCost: v.nullish(wholeNumber(1, MAX_MILES_COST, 'milesCost'), null),
      withdrawn: v.nullish(v.boolean(), false),
    },
    'required',
  ),
  v.forward(
    v.partialCheck(
      [['startsAt'], ['endsAt']],
      coupon => coupon.startsAt < coupon.endsAt,
      'periodOrder',
    ),
    ['endsAt'],
  ),
  v.forward(
    v.partialCheck(
      [['limitedFor'], ['storeIds']],
      coupon =>
        coupon.limitedFor !== 'myStore' || Boolean(coupon.storeIds?.length),
      'noStores',
    ),
    ['storeIds'],
  ),
  v.transform(coupon => ({
    ...coupon,
    storeIds: coupon.limitedFor === 'myStore' ? coupon.storeIds : null,
  })),
);

export const flyerSchema = v.pipe(
  v.object(
    {
      ...saveEntries,
      title: titleSchema,
      pages: v.pipe(
        v.array(v.string(), 'required'),
        v.filterItems(line => line.trim() !== ''),
        v.nonEmpty('required'),
        v.maxLength(MAX_FLYER_PAGES, 'tooManyPages'),
        v.array(imageUrlSchema),
      ),
      storeIds: v.pipe(storeIdsSchema, v.nonEmpty('noStores')),
      validFrom: dateSchema,
      validTo: dateSchema,
      withdrawn: v.nullish(v.boolean(), false),
    },
    'required',
  ),
  v.forward(
    v.partialCheck(
      [['validFrom'], ['validTo']],
      flyer => flyer.validFrom <= flyer.validTo,
      'periodOrder',
    ),
    ['validTo'],
  ),
);
