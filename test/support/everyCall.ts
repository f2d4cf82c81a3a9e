import {callInputs} from '../../domain/calls';
import {staffCallInputs} from '../../domain/staff/calls';
import {day, SHIBUYA} from './content';
import {PROFILE} from './people';
import {couponInput, flyerInput, newsInput, storeInput} from './staffInputs';

export const SHOPPER_CALLS = Object.keys(callInputs);
export const STAFF_CALLS = Object.keys(staffCallInputs);
export const EVERY_CALL = [...SHOPPER_CALLS, ...STAFF_CALLS];

/** A well-formed input for a call. Its ids are those of store s1, coupon c1 and news n1. */
export function goodInput(name: string): object {
  const inputs = {
    requestCode: {email: 'hanako@example.com'},
    verifyCode: {email: 'hanako@example.com', code: '123456'},
    registerMember: {profile: PROFILE, cardNumber: '1234567812345678'},
    lookUpPostcode: {postcode: '1500001'},
    releasePushToken: {token: 'token'},
    listNews: {cursor: null},
    getNews: {newsId: 'n1'},
    listFlyers: {cursor: null},
    listCoupons: {cursor: null},
    unlockCoupon: {couponId: 'c1', unlockKey: 'key'},
    acquireCoupon: {couponId: 'c1'},
    redeemCoupon: {couponId: 'c1'},
    awardStepMiles: {days: [{date: day(-1), steps: 4000}]},
    checkIn: {storeId: 's1', ...SHIBUYA, accuracy: 10},

    listRecords: {collection: 'news'},
    getRecord: {collection: 'news', id: 'n1'},
    countCouponUse: {couponIds: ['c1']},
    listStoresWithFlyer: {date: day()},
    saveNews: newsInput({targetPrefectures: ['東京都'], targetAgeMin: 20}),
    saveCoupon: couponInput({
      limitedFor: 'myStore',
      storeIds: ['s1'],
      milesCost: 5,
    }),
    saveFlyer: flyerInput({storeIds: ['s1']}),
    saveStore: storeInput(),
    setWithdrawn: {collection: 'news', id: 'n1', withdrawn: false},
    importStores: {stores: [storeInput()]},
    getPush: {pushId: 'p1'},
    sendPush: {
      pushId: 'p1',
      kind: 'news',
      itemId: 'n1',
      title: 'News',
      body: 'Read it',
    },
  };
  return inputs[name] ?? {};
}
