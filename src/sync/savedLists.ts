import {isAnyOf} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {pointEntrySchema} from '../../domain/card';
import {memberCouponSchema} from '../../domain/coupons';
import {flyerItemSchema} from '../../domain/flyers';
import {newsItemSchema} from '../../domain/news';
import {storedProfileSchema} from '../../domain/profile';
import {cardApi} from '../services/cardApi';
import {couponApi} from '../services/couponApi';
import {flyerApi} from '../services/flyerApi';
import {myStoresApi} from '../services/myStoresApi';
import {newsApi} from '../services/newsApi';
import {profileApi} from '../services/profileApi';
import {replaceFirstPage, replaceWhole, savedCopy} from './savedCopy';

export const savedNews = savedCopy('news', v.array(newsItemSchema), builder =>
  builder.addMatcher(newsApi.endpoints.news.matchFulfilled, replaceFirstPage),
);

export const savedFlyers = savedCopy(
  'flyers',
  v.array(flyerItemSchema),
  builder =>
    builder.addMatcher(
      flyerApi.endpoints.flyers.matchFulfilled,
      replaceFirstPage,
    ),
);

export const savedPointHistory = savedCopy(
  'pointHistory',
  v.array(pointEntrySchema),
  builder =>
    builder.addMatcher(
      cardApi.endpoints.pointHistory.matchFulfilled,
      replaceFirstPage,
    ),
);

const {profile, saveProfile} = profileApi.endpoints;

export const savedProfile = savedCopy('profile', storedProfileSchema, builder =>
  builder.addMatcher(
    isAnyOf(profile.matchFulfilled, saveProfile.matchFulfilled),
    replaceWhole,
  ),
);

const {myStores, addMyStore, removeMyStore} = myStoresApi.endpoints;

export const savedMyStores = savedCopy(
  'myStores',
  v.array(v.string()),
  builder =>
    builder
      .addMatcher(myStores.matchFulfilled, replaceWhole)
      .addMatcher(addMyStore.matchFulfilled, ({data}, {payload, meta}) => {
        if (payload.added && !data?.includes(meta.arg.originalArgs)) {
          data?.push(meta.arg.originalArgs);
        }
      })
      .addMatcher(removeMyStore.matchFulfilled, (saved, {meta}) => {
        saved.data =
          saved.data?.filter(id => id !== meta.arg.originalArgs) ?? null;
      }),
);

const {coupons, unlockCoupon, acquireCoupon, redeemCoupon} =
  couponApi.endpoints;

export const changesCoupon = isAnyOf(
  unlockCoupon.matchFulfilled,
  acquireCoupon.matchFulfilled,
  redeemCoupon.matchFulfilled,
);

export const savedCoupons = savedCopy(
  'coupons',
  v.array(memberCouponSchema),
  builder =>
    builder
      .addMatcher(coupons.matchFulfilled, replaceWhole)
      .addMatcher(changesCoupon, ({data}, {payload: {coupon}}) => {
        const listed = data?.find(({id}) => id === coupon.id);
        if (listed) {
          Object.assign(listed, coupon);
        } else {
          data?.unshift(coupon);
        }
      }),
);
