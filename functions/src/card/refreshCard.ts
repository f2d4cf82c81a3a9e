import {GrpcStatus, type DocumentSnapshot} from 'firebase-admin/firestore';
import {SECOND} from '../../../domain/time';
import {
  fetchStatement,
  USES_POINT_SERVICE,
  type Statement,
} from '../clients/pointService';
import {db, memberCall, toDocument, toRecord, type Member} from '../core';
import {addPointEntries} from './pointEntries';
import {
  cardDocument,
  copyOf,
  readCurrentCard,
  shownCard,
  type SavedCard,
} from './savedCard';

export const ENTRIES_PER_PAGE = 400;
/** No page is begun after this long. The next refresh takes up the rest. */
const PAGING_TIME = 4 * SECOND;

// Not a constant list, because reading `GrpcStatus` loads all of gRPC.
function lostTheRace({code}: {code?: number}): boolean {
  return (
    code === GrpcStatus.FAILED_PRECONDITION || code === GrpcStatus.NOT_FOUND
  );
}

/** Writes nothing, and returns false, if the saved card has changed since it was read. */
async function save(
  earlier: DocumentSnapshot,
  card: SavedCard,
  statement: Statement,
): Promise<boolean> {
  const {userId, cardNumber} = card;
  const ifUnchanged = {lastUpdateTime: earlier.updateTime};
  const batch = db.batch();
  if (cardNumber === earlier.id) {
    batch.update(earlier.ref, toDocument(card), ifUnchanged);
  } else {
    batch
      .update(
        earlier.ref,
        {status: 'replaced', replacedBy: cardNumber},
        ifUnchanged,
      )
      .set(cardDocument(cardNumber), toDocument(card))
      .update(db.doc(`users/${userId}`), {cardNumber});
  }
  await addPointEntries(batch, userId, statement);
  return batch.commit().then(
    () => true,
    error => (lostTheRace(error) ? false : Promise.reject(error)),
  );
}

async function syncPage({
  uid,
  cardNumber,
}: Member): Promise<{card: SavedCard; upToDate: boolean}> {
  const snapshot = await readCurrentCard(uid, cardNumber);
  const earlier = toRecord<SavedCard>(snapshot);
  const statement = await fetchStatement(uid, earlier.cardNumber, {
    after: earlier.lastSequence,
    limit: ENTRIES_PER_PAGE,
  });
  if (statement.card.revision < earlier.revision) {
    return {card: earlier, upToDate: true};
  }

  const card = copyOf(statement.card, {
    userId: uid,
    lastSequence: statement.entries.at(-1)?.sequence ?? earlier.lastSequence,
    syncedAt: Date.now(),
  });
  const saved = await save(snapshot, card, statement);
  return {card, upToDate: saved && statement.entries.length < ENTRIES_PER_PAGE};
}

export const refreshCard = memberCall(
  'refreshCard',
  async (_input, member) => {
    let synced = await syncPage(member);
    while (!synced.upToDate && Date.now() < member.now + PAGING_TIME) {
      synced = await syncPage(member);
    }
    return {card: shownCard(synced.card)};
  },
  USES_POINT_SERVICE,
);
