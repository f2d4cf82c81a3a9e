import {NativeModules} from 'react-native';

// The real, patched library runs over this stand-in for its native half.
// As on the New Architecture, the methods are on the prototype.
const native = {
  isAvailable: done => done(null, true),
  getAuthStatus: jest.fn(),
  initHealthKit: jest.fn(),
  getDailyStepCountSamples: jest.fn(),
};
NativeModules.AppleHealthKit = Object.create(native);
const {healthKitSteps: steps} = require('../../src/device/healthKit.service');

function answer(method, error, result?) {
  native[method].mockImplementation((_input, done) => done(error, result));
}

test('a day is asked for by Japan time, leaving out typed-in steps', async () => {
  answer('getDailyStepCountSamples', null, []);
  await steps.readDays(['2027-01-07']);
  expect(native.getDailyStepCountSamples.mock.lastCall[0]).toEqual({
    startDate: '2027-01-06T15:00:00.000Z',
    endDate: '2027-01-07T14:59:59.999Z',
    period: 1440,
    includeManuallyAdded: false,
  });
});

test('a walk counted by phone and watch gives the merged total, in whole steps', async () => {
  answer('getDailyStepCountSamples', null, [
    {value: 4099.6, metadata: [{quantity: 4000}, {quantity: 4100}]},
  ]);
  expect(await steps.readDays(['2027-01-07'])).toEqual([
    {date: '2027-01-07', steps: 4100},
  ]);
});

test('a day with no data has no steps', async () => {
  answer('getDailyStepCountSamples', null, []);
  const [day] = await steps.readDays(['2027-01-07']);
  expect(day.steps).toBe(0);
});

test('a failed read is not passed off as no steps', async () => {
  answer('getDailyStepCountSamples', {message: 'Locked'});
  await expect(steps.readDays(['2027-01-07'])).rejects.toThrow('HealthKit');
});

test.each([
  ['before', 0, 'denied'],
  ['after', 1, 'granted'],
])("%s HealthKit's sheet, status %d is %s", async (_when, status, access) => {
  answer('getAuthStatus', null, {permissions: {read: [status], write: []}});
  expect(await steps.access()).toBe(access);
});

test('the app asks to read steps and to write nothing', async () => {
  answer('initHealthKit', null, true);
  await steps.requestAccess();
  expect(native.initHealthKit.mock.lastCall[0]).toEqual({
    permissions: {read: ['StepCount'], write: []},
  });
});
