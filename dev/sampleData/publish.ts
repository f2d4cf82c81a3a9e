import type {Firestore} from 'firebase-admin/firestore';
import type {Coupon} from '../../domain/coupons';
import type {Flyer} from '../../domain/flyers';
import type {News} from '../../domain/news';
import type {Push} from '../../domain/staff/pushes';
import {
  addDays,
  HOUR,
  japanDate,
  startOfDay,
  type Instant,
  type JapanDate,
} from '../../domain/time';
import {toDocument} from '../../functions/src/core/records';
import {rebuildStoreDirectory} from '../../functions/src/staff/storeDirectory';
import {COUPONS, USUAL_TERMS} from './coupons';
import {FLYERS} from './flyers';
import {TEST_LOGINS} from './logins';
import {NEWS} from './news';
import {TEST_PUSHES} from './pushes';
import {STORES} from './stores';

function coupons(images: string, today: JapanDate): Coupon[] {
  return COUPONS.map((sample, index) => ({
    id: sample.id,
    title: sample.title,
    imageUrl: `${images}/coupons/${sample.id}.svg`,
    discountText: sample.discountText,
    terms: sample.terms ?? USUAL_TERMS,
    barcode: String(981_270_001_000 + index),
    startsAt: startOfDay(addDays(today, sample.days[0])),
    endsAt: startOfDay(addDays(today, sample.days[1] + 1)) - 1,
    limitedFor: sample.limitedFor ?? 'all',
    storeIds: sample.storeIds,
    milesCost: sample.milesCost,
  }));
}

function news(images: string, now: Instant): News[] {
  return NEWS.map(({hoursAgo, banner, restHtml = '', ...sample}) => ({
    ...sample,
    bodyHtml: `<p>${sample.summary}</p>${restHtml}`,
    imageUrl: banner && `${images}/news/${sample.id}.svg`,
    publishedAt: now - hoursAgo * HOUR,
  }));
}

function flyers(images: string, today: JapanDate): Flyer[] {
  return FLYERS.map(({days, pages, ...sample}) => ({
    ...sample,
    pages: pages.map(
      (_, index) => `${images}/flyers/${sample.id}-${index + 1}.svg`,
    ),
    validFrom: addDays(today, days[0]),
    validTo: addDays(today, days[1]),
  }));
}

function pushes(now: Instant): Push[] {
  return TEST_PUSHES.map(({target, ...text}) => ({
    ...text,
    ...target,
    id: target.itemId,
    unlockKey: target.unlockKey ?? null,
    status: 'done',
    stopReason: null,
    deviceCount: 1,
    counts: {sent: 1, skipped: 0, dead: 0, failed: 0},
    cursor: null,
    createdBy: TEST_LOGINS.staff,
    createdAt: now,
    updatedAt: now,
    finishedAt: now,
  }));
}

/** Saves the stores and each kind of content, with their pictures under the address `images`. */
export async function publishSamples(
  db: Firestore,
  images: string,
): Promise<void> {
  const now = Date.now();
  const collections = {
    stores: STORES,
    news: news(images, now),
    coupons: coupons(images, japanDate(now)),
    flyers: flyers(images, japanDate(now)),
    pushes: pushes(now),
  };

  const batch = db.batch();
  for (const [collection, records] of Object.entries(collections)) {
    for (const {id, ...record} of records) {
      batch.set(
        db.doc(`${collection}/${id}`),
        toDocument({...record, updatedBy: TEST_LOGINS.staff, updatedAt: now}),
      );
    }
  }
  await batch.commit();
  await rebuildStoreDirectory(db);
}
