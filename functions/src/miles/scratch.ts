import {randomInt} from 'node:crypto';
import type {DocumentReference} from 'firebase-admin/firestore';
import type {MileEntry} from '../../../domain/miles';
import {prizeForRoll} from '../../../domain/scratch';
import {japanDate, type JapanDate} from '../../../domain/time';
import {db, memberTransaction} from '../core';
import {balanceFrom, postEntries, totalRef} from './ledger';

export function playRef(uid: string, date: JapanDate): DocumentReference {
  return db.doc(`scratchPlays/${uid}_${date}`);
}

export const playScratch = memberTransaction(
  'playScratch',
  async (_input, {transaction, uid, now}) => {
    const date = japanDate(now);
    const [total, play] = await transaction.getAll(
      totalRef(uid),
      playRef(uid, date),
    );
    const balance = await balanceFrom(total);
    if (play.exists) {
      return {date, prize: play.get('prize'), miles: {balance, entries: []}};
    }

    const prize = prizeForRoll(randomInt(100));
    const win: MileEntry = {
      id: `${uid}_scratch_${date}`,
      source: 'scratch',
      delta: prize,
      at: now,
      refDate: date,
    };
    transaction.create(play.ref, {userId: uid, date, prize});
    return {
      date,
      prize,
      miles: postEntries(transaction, uid, balance, prize > 0 ? [win] : []),
    };
  },
);
