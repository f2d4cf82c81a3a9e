import {japanDate} from '../../../domain/time';
import {db, memberCall} from '../core';
import {checkInsOn} from './checkIn';
import {balanceFrom, totalRef} from './ledger';
import {playRef} from './scratch';
import {readStepDays} from './steps';

export const getMiles = memberCall('getMiles', async (_input, {uid, now}) => {
  const today = japanDate(now);
  const [[total, play], stepDays, checkIns] = await Promise.all([
    db.getAll(totalRef(uid), playRef(uid, today)),
    readStepDays(uid, today),
    checkInsOn(uid, today).get(),
  ]);
  return {
    now,
    today,
    balance: await balanceFrom(total),
    stepDays,
    scratchPrize: play.get('prize') ?? null,
    checkedInStoreIds: checkIns.docs.map(doc => doc.get('storeId')),
  };
});
