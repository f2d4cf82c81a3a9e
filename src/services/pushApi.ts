import {doc, setDoc} from 'firebase/firestore/lite';
import type {CallReplies} from '../../domain/calls';
import type {PushDevice} from '../../domain/push';
import {nazunaApi} from '.';
import {fromServer} from './request';

export const pushApi = nazunaApi.injectEndpoints({
  endpoints: build => ({
    savePushDevice: build.mutation<null, PushDevice>({
      queryFn: fromServer(async (device, {firestore}) => {
        await setDoc(
          doc(firestore, 'pushDevices', `${device.userId}_${device.token}`),
          device,
        );
        return null;
      }),
    }),
    releasePushToken: build.mutation<CallReplies['releasePushToken'], string>({
      queryFn: fromServer((token, {call}) => call('releasePushToken', {token})),
    }),
  }),
});
