import type {DocumentSnapshot} from 'firebase-admin/firestore';
import type {MileEntry, StepDay} from '../../../domain/miles';
import {
  settleStepDay,
  stepWindow,
  type StepReport,
} from '../../../domain/steps';
import {japanDate, type JapanDate} from '../../../domain/time';
import {db, memberTransaction} from '../core';
import {balanceFrom, postEntries, totalRef} from './ledger';

export const awardStepMiles = memberTransaction(
  'awardStepMiles',
  async ({days}, {transaction, uid, now}) => {
    const reports = highestPayable(days, japanDate(now));
    const dayRefs = reports.map(({date}) => db.doc(`stepDays/${uid}_${date}`));

    const [total, ...earlier] = await transaction.getAll(
      totalRef(uid),
      ...dayRefs,
    );
    const balance = await balanceFrom(total);
    const settled = earlier.map((day, index) =>
      settleStepDay(reports[index], day.exists ? toStepDay(day) : undefined),
    );

    const stepDays = settled.map(({day}) => day);
    stepDays.forEach((day, index) =>
      transaction.set(dayRefs[index], {...day, userId: uid}),
    );
    const entries = settled
      .filter(({milesDue}) => milesDue > 0)
      .map(({day, milesDue}): MileEntry => ({
        id: `${uid}_steps_${day.date}_${day.milesAwarded}`,
        source: 'steps',
        delta: milesDue,
        at: now,
        refDate: day.date,
      }));
    return {stepDays, miles: postEntries(transaction, uid, balance, entries)};
  },
);

/** The reported days of the window, oldest first. */
export async function readStepDays(
  uid: string,
  today: JapanDate,
): Promise<StepDay[]> {
  const {docs} = await db
    .collection('stepDays')
    .where('userId', '==', uid)
    .where('date', '>=', stepWindow(today)[0])
    .orderBy('date')
    .get();
  return docs.map(toStepDay);
}

/** One report for each day of the window that was reported at all. */
function highestPayable(reports: StepReport[], today: JapanDate): StepReport[] {
  return stepWindow(today).flatMap(date => {
    const counts = reports
      .filter(report => report.date === date)
      .map(report => report.steps);
    return counts.length > 0 ? [{date, steps: Math.max(...counts)}] : [];
  });
}

function toStepDay(day: DocumentSnapshot): StepDay {
  return {
    date: day.get('date'),
    steps: day.get('steps'),
    milesAwarded: day.get('milesAwarded'),
  };
}
