import {refuse} from '../core';

/** The refusals in docs/till.md, with the HTTP status of each. */
export const TILL_STATUSES = {
  invalidInput: 400,
  badKey: 401,
  notFound: 404,
  cardNotFound: 409,
  cardNotLinked: 409,
  cardSuspended: 409,
  cardReplaced: 409,
  saleIdReused: 409,
  tooLarge: 413,
  serverFault: 500,
  pointServiceUnavailable: 503,
};

export type TillRefusal = keyof typeof TILL_STATUSES;

export function refuseTill(reason: TillRefusal): never {
  return refuse<TillRefusal>(reason);
}
