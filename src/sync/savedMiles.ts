import {isAnyOf} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {
  mileEntrySchema,
  milesSummarySchema,
  summaryOn,
} from '../../domain/miles';
import {couponApi} from '../services/couponApi';
import {milesApi} from '../services/milesApi';
import {uniqueById} from '../utils/uniqueById';
import {replaceFirstPage, replaceWhole, savedCopy} from './savedCopy';

const {miles, mileHistory, awardStepMiles, playScratch, checkIn} =
  milesApi.endpoints;

export const changesMiles = isAnyOf(
  awardStepMiles.matchFulfilled,
  playScratch.matchFulfilled,
  checkIn.matchFulfilled,
  couponApi.endpoints.acquireCoupon.matchFulfilled,
);

export const savedMiles = savedCopy('miles', milesSummarySchema, builder =>
  builder
    .addMatcher(miles.matchFulfilled, replaceWhole)
    .addMatcher(changesMiles, ({data}, {payload}) => {
      if (data && payload.miles) {
        data.balance = payload.miles.balance;
      }
    })
    .addMatcher(awardStepMiles.matchFulfilled, ({data}, {payload}) => {
      if (data) {
        const settled = payload.stepDays.map(day => day.date);
        data.stepDays = [
          ...data.stepDays.filter(day => !settled.includes(day.date)),
          ...payload.stepDays,
        ];
      }
    })
    .addMatcher(playScratch.matchFulfilled, (saved, {payload}) => {
      if (saved.data) {
        saved.data = {
          ...summaryOn(payload.date, saved.data),
          scratchPrize: payload.prize,
        };
      }
    })
    .addMatcher(checkIn.matchFulfilled, (saved, {payload, meta}) => {
      if (saved.data) {
        const summary = summaryOn(payload.date, saved.data);
        const storeIds = new Set([
          ...summary.checkedInStoreIds,
          meta.arg.originalArgs.storeId,
        ]);
        saved.data = {...summary, checkedInStoreIds: [...storeIds]};
      }
    }),
);

export const savedMileHistory = savedCopy(
  'mileHistory',
  v.array(mileEntrySchema),
  builder =>
    builder
      .addMatcher(mileHistory.matchFulfilled, replaceFirstPage)
      .addMatcher(changesMiles, (saved, {payload}) => {
        if (saved.data && payload.miles) {
          const newestFirst = [...payload.miles.entries].reverse();
          saved.data = uniqueById([...newestFirst, ...saved.data]);
        }
      }),
);
