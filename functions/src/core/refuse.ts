import {HttpsError, type FunctionsErrorCode} from 'firebase-functions/https';
import type {Refusal} from '../../../domain/refusals';
import {logFault} from './faults';

// Clients read `details.reason`. These codes only give each refusal a fitting HTTP status.
const ERROR_CODES: Record<string, FunctionsErrorCode> = {
  invalidInput: 'invalid-argument',
  signInRequired: 'unauthenticated',
  accountDeleted: 'permission-denied',
  notStaff: 'permission-denied',
  notFound: 'not-found',
  cardNotFound: 'not-found',
  tooManyRequests: 'resource-exhausted',
  codeTooSoon: 'resource-exhausted',
  mailUnavailable: 'unavailable',
  pointServiceUnavailable: 'unavailable',
  serverFault: 'internal',
};

function refusal(reason: string, details?: object): HttpsError {
  const code = ERROR_CODES[reason] ?? 'failed-precondition';
  return new HttpsError(code, reason, {...details, reason});
}

/**
 * Ends the call with a coded error. A call with codes of its own names their
 * type: `refuse<StaffRefusal>(…)`.
 */
export function refuse<Reason extends string = Refusal>(
  reason: NoInfer<Reason>,
  details?: object,
): never {
  throw refusal(reason, details);
}

/** A refusal stays as it is. Anything else is logged, and becomes `serverFault`. */
export function asRefusal(error: unknown): HttpsError {
  if (error instanceof HttpsError) {
    return error;
  }
  logFault('The call', error);
  return refusal('serverFault');
}

export function isRefusal(error: unknown, reason: Refusal): boolean {
  return error instanceof HttpsError && error.message === reason;
}
