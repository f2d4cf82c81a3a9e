import {db, openCall} from '../core';

/** Needs no sign-in, so that a phone can call it after signing out. Holding the token is the proof. */
export const releasePushToken = openCall(
  'releasePushToken',
  async ({token}) => {
    const devices = await db
      .collection('pushDevices')
      .where('token', '==', token)
      .get();
    await Promise.all(devices.docs.map(device => device.ref.delete()));
    return {released: true};
  },
);
