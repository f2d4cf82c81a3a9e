/** The codes that a shopper's call can be refused with, in `details.reason`. */
export const REFUSALS = [
  'invalidInput',
  'signInRequired',
  'notRegistered',
  'accountDeleted',
  'tooManyRequests',
  'notFound',
  'serverFault',

  'codeTooSoon',
  'codeWrong',
  'codeExpired',
  'codeVoid',
  'mailUnavailable',

  'cardNotFound',
  'cardLinkedElsewhere',
  'cardHolderMismatch',
  'pointServiceUnavailable',

  'couponUnavailable',
  'couponExpired',
  'couponNotAcquired',
  'couponUsed',
  'notEnoughMiles',
  'myStoresFull',

  'alreadyCheckedIn',
  'checkInLimit',
  'weakSignal',
  'tooFar',
  'storeClosed',
] as const;

export type Refusal = (typeof REFUSALS)[number];
