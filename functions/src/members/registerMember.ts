import * as v from 'valibot';
import {profileSchema, type Profile} from '../../../domain/profile';
import {japanDate} from '../../../domain/time';
import {
  cardDocument,
  copyOf,
  readCurrentCard,
  shownCard,
  type SavedCard,
} from '../card/savedCard';
import {
  issueCard,
  unlinkCard,
  USES_POINT_SERVICE,
} from '../clients/pointService';
import {db, parseInput, refuse, toDocument, toRecord, userCall} from '../core';
import {linkPlasticCard} from './linkPlasticCard';

/** Returns the member's card number, which is not `card`'s if a racing call got there first. */
function enrol(profile: Profile, card: SavedCard): Promise<string> {
  const {userId, cardNumber, syncedAt} = card;
  return db.runTransaction(async transaction => {
    const user = await transaction.get(db.doc(`users/${userId}`));
    if (user.get('deleted')) {
      // The account went while the card was being linked. Free the card again.
      await unlinkCard(userId, profile);
      refuse('accountDeleted');
    }
    if (user.get('cardNumber')) {
      return user.get('cardNumber');
    }
    transaction
      .set(
        db.doc(`profiles/${userId}`),
        toDocument({...profile, userId, updatedAt: syncedAt}),
      )
      .create(cardDocument(cardNumber), toDocument(card))
      .set(user.ref, {userId, deleted: false, cardNumber}, {merge: true});
    return cardNumber;
  });
}

/** For someone who has a card already, as after a lost reply, it returns that card. */
export const registerMember = userCall(
  'registerMember',
  async (input, user) => {
    const {uid, now} = user;
    const {profile} = parseInput(
      v.object({profile: profileSchema(japanDate(now))}),
      input,
    );

    let {cardNumber} = user;
    if (!cardNumber) {
      const card = input.cardNumber
        ? await linkPlasticCard(input.cardNumber, profile, user)
        : await issueCard(uid, profile);
      cardNumber = await enrol(
        profile,
        copyOf(card, {userId: uid, lastSequence: 0, syncedAt: now}),
      );
    }
    return {card: shownCard(toRecord(await readCurrentCard(uid, cardNumber)))};
  },
  USES_POINT_SERVICE,
);
