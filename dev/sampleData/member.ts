import {FieldValue, type Firestore} from 'firebase-admin/firestore';
import type {Profile} from '../../domain/profile';
import {DAY, HOUR} from '../../domain/time';
import type {Client} from '../backend/client';
import {TEST_LOGINS} from './logins';
import {writeMileHistory} from './mileHistory';
import {STORES} from './stores';

export const SAMPLE_PROFILE: Profile = {
  familyName: 'Yamada',
  givenName: 'Hanako',
  postcode: '1500001',
  prefecture: '東京都',
  city: 'Shibuya',
  street: '1-2-3 Jingumae',
  phone: '09000001234',
  birthDate: '1992-04-15',
  gender: 'female',
};

const MY_STORE_IDS = ['shibuya', 'ebisu', 'shimokitazawa'];
const PURCHASES = 26;
const DAYS_OF_MILES = 40;

async function goShopping(client: Client, cardNumber: string): Promise<void> {
  await client.till({action: 'charge', cardNumber, amount: 50_000});
  for (let left = PURCHASES; left > 0; left--) {
    const sale = {
      cardNumber,
      storeId: MY_STORE_IDS[left % MY_STORE_IDS.length],
      at: Date.now() - left * (3 * DAY + 2 * HOUR),
    };
    await client.till({
      ...sale,
      action: 'pay',
      amount: 480 + ((left * 730) % 2500),
    });
    if (left % 12 === 3) {
      await client.till({...sale, action: 'usePoints', amount: 50});
    }
  }
}

/** A regular, with a balance, points, miles, my stores, and coupons in each state. */
export async function seedMember(db: Firestore, client: Client): Promise<void> {
  const member = await client.register(TEST_LOGINS.member, SAMPLE_PROFILE);
  const userId = member.uid;
  const endedCoupon = await db.doc('coupons/cleaning').get();

  await Promise.all([
    goShopping(client, member.card.cardNumber),
    writeMileHistory(db, userId, STORES[0], DAYS_OF_MILES),
    db.doc(`myStores/${userId}`).set({
      userId,
      storeIds: MY_STORE_IDS,
      updatedAt: FieldValue.serverTimestamp(),
    }),
    // No call can acquire a coupon that has ended.
    db.doc(`userCoupons/${userId}_${endedCoupon.id}`).set({
      userId,
      couponId: endedCoupon.id,
      state: 'acquired',
      acquiredAt: endedCoupon.get('startsAt'),
      usedAt: null,
      milesPaid: 0,
      endsAt: endedCoupon.get('endsAt'),
    }),
  ]);

  await client.call('refreshCard', {}, member);
  for (const couponId of ['laundry', 'reward-drink', 'toothpaste']) {
    await client.call('acquireCoupon', {couponId}, member);
  }
  await client.call('redeemCoupon', {couponId: 'toothpaste'}, member);
}
