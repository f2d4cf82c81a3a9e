import type {BaseQueryApi} from '@reduxjs/toolkit/query/react';
import {httpsCallable} from 'firebase/functions';
import pTimeout from 'p-timeout';
import type {CallInput, CallName, CallReplies} from '../../domain/calls';
import {SECOND} from '../../domain/time';
import type {FirebaseConnection, Services} from '../device';
import {clockCompared} from '../features/clockSlice';
import {serverAnswered, serverFellSilent} from '../features/connectionSlice';
import {expectedFailure, type RequestError} from './failure';

// On one bar of signal a request hangs rather than fails.
const TIME_LIMIT = 15 * SECOND;

export interface Backend extends FirebaseConnection {
  /** Empty for a guest. */
  uid: string;
  call<Name extends CallName>(
    name: Name,
    input: CallInput<Name>,
  ): Promise<CallReplies[Name]>;
}

type Outcome<Result> = {data: Result} | {error: RequestError};
type QueryFn<Result, Arg> = (
  arg: Arg,
  api: BaseQueryApi,
) => Promise<Outcome<Result>>;

interface RequestState {
  member: {uid: string | null};
  connection: {hasNetwork: boolean};
}

export function servicesOf(api: BaseQueryApi): Services {
  return api.extra as Services;
}

function backendFor(uid: string, api: BaseQueryApi): Backend {
  const {firebase} = servicesOf(api);
  return {
    ...firebase,
    uid,
    async call(name, input) {
      const callable = httpsCallable<typeof input, CallReplies[typeof name]>(
        firebase.functions,
        name,
        {timeout: TIME_LIMIT},
      );
      const {data} = await callable(input);
      if ('now' in data) {
        api.dispatch(clockCompared(data.now - Date.now()));
      }
      return data;
    },
  };
}

/** An endpoint that talks to the server. It always ends, with data or with a reason. */
export function fromServer<Result, Arg>(
  work: (arg: Arg, backend: Backend, api: BaseQueryApi) => Promise<Result>,
): QueryFn<Result, Arg> {
  return async (arg, api) => {
    const {
      firebase: {auth},
      crashReporter,
    } = servicesOf(api);
    const state = (): RequestState => api.getState() as RequestState;
    if (!state().connection.hasNetwork) {
      return {error: {reason: 'offline'}};
    }

    let senderUid = '';
    const send = async (): Promise<Result> => {
      await auth.authStateReady();
      senderUid = auth.currentUser?.uid ?? '';
      // A callable that cannot renew the token would go out as a guest's.
      await auth.currentUser?.getIdToken();
      return work(arg, backendFor(senderUid, api), api);
    };

    let outcome: Outcome<Result>;
    try {
      outcome = {data: await pTimeout(send(), {milliseconds: TIME_LIMIT})};
      api.dispatch(serverAnswered());
    } catch (error) {
      const reason = expectedFailure(error);
      if (!reason) {
        crashReporter.report(error as Error);
      }
      outcome = {error: {reason: reason ?? 'serverFault'}};
      api.dispatch(
        reason === 'offline' ? serverFellSilent() : serverAnswered(),
      );
    }

    const senderHasLeft = senderUid !== '' && senderUid !== state().member.uid;
    return senderHasLeft ? {error: {reason: 'accountChanged'}} : outcome;
  };
}

/** An endpoint that asks the phone itself. */
export function fromPhone<Result, Arg>(
  work: (arg: Arg, services: Services) => Promise<Result>,
): QueryFn<Result, Arg> {
  return async (arg, api) => ({data: await work(arg, servicesOf(api))});
}
