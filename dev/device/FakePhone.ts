import {DAY, japanDate, startOfDay, type JapanDate} from '../../domain/time';
import type {
  BrightnessService,
  ConnectivityService,
  LinkService,
  LocationService,
  Permission,
  StepAccess,
  StepService,
} from '../../src/device';
import {Channel} from './Channel';

export interface PhoneState {
  connected: boolean;
  /** What the shopper answers to a permission prompt. */
  promptAnswer: 'granted' | 'denied';
  locationPermission: Permission;
  lat: number;
  lng: number;
  accuracy: number;
  /** In milliseconds. */
  fixAge: number;
  stepAccess: StepAccess;
  /** Today first, then yesterday, and so on. */
  steps: number[];
  hasMedicationApp: boolean;
}

/** Beside the sample store in Shibuya, with nothing allowed yet. */
export const NEW_PHONE: PhoneState = {
  connected: true,
  promptAnswer: 'granted',
  locationPermission: 'unasked',
  lat: 35.6599,
  lng: 139.7005,
  accuracy: 15,
  fixAge: 0,
  stepAccess: 'denied',
  steps: [6480, 12_500, 8200, 3900, 10_400, 1500, 7300, 5100],
  hasMedicationApp: false,
};

const SYSTEM_SCHEMES = /^(https?|geo|tel|mailto):/;

/** Stands in for the phone's sensors and system services, in the preview and in tests. */
export class FakePhone {
  state: PhoneState;
  isBright = false;
  /** Each address or settings page that the app has opened. */
  readonly opened: string[] = [];
  onChanged: (state: PhoneState) => void = () => {};
  readonly incomingLinks = new Channel<string>();
  private readonly networkChanges = new Channel<boolean>();

  constructor(state: Partial<PhoneState> = {}) {
    this.state = {...NEW_PHONE, ...state};
  }

  set(change: Partial<PhoneState>): void {
    this.state = {...this.state, ...change};
    this.networkChanges.send(this.state.connected);
    this.onChanged(this.state);
  }

  private stepsOn(date: JapanDate): number {
    const daysAgo =
      (startOfDay(japanDate(Date.now())) - startOfDay(date)) / DAY;
    return this.state.steps[daysAgo] ?? 0;
  }

  private readonly connectivity: ConnectivityService = {
    onChange: handler => {
      handler(this.state.connected);
      return this.networkChanges.listen(handler);
    },
  };

  private readonly location: LocationService = {
    permission: async () => this.state.locationPermission,
    requestPermission: async () => {
      this.set({locationPermission: this.state.promptAnswer});
      return this.state.locationPermission;
    },
    currentFix: async () => {
      const {lat, lng, accuracy, fixAge} = this.state;
      return {lat, lng, accuracy, takenAt: Date.now() - fixAge};
    },
  };

  private readonly steps: StepService = {
    access: async () => this.state.stepAccess,
    requestAccess: async () => {
      if (this.state.stepAccess !== 'missing') {
        this.set({stepAccess: this.state.promptAnswer});
      }
      return this.state.stepAccess;
    },
    readDays: async dates =>
      dates.map(date => ({date, steps: this.stepsOn(date)})),
    openSettings: async () => {
      this.opened.push('health settings');
    },
  };

  private readonly brightness: BrightnessService = {
    raise: async () => {
      this.isBright = true;
    },
    restore: async () => {
      this.isBright = false;
    },
  };

  private readonly links: LinkService = {
    open: async url => {
      if (!SYSTEM_SCHEMES.test(url) && !this.state.hasMedicationApp) {
        throw new Error('No app opens this address');
      }
      this.opened.push(url);
    },
    openAppSettings: async () => {
      this.opened.push('app settings');
    },
    onLink: this.incomingLinks.listen,
  };

  readonly services = {
    connectivity: this.connectivity,
    location: this.location,
    steps: this.steps,
    brightness: this.brightness,
    links: this.links,
  };
}
