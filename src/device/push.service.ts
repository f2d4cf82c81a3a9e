import {getLocales} from 'expo-localization';
import * as Notifications from 'expo-notifications';
import pTimeout from 'p-timeout';
import {Platform} from 'react-native';
import * as v from 'valibot';
import {
  pushTargetSchema,
  wantsPush,
  type PushAddress,
  type PushPrefs,
} from '../../domain/push';
import {SECOND} from '../../domain/time';
import type {Permission, PushMessage, PushService} from './index';

/** AndroidManifest.xml names this channel as the default for every push. */
const CHANNEL_ID = 'offers';

// With no network, iOS gives neither a token nor an error.
const TOKEN_TIME_LIMIT = 15 * SECOND;

/** Does nothing on iOS. The name shows in the system's settings, in the phone's language. */
async function createChannel(): Promise<void> {
  const isJapanese = getLocales()[0].languageCode === 'ja';
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: isJapanese ? 'クーポンとお知らせ' : 'Coupons and news',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function permission(): Promise<Permission> {
  const {status, canAskAgain} = await Notifications.getPermissionsAsync();
  if (status === 'granted') {
    return 'granted';
  }
  // Android reports `denied` before it has ever asked.
  return canAskAgain ? 'unasked' : 'denied';
}

async function fetchToken(): Promise<string> {
  await createChannel();
  const {data} = await pTimeout(Notifications.getDevicePushTokenAsync(), {
    milliseconds: TOKEN_TIME_LIMIT,
  });
  return data;
}

function addressOf(token: string): PushAddress {
  return {token, platform: Platform.OS === 'ios' ? 'ios' : 'android'};
}

/** Null for a push that names nothing to open. */
function messageOf({request}: Notifications.Notification): PushMessage | null {
  const {content, trigger} = request;
  // iOS fills `content.data` only for pushes sent through Expo's own service.
  const customKeys =
    trigger && 'payload' in trigger ? trigger.payload : content.data;
  const target = v.safeParse(pushTargetSchema, customKeys);
  if (!target.success) {
    return null;
  }
  // A tap on Android brings the custom keys, but not the text.
  return {
    title: content.title ?? '',
    body: content.body ?? '',
    target: target.output,
  };
}

// No notification handler is set, so the system shows nothing while the app is open.
export function createPushService(): PushService {
  let prefs: PushPrefs = {prefsCoupon: true, prefsNews: true};
  let isRegistered = false;
  let registeredToken: string | null = null;

  return {
    permission,
    async requestPermission() {
      await createChannel();
      const {status} = await Notifications.requestPermissionsAsync();
      return status === 'granted' ? 'granted' : 'denied';
    },
    async register() {
      if ((await permission()) !== 'granted') {
        return null;
      }
      isRegistered = true;
      registeredToken = await fetchToken().catch(() => null);
      return registeredToken ? addressOf(registeredToken) : null;
    },
    async unregister() {
      isRegistered = false;
      registeredToken = null;
      // A push left in the tray could unlock its coupon for the next person.
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },
    onTokenChange(handler) {
      const subscription = Notifications.addPushTokenListener(({data}) => {
        // The library announces the token on each request, changed or not.
        if (isRegistered && data !== registeredToken) {
          handler(addressOf(data));
        }
      });
      return () => subscription.remove();
    },
    onReceive(handler) {
      const subscription = Notifications.addNotificationReceivedListener(
        notification => {
          const message = messageOf(notification);
          if (message && wantsPush(prefs, message.target.kind)) {
            handler(message);
          }
        },
      );
      return () => subscription.remove();
    },
    onOpen(handler) {
      function open(tap: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        const message = messageOf(tap.notification);
        if (message) {
          handler(message);
        }
      }
      const subscription =
        Notifications.addNotificationResponseReceivedListener(open);
      const launchTap = Notifications.getLastNotificationResponse();
      if (launchTap) {
        open(launchTap);
      }
      return () => subscription.remove();
    },
    setPrefs(next) {
      prefs = next;
    },
  };
}
