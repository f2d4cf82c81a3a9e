import * as Brightness from 'expo-brightness';
import {Platform} from 'react-native';
import {createBrightnessService} from '../../src/device/brightness.service';

let mockLevel;
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockLevel,
  setBrightnessAsync: jest.fn(async level => {
    mockLevel = level;
  }),
  restoreSystemBrightnessAsync: jest.fn(),
}));

let brightness;
beforeEach(() => {
  Platform.OS = 'ios';
  mockLevel = 0.3;
  brightness = createBrightnessService();
});

test('the level goes up and back each time the card is shown and left', async () => {
  const levels = [];
  for (const step of ['raise', 'restore', 'raise', 'restore']) {
    await brightness[step]();
    levels.push(mockLevel);
  }
  expect(levels).toEqual([1, 0.3, 1, 0.3]);
});

test('raising twice without waiting still restores the first level', async () => {
  brightness.raise();
  brightness.raise();
  await brightness.restore();
  expect(mockLevel).toBe(0.3);
});

test('a second restore leaves a level that the shopper has since chosen', async () => {
  await brightness.raise();
  await brightness.restore();
  mockLevel = 0.6;
  await brightness.restore();
  expect(mockLevel).toBe(0.6);
});

test('one failure does not block later calls', async () => {
  Brightness.setBrightnessAsync.mockRejectedValueOnce(new Error('No window'));
  await brightness.raise();
  await brightness.raise();
  expect(mockLevel).toBe(1);
});

test('Android gets its automatic brightness back', async () => {
  Platform.OS = 'android';
  await brightness.raise();
  await brightness.restore();
  expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(1);
});
