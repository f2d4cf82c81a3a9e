import {defineSecret, defineString} from 'firebase-functions/params';
import * as v from 'valibot';
import type {PushAddress, PushTarget} from '../../../domain/push';
import type {Push} from '../../../domain/staff/pushes';
import {SECOND} from '../../../domain/time';
import {secureUrl} from '../core';

const PUSH_GATEWAY_URL = defineString('PUSH_GATEWAY_URL', {
  description: "The https address of the chain's gorush server",
});
export const PUSH_GATEWAY_TOKEN = defineSecret('PUSH_GATEWAY_TOKEN');

/** gorush takes no more Android tokens than this in one notification. */
export const MAX_TOKENS_PER_REQUEST = 500;
const GATEWAY_TIME_LIMIT = 15 * SECOND;

const IOS_BUNDLE_ID = 'jp.nazuna.app';

// Apple's and Google's words for an app that is gone. `BadDeviceToken` is not
// among them: a gateway set to Apple's sandbox says that of every good token.
const DEAD_TOKEN_ERROR =
  /unregistered|ExpiredToken|not-?registered|requested entity was not found/i;
const QUEUE_FULL_ERROR = /max capacity reached|maximum size limit/i;

const replySchema = v.object({
  success: v.literal('ok'),
  counts: v.number(),
  // gorush lists only failures here.
  logs: v.array(v.object({token: v.string(), error: v.string()})),
});

export interface Delivery {
  deadTokens: Set<string>;
  /** Includes the dead ones. */
  refusedCount: number;
}

/** Throws unless the gateway tried every address. */
export async function sendThroughGateway(
  push: Push,
  addresses: PushAddress[],
): Promise<Delivery> {
  if (addresses.length === 0) {
    return {deadTokens: new Set(), refusedCount: 0};
  }
  const response = await fetch(
    secureUrl(PUSH_GATEWAY_URL.value(), '/api/push'),
    {
      method: 'POST',
      headers: {
        authorization: `Bearer ${PUSH_GATEWAY_TOKEN.value()}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify({notifications: notificationsFor(push, addresses)}),
      redirect: 'error',
      signal: AbortSignal.timeout(GATEWAY_TIME_LIMIT),
    },
  );
  if (!response.ok) {
    throw gatewayFault(`HTTP_${response.status}`);
  }

  const {counts, logs} = v.parse(replySchema, await response.json());
  if (counts !== addresses.length) {
    throw gatewayFault('PLATFORM_DISABLED');
  }
  // A failure with no token stands for a whole notification.
  if (logs.some(log => log.token === '' || QUEUE_FULL_ERROR.test(log.error))) {
    throw gatewayFault('NOT_TRIED');
  }
  const dead = logs.filter(log => DEAD_TOKEN_ERROR.test(log.error));
  return {
    deadTokens: new Set(dead.map(log => log.token)),
    refusedCount: new Set(logs.map(log => log.token)).size,
  };
}

function notificationsFor(push: Push, addresses: PushAddress[]): object[] {
  const data: PushTarget = {
    kind: push.kind,
    itemId: push.itemId,
    unlockKey: push.unlockKey ?? undefined,
  };
  const shared = {
    title: push.title,
    message: push.body,
    sound: 'default',
    priority: 'high',
    data,
  };
  const tokensOn = (platform: PushAddress['platform']): string[] =>
    addresses
      .filter(address => address.platform === platform)
      .map(address => address.token);

  // With `collapse_id` and `tag`, a page that is sent again replaces its first copy on the phone.
  const ios = {
    ...shared,
    platform: 1,
    tokens: tokensOn('ios'),
    topic: IOS_BUNDLE_ID,
    push_type: 'alert',
    collapse_id: push.id,
  };
  const android = {
    ...shared,
    platform: 2,
    tokens: tokensOn('android'),
    android: {notification: {tag: push.id}},
  };
  return [ios, android].filter(({tokens}) => tokens.length > 0);
}

function gatewayFault(code: string): Error {
  return Object.assign(new Error('The push gateway did not send a page'), {
    code,
  });
}
