import {isValidAtStore, type Coupon} from '../../../domain/coupons';
import {DAY, type Instant} from '../../../domain/time';
import {lookUpCard} from '../clients/pointService';
import {db, toDocument, toRecord} from '../core';
import {findOffers} from '../coupons/listCoupons';
import {readOffers, type Offer} from '../coupons/offers';
import {markUsed, redeemRefusal} from '../coupons/redeemCoupon';
import {refuseTill} from './refusals';

const SALE_REMEMBERED_FOR = 90 * DAY;

/** A card shown at one store's till. */
export interface Scan {
  storeId: string;
  cardNumber: string;
  now: Instant;
}

export type TillCoupon = Pick<
  Coupon,
  'id' | 'title' | 'discountText' | 'barcode'
>;

interface Sale {
  userId: string;
  cardNumber: string;
  coupons: TillCoupon[];
  expiresAt: Instant;
}

/** Asks the point service, because our copy of a card is only as fresh as its phone's last refresh. */
async function memberWithCard(cardNumber: string): Promise<string> {
  const card = await lookUpCard(cardNumber);
  if (card.cardNumber !== cardNumber) {
    refuseTill('cardReplaced');
  }
  if (card.status === 'suspended') {
    refuseTill('cardSuspended');
  }
  return card.memberId ?? refuseTill('cardNotLinked');
}

function isUsable(offer: Offer, {storeId, now}: Scan): boolean {
  return redeemRefusal(offer, now) === null && isValidAtStore(offer, storeId);
}

function toTillCoupon({id, title, discountText, barcode}: Offer): TillCoupon {
  return {id, title, discountText, barcode};
}

export async function usableCoupons(scan: Scan): Promise<TillCoupon[]> {
  const uid = await memberWithCard(scan.cardNumber);
  const offers = await findOffers(uid, [scan.storeId], scan.now);
  return offers.filter(offer => isUsable(offer, scan)).map(toTillCoupon);
}

function answerAgain(sale: Sale, scan: Scan): TillCoupon[] {
  return sale.cardNumber === scan.cardNumber
    ? sale.coupons
    : refuseTill('saleIdReused');
}

/** Uses those of the coupons that can still be used, and returns them. A sale's first answer is final. */
export async function claimCoupons(
  scan: Scan,
  saleId: string,
  couponIds: string[],
): Promise<TillCoupon[]> {
  const {storeId, cardNumber, now} = scan;
  const place = db.doc(`tillSales/${storeId}:${saleId}`);

  // A repeat is answered even if the card has since been suspended, or the point service is down.
  const earlier = await place.get();
  if (earlier.exists) {
    return answerAgain(toRecord(earlier), scan);
  }

  const userId = await memberWithCard(cardNumber);
  return db.runTransaction(async transaction => {
    const [racing, user] = await transaction.getAll(
      place,
      db.doc(`users/${userId}`),
    );
    if (racing.exists) {
      return answerAgain(toRecord(racing), scan);
    }
    if (user.get('deleted')) {
      refuseTill('cardNotLinked');
    }
    const offers = await readOffers(transaction, userId, [
      ...new Set(couponIds),
    ]);
    const coupons = offers
      .filter(offer => isUsable(offer, scan))
      .map(offer =>
        markUsed(transaction, userId, {...offer, usedAtTill: true}, now),
      )
      .map(toTillCoupon);
    const sale: Sale = {
      userId,
      cardNumber,
      coupons,
      expiresAt: now + SALE_REMEMBERED_FOR,
    };
    transaction.create(place, toDocument(sale));
    return coupons;
  });
}
