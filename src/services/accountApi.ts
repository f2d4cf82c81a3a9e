import {signInWithCustomToken} from 'firebase/auth';
import type {CallInput, CallReplies} from '../../domain/calls';
import {nazunaApi} from '.';
import {fromServer} from './request';

export const accountApi = nazunaApi.injectEndpoints({
  endpoints: build => ({
    requestCode: build.mutation<
      CallReplies['requestCode'],
      CallInput<'requestCode'>
    >({
      queryFn: fromServer((input, {call}) => call('requestCode', input)),
    }),
    signIn: build.mutation<null, CallInput<'verifyCode'>>({
      queryFn: fromServer(async (input, {call, auth}) => {
        const {token} = await call('verifyCode', input);
        await signInWithCustomToken(auth, token);
        return null;
      }),
    }),
    deleteAccount: build.mutation<CallReplies['deleteAccount'], void>({
      queryFn: fromServer((_, {call}) => call('deleteAccount', {})),
    }),
  }),
});

export const {
  useRequestCodeMutation,
  useSignInMutation,
  useDeleteAccountMutation,
} = accountApi;
