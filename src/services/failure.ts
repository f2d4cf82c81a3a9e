import {TimeoutError} from 'p-timeout';
import * as v from 'valibot';
import {REFUSALS} from '../../domain/refusals';
import type {Failure} from '../utils/loadable';

export interface RequestError {
  reason: Failure;
}

const refused = v.object({details: v.object({reason: v.picklist(REFUSALS)})});

// Our functions give every error a reason, so an `internal` with none is a dropped connection.
const unanswered = v.object({
  code: v.picklist([
    'functions/internal',
    'functions/unavailable',
    'functions/deadline-exceeded',
    'auth/network-request-failed',
    'unknown',
    'unavailable',
    'deadline-exceeded',
  ]),
});

/** Null for an error that the app does not expect. */
export function expectedFailure(error: unknown): Failure | null {
  if (v.is(refused, error)) {
    return error.details.reason;
  }
  return error instanceof TimeoutError || v.is(unanswered, error)
    ? 'offline'
    : null;
}

export function isDeniedByRules(error: unknown): boolean {
  return v.is(v.object({code: v.literal('permission-denied')}), error);
}

/** Reads the `error` of a query or a mutation. */
export function failureOf(error: object | undefined): Failure | null {
  return error
    ? ((error as Partial<RequestError>).reason ?? 'serverFault')
    : null;
}
