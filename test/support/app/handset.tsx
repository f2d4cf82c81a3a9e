import {randomUUID} from 'node:crypto';
import {Button, View} from 'react-native';
import {FakePhone, type PhoneState} from '../../../dev/device/FakePhone';
import {FakePushService} from '../../../dev/FakePushService';
import type {SecureStorage} from '../../../src/device';
import type {NativeViews} from '../../../src/device/views';
import {backend} from '../backend';
import {FakeCrashReporter} from '../FakeCrashReporter';

class MemoryStorage implements SecureStorage {
  items = new Map<string, string>();

  async getItem(key: string) {
    return this.items.get(key) ?? null;
  }
  async setItem(key: string, value: string) {
    this.items.set(key, value);
  }
  async removeItem(key: string) {
    this.items.delete(key);
  }
  async clear() {
    this.items.clear();
  }
  text() {
    return [...this.items.values()].join('\n');
  }
}

export const views: NativeViews = {
  Gradient: () => null,
  HtmlView: ({label, ...props}) => (
    <View accessible role="document" aria-label={label} {...props} />
  ),
  DatePicker: ({value, onPick}) => (
    <Button title={`Pick ${value}`} onPress={() => onPick(value)} />
  ),
};

/** What outlasts a restart of the app. */
export function newHandset(state: Partial<PhoneState> = {}) {
  return {
    id: randomUUID(),
    phone: new FakePhone(state),
    push: new FakePushService(backend.standIns),
    storage: new MemoryStorage(),
    secureStorage: new MemoryStorage(),
    crashReporter: new FakeCrashReporter(),
  };
}

export type Handset = ReturnType<typeof newHandset>;
