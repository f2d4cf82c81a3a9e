import * as v from 'valibot';
import {idSchema} from '../../../domain/fields';
import {compactNumber, plainWidth} from '../../../domain/text';
import type {AccountCard} from '../points/account';
import type {Ledger} from '../points/ledger';

const cardNumber = v.pipe(
  v.string(),
  v.transform(compactNumber),
  v.regex(/^\d{16}$/, 'A card number has 16 digits.'),
);

const amount = v.message(
  v.pipe(
    v.union([v.string(), v.number()]),
    v.transform(typed => plainWidth(String(typed)).replace(/[¥円,]/g, '')),
    v.regex(/^[1-9]\d{0,8}$/),
    v.transform(Number),
  ),
  'The amount must be a whole number above 0.',
);

export const orderSchema = v.variant('action', [
  // Hands out a plastic card, with the given number or a random one.
  v.object({action: v.literal('newCard'), cardNumber: v.optional(cardNumber)}),
  v.object({
    action: v.picklist(['look', 'suspend', 'resume', 'replace']),
    cardNumber,
  }),
  v.object({
    action: v.picklist(['charge', 'pay', 'earnPoints', 'usePoints']),
    cardNumber,
    amount,
    storeId: v.nullish(idSchema, null),
    // Sample data dates its sales in the past.
    at: v.optional(v.number(), () => Date.now()),
  }),
]);

export type TillOrder = v.InferInput<typeof orderSchema>;
/** The card as it stands after an order. */
export type TillReceipt = AccountCard;

export function carryOut(
  order: v.InferOutput<typeof orderSchema>,
  ledger: Ledger,
): TillReceipt {
  const account =
    order.action === 'newCard'
      ? ledger.open(order.cardNumber)
      : ledger.findCurrent(order.cardNumber);

  switch (order.action) {
    case 'charge':
      account.charge(order.amount);
      break;
    case 'pay':
      account.pay(order.amount, order);
      break;
    case 'earnPoints':
      account.addPoints(order.amount, 'purchase', order);
      break;
    case 'usePoints':
      account.addPoints(-order.amount, 'use', order);
      break;
    case 'suspend':
      account.setStatus('suspended');
      break;
    case 'resume':
      account.setStatus('active');
      break;
    case 'replace':
      ledger.replace(account);
      break;
  }
  return account.card;
}
