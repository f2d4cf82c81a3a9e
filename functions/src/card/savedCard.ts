import type {
  DocumentReference,
  DocumentSnapshot,
} from 'firebase-admin/firestore';
import * as v from 'valibot';
import {cardSchema, type Card} from '../../../domain/card';
import type {Instant} from '../../../domain/time';
import type {ServiceCard} from '../clients/pointService';
import {db, refuse} from '../core';

/** Firestore's copy of a card, with how far it has been synced. */
export interface SavedCard extends Card {
  userId: string;
  revision: number;
  /** Of the newest point entry that has been copied. */
  lastSequence: number;
  replacedBy?: string;
}

export function cardDocument(cardNumber: string): DocumentReference {
  return db.doc(`cards/${cardNumber}`);
}

/** What the phone is shown of a card. */
export function shownCard(card: Card): Card {
  return v.parse(cardSchema, card);
}

export function copyOf(
  card: ServiceCard,
  sync: {userId: string; lastSequence: number; syncedAt: Instant},
): SavedCard {
  return {...shownCard({...card, ...sync}), ...sync, revision: card.revision};
}

/** The member's card as saved, or the one that has since replaced it. */
export async function readCurrentCard(
  uid: string,
  cardNumber: string,
): Promise<DocumentSnapshot> {
  const saved = await cardDocument(cardNumber).get();
  if (saved.get('userId') !== uid) {
    refuse('notRegistered');
  }
  const replacedBy = saved.get('replacedBy');
  return replacedBy ? readCurrentCard(uid, replacedBy) : saved;
}
