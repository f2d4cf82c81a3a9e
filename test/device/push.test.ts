import * as Notifications from 'expo-notifications';
import {createPushService} from '../../src/device/push.service';

let mockLastTap;
jest.mock('expo-localization', () => ({
  getLocales: () => [{languageCode: 'ja'}],
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
  addPushTokenListener: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: () => mockLastTap,
  clearLastNotificationResponse: () => (mockLastTap = null),
}));

const target = {kind: 'coupon', itemId: 'mask', unlockKey: 'key'};
const text = {title: 'Today only', body: '20% off'};

// What expo-notifications makes of one gorush push.
const onIos = {
  content: {...text, data: null},
  trigger: {type: 'push', payload: {aps: {alert: text}, ...target}},
};
const onAndroid = {
  content: {...text, data: target},
  trigger: {type: 'push', remoteMessage: {data: target}},
};
const tappedOnAndroid = {
  content: {title: null, data: {'google.message_id': '0:1', ...target}},
  trigger: {type: 'push', channelId: null},
};

const emit = (addListener, event) => addListener.mock.lastCall[0](event);
const arrive = request =>
  emit(Notifications.addNotificationReceivedListener, {request});
const announce = data => emit(Notifications.addPushTokenListener, {data});

let push;
let handler;
beforeEach(() => {
  jest.useFakeTimers();
  mockLastTap = null;
  Notifications.getPermissionsAsync.mockResolvedValue({status: 'granted'});
  Notifications.getDevicePushTokenAsync.mockResolvedValue({data: 'first'});
  push = createPushService();
  handler = jest.fn();
});

describe('messages', () => {
  test.each([
    ['iOS', onIos],
    ['Android', onAndroid],
  ])('a push to the open app on %s has its text and target', (_os, request) => {
    push.onReceive(handler);
    arrive(request);
    expect(handler).toHaveBeenCalledWith({...text, target});
  });

  test('a kind that is switched off is dropped', () => {
    push.setPrefs({prefsCoupon: false, prefsNews: true});
    push.onReceive(handler);
    arrive(onIos);
    expect(handler).not.toHaveBeenCalled();
  });

  test('a push that names nothing to open is dropped', () => {
    push.onReceive(handler);
    arrive({content: {...text, data: {kind: 'sale'}}, trigger: null});
    expect(handler).not.toHaveBeenCalled();
  });

  test('a tap on Android opens its target, though it brings no text', () => {
    push.onOpen(handler);
    emit(Notifications.addNotificationResponseReceivedListener, {
      notification: {request: tappedOnAndroid},
    });
    expect(handler).toHaveBeenCalledWith({title: '', body: '', target});
  });

  test('the tap that started the app is delivered once', () => {
    mockLastTap = {notification: {request: onIos}};
    push.onOpen(handler);
    push.onOpen(handler);
    expect(handler.mock.calls).toEqual([[{...text, target}]]);
  });
});

describe('registration', () => {
  test("it gives the system's own token", async () => {
    expect(await push.register()).toEqual({token: 'first', platform: 'ios'});
  });

  test('it gives nothing without permission', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({status: 'denied'});
    expect(await push.register()).toBeNull();
  });

  test('it gives up when the system never answers', async () => {
    Notifications.getDevicePushTokenAsync.mockReturnValue(
      new Promise(() => {}),
    );
    const address = push.register();
    await jest.runAllTimersAsync();
    expect(await address).toBeNull();
  });

  test("Android's denial before any question reads as unasked", async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({
      status: 'denied',
      canAskAgain: true,
    });
    expect(await push.permission()).toBe('unasked');
  });

  test('only a token that differs counts as a change', async () => {
    push.onTokenChange(handler);
    await push.register();
    announce('first');
    announce('second');
    expect(handler.mock.calls).toEqual([[{token: 'second', platform: 'ios'}]]);
  });

  test('a token made after signing out is ignored', async () => {
    push.onTokenChange(handler);
    await push.register();
    await push.unregister();
    announce('second');
    expect(handler).not.toHaveBeenCalled();
  });
});
