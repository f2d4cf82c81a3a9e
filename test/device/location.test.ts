import {Platform} from 'react-native';
import Geolocation, {
  AuthorizationStatus,
} from 'react-native-background-geolocation';
import {createLocationService} from '../../src/device/location.service';
import {memoryStorage} from './memoryStorage';

jest.mock('react-native-background-geolocation', () => ({
  ...jest.requireActual('@transistorsoft/background-geolocation-types'),
  __esModule: true,
  default: {
    ready: async () => {},
    getProviderState: jest.fn(),
    requestPermission: jest.fn(),
    getCurrentPosition: jest.fn(),
  },
}));

function phoneWith(platform, status, storage = memoryStorage()) {
  Platform.OS = platform;
  Geolocation.getProviderState.mockResolvedValue({
    status: AuthorizationStatus[status],
  });
  Geolocation.requestPermission.mockRejectedValue(AuthorizationStatus.Denied);
  return createLocationService(storage);
}

beforeEach(() => {
  jest.clearAllMocks();
});

test.each([
  ['ios', 'NotDetermined', 'unasked'],
  ['ios', 'Denied', 'denied'],
  ['ios', 'WhenInUse', 'granted'],
  ['android', 'Denied', 'unasked'],
  ['android', 'Always', 'granted'],
])('at launch on %s, %s reads as %s', async (platform, status, expected) => {
  expect(await phoneWith(platform, status).permission()).toBe(expected);
});

test('a refusal, which the library throws as a number, is an answer', async () => {
  const location = phoneWith('ios', 'NotDetermined');
  expect(await location.requestPermission()).toBe('denied');
});

test('a refusal on Android is remembered after a restart', async () => {
  const storage = memoryStorage();
  await phoneWith('android', 'Denied', storage).requestPermission();
  const restarted = phoneWith('android', 'Denied', storage);
  expect(await restarted.permission()).toBe('denied');
});

test('without permission no fix is tried, so no prompt appears', async () => {
  expect(await phoneWith('ios', 'NotDetermined').currentFix()).toBeNull();
  expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
});

test('an old, weak fix keeps its own time and accuracy', async () => {
  Geolocation.getCurrentPosition.mockResolvedValue({
    coords: {latitude: 35.68, longitude: 139.76, accuracy: 142},
    timestamp: '2027-01-06T03:00:00.000Z',
  });
  expect(await phoneWith('ios', 'WhenInUse').currentFix()).toEqual({
    lat: 35.68,
    lng: 139.76,
    accuracy: 142,
    takenAt: Date.UTC(2027, 0, 6, 3),
  });
});

test('a time-out gives no fix', async () => {
  Geolocation.getCurrentPosition.mockRejectedValue(408);
  expect(await phoneWith('ios', 'WhenInUse').currentFix()).toBeNull();
});
