import {getApps} from '@react-native-firebase/app';
import {recordError} from '@react-native-firebase/crashlytics';
import {createCrashReporter} from '../../src/device/crashReporter.service';

const mockUncaught = jest.fn();
jest.mock('@react-native-firebase/app', () => ({getApps: jest.fn()}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => global.ErrorUtils.setGlobalHandler(mockUncaught),
  recordError: jest.fn(),
}));

function sent(error) {
  createCrashReporter().report(error);
  return recordError.mock.lastCall?.[1];
}

beforeEach(() => {
  jest.clearAllMocks();
  getApps.mockReturnValue([{}]);
});

test.each([
  ['a sign-in code', '048213'],
  ['a full-width code', '１２３４５６'],
  ['a card number', '4900123456789012'],
  ['a card number in groups', '4900 1234 5678 9012'],
  ['a phone number', '090-1234-5678'],
  ['an e-mail address', 'hanako.yamada+shop@example.jp'],
  ['an e-mail address from a URL', 'hanako%40example.jp'],
  ['an ID token', 'eyJhbGciOiJub25lIn0.eyJ1aWQiOiJhYmMifQ.c2ln-_x'],
  ['a push token', 'dQw4w9WgXcQ:APA91bHun4MxP5egoKMwt2KZFBaFUH'],
])('%s is removed from a report', (_kind, secret) => {
  const report = sent(new Error(`Refused ${secret} today`));
  expect(report.message).toBe('Refused [removed] today');
  expect(report.stack).not.toContain(secret);
});

test('an ordinary error keeps its message and stack', () => {
  const error = new TypeError("Cannot read 'restoreSystemBrightnessAsync'");
  error.stack = `${error}\n    at raise (address at index.android.bundle:1:2345678)`;
  expect(sent(error).stack).toBe(error.stack);
});

test('data attached to an error is left behind', () => {
  const error = new Error('Refused', {cause: 'hanako@example.jp'});
  expect(sent(error).cause).toBeUndefined();
});

test('an uncaught error is cleaned before Crashlytics sees it', () => {
  createCrashReporter();
  ErrorUtils.getGlobalHandler()('4900123456789012 is not valid', true);
  expect(mockUncaught).toHaveBeenCalledWith(
    new Error('[removed] is not valid'),
    true,
  );
});

test("a build without Google's config file sends nothing", () => {
  getApps.mockReturnValue([]);
  expect(sent(new Error('Broken'))).toBeUndefined();
});
