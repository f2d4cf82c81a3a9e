import type {Profile} from '../../../domain/profile';
import {DAY, HOUR} from '../../../domain/time';
import {cardDocument} from '../card/savedCard';
import {linkCard, type ServiceCard} from '../clients/pointService';
import {
  isRefusal,
  refuse,
  takeTurn,
  type CallFacts,
  type RateLimit,
  type User,
} from '../core';

// A card holds money, so neither its number nor its holder's details may be guessed at length.
const FAILED_LINKS = {
  perAccount: {name: 'linksPerAccount', max: 5, per: HOUR},
  perCaller: {name: 'linksPerCaller', max: 50, per: HOUR},
  perCard: {name: 'linksPerCard', max: 20, per: DAY},
} satisfies Record<string, RateLimit>;

export async function linkPlasticCard(
  cardNumber: string,
  profile: Profile,
  {uid, caller, now}: User & CallFacts,
): Promise<ServiceCard> {
  const turns = [
    await takeTurn(FAILED_LINKS.perAccount, uid, now),
    await takeTurn(FAILED_LINKS.perCaller, caller, now),
    await takeTurn(FAILED_LINKS.perCard, cardNumber, now),
  ];
  const giveTurnsBack = (): Promise<unknown> =>
    Promise.all(turns.map(turn => turn.giveBack()));

  const saved = await cardDocument(cardNumber).get();
  if (saved.exists && saved.get('userId') !== uid) {
    refuse('cardLinkedElsewhere');
  }
  try {
    const card = await linkCard(uid, profile, cardNumber);
    await giveTurnsBack();
    return card;
  } catch (error) {
    if (isRefusal(error, 'pointServiceUnavailable')) {
      await giveTurnsBack();
    }
    throw error;
  }
}
