import {Linking} from 'react-native';
import * as HealthConnect from 'react-native-health-connect';
import {healthConnectSteps as steps} from '../../src/device/healthConnect.service';

const NEEDS_UPDATE = 2;
const AVAILABLE = 3;

let mockStatus;
let mockGranted;
jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  getSdkStatus: async () => mockStatus,
  initialize: async () => true,
  getGrantedPermissions: async () => mockGranted,
  requestPermission: async asked => (mockGranted = asked),
  aggregateRecord: jest.fn(),
}));

beforeEach(() => {
  mockStatus = AVAILABLE;
  mockGranted = [];
});

test('4,000 steps at 15:30 UTC on 6 January belong to 7 January', async () => {
  const walk = '2027-01-06T15:30:00.000Z';
  HealthConnect.aggregateRecord.mockImplementation(
    async ({timeRangeFilter: {startTime, endTime}}) => ({
      COUNT_TOTAL: startTime <= walk && walk < endTime ? 4000 : 0,
    }),
  );
  expect(await steps.readDays(['2027-01-06', '2027-01-07'])).toEqual([
    {date: '2027-01-06', steps: 0},
    {date: '2027-01-07', steps: 4000},
  ]);
});

test('access is denied until reading steps is granted', async () => {
  expect(await steps.access()).toBe('denied');
  expect(await steps.requestAccess()).toBe('granted');
});

test('the app asks to read steps and nothing else', async () => {
  await steps.requestAccess();
  expect(mockGranted).toEqual([{accessType: 'read', recordType: 'Steps'}]);
});

test('an outdated Health Connect counts as missing', async () => {
  mockStatus = NEEDS_UPDATE;
  expect(await steps.requestAccess()).toBe('missing');
});

test('settings lead to the store page of a missing Health Connect', async () => {
  mockStatus = NEEDS_UPDATE;
  await steps.openSettings();
  expect(Linking.openURL).toHaveBeenCalledWith(
    expect.stringContaining('id=com.google.android.apps.healthdata'),
  );
});
