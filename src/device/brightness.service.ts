import * as Brightness from 'expo-brightness';
import {Platform} from 'react-native';
import type {BrightnessService} from './index';

type Undo = () => Promise<void>;

// Android brightens only our window, and can hand it back to the system.
// iOS changes the phone's own level, so the old one has to be set again.
async function planUndo(): Promise<Undo> {
  if (Platform.OS === 'android') {
    return Brightness.restoreSystemBrightnessAsync;
  }
  const before = await Brightness.getBrightnessAsync();
  return () => Brightness.setBrightnessAsync(before);
}

export function createBrightnessService(): BrightnessService {
  let undo: Undo | null = null;
  let queue = Promise.resolve();

  function inTurn(step: () => Promise<void>): Promise<void> {
    // A barcode is still worth showing on a screen that will not brighten.
    queue = queue.then(step).catch(() => {});
    return queue;
  }

  return {
    raise: () =>
      inTurn(async () => {
        undo ??= await planUndo();
        await Brightness.setBrightnessAsync(1);
      }),
    restore: () =>
      inTurn(async () => {
        await undo?.();
        undo = null;
      }),
  };
}
