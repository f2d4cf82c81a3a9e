import type {Firestore} from 'firebase-admin/firestore';
import {CHECK_IN_MILES} from '../../domain/checkIn';
import type {MileEntry} from '../../domain/miles';
import {prizeForRoll} from '../../domain/scratch';
import {milesForSteps} from '../../domain/steps';
import type {Store} from '../../domain/stores';
import {addDays, HOUR, japanDate, MINUTE, startOfDay} from '../../domain/time';
import {toDocument} from '../../functions/src/core/records';

const DAYS_BETWEEN_CHECK_INS = 3;

/** Writes what a member would have after opening the app on each of so many days, up to yesterday. */
export async function writeMileHistory(
  db: Firestore,
  userId: string,
  store: Store,
  days: number,
): Promise<void> {
  const writer = db.bulkWriter({throttling: false});
  const write = (collection: string, key: string, record: object): void => {
    writer.set(
      db.doc(`${collection}/${userId}_${key}`),
      toDocument({...record, userId}),
    );
  };
  let balance = 0;
  const pay = ({id, ...entry}: MileEntry): void => {
    if (entry.delta > 0) {
      write('mileEntries', `${entry.source}_${id}`, entry);
      balance += entry.delta;
    }
  };

  for (let daysAgo = days; daysAgo >= 1; daysAgo--) {
    const date = addDays(japanDate(Date.now()), -daysAgo);
    const morning =
      startOfDay(date) + 8 * HOUR + ((daysAgo * 17) % 60) * MINUTE;

    const walked = addDays(date, -1);
    const steps = 3100 + ((daysAgo * 5347) % 9500);
    const milesAwarded = milesForSteps(steps);
    write('stepDays', walked, {date: walked, steps, milesAwarded});
    pay({
      id: `${walked}_${milesAwarded}`,
      source: 'steps',
      delta: milesAwarded,
      at: morning,
      refDate: walked,
    });

    const prize = prizeForRoll((daysAgo * 89) % 100);
    write('scratchPlays', date, {date, prize});
    pay({
      id: date,
      source: 'scratch',
      delta: prize,
      at: morning + MINUTE,
      refDate: date,
    });

    if (daysAgo % DAYS_BETWEEN_CHECK_INS === 1) {
      const {id: storeId, lat, lng} = store;
      const at = morning + 10 * HOUR;
      write('checkIns', `${date}_${storeId}`, {storeId, date, lat, lng, at});
      pay({
        id: `${date}_${storeId}`,
        source: 'checkin',
        delta: CHECK_IN_MILES,
        at,
        refDate: date,
      });
    }
  }
  writer.set(db.doc(`mileBalances/${userId}`), {userId, balance});
  await writer.close();
}
