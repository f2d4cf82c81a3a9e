import {httpsCallable, type Functions} from 'firebase/functions';
import {createContext, useContext} from 'react';
import * as v from 'valibot';
import type {callInputs, CallReplies} from '../../../domain/calls';
import type {
  staffCallInputs,
  StaffCallReplies,
} from '../../../domain/staff/calls';
import {SECOND} from '../../../domain/time';

type Inputs = typeof staffCallInputs &
  Pick<typeof callInputs, 'requestCode' | 'verifyCode'>;
type Replies = StaffCallReplies & CallReplies;

export type Input<Name extends keyof Inputs> = v.InferInput<Inputs[Name]>;
export type Call = <Name extends keyof Inputs>(
  name: Name,
  input: Input<Name>,
) => Promise<Replies[Name]>;

const USUAL_TIME_LIMIT = 15 * SECOND;
const TIME_LIMITS: Partial<Record<keyof Inputs, number>> = {
  listRecords: 30 * SECOND,
  importStores: 60 * SECOND,
};

const refusalSchema = v.object({details: v.object({reason: v.string()})});

/** The server gives every failure a reason, so an error without one never came from it. */
export function reasonOf(error: unknown): string {
  return v.is(refusalSchema, error) ? error.details.reason : 'noConnection';
}

export function makeCall(functions: Functions): Call {
  return async (name, input) => {
    const timeout = TIME_LIMITS[name] ?? USUAL_TIME_LIMIT;
    const send = httpsCallable<unknown, Replies[typeof name]>(functions, name, {
      timeout,
    });
    return (await send(input)).data;
  };
}

export const CallContext = createContext<Call | null>(null);

export function useCall(): Call {
  const call = useContext(CallContext);
  if (!call) {
    throw new Error('useCall needs a CallContext above it');
  }
  return call;
}
