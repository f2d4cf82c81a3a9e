import type {Auth} from 'firebase/auth';
import type {Firestore} from 'firebase/firestore/lite';
import type {Functions} from 'firebase/functions';
import type {Fix} from '../../domain/checkIn';
import type {PushAddress, PushPrefs, PushTarget} from '../../domain/push';
import type {StepReport} from '../../domain/steps';
import type {JapanDate} from '../../domain/time';
import type {NativeViews} from './views';

export type Unsubscribe = () => void;

export type Permission = 'granted' | 'denied' | 'unasked';

export interface FirebaseConnection {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface SecureStorage extends KeyValueStorage {
  clear(): Promise<void>;
}

export interface LocationService {
  /** Never prompts. */
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** One foreground fix, which may be an old one. Null when there is none to be had. */
  currentFix(): Promise<Fix | null>;
}

/** `missing`: the phone has no health store, as on Android without Health Connect. */
export type StepAccess = 'granted' | 'denied' | 'missing';

export interface StepService {
  /** Never prompts. iOS hides a refusal, so `granted` can still read as no steps. */
  access(): Promise<StepAccess>;
  requestAccess(): Promise<StepAccess>;
  /** The health store's merged total for each Japan day, in the order asked. */
  readDays(dates: JapanDate[]): Promise<StepReport[]>;
  /** Opens the place where access is granted, or the store page of a missing health store. */
  openSettings(): Promise<void>;
}

export interface PushMessage {
  title: string;
  body: string;
  target: PushTarget;
}

export interface PushService {
  /** Never prompts. */
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Never prompts. Null without permission, or when the system gives no token. */
  register(): Promise<PushAddress | null>;
  unregister(): Promise<void>;
  onTokenChange(handler: (address: PushAddress) => void): Unsubscribe;
  /** A push that arrives while the app is open. The system shows nothing for it. */
  onReceive(handler: (message: PushMessage) => void): Unsubscribe;
  /** A tap on a push. The tap that started the app goes to the first handler, once. */
  onOpen(handler: (message: PushMessage) => void): Unsubscribe;
  /** Kinds that are switched off no longer reach `onReceive`. */
  setPrefs(prefs: PushPrefs): void;
}

export interface BrightnessService {
  /** Calls take effect in order, and a repeat of either changes nothing. */
  raise(): Promise<void>;
  restore(): Promise<void>;
}

export interface LinkService {
  /** Rejects when nothing on the phone opens the address. */
  open(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  /** A link to this app. The one that started it goes to the first handler, once. */
  onLink(handler: (url: string) => void): Unsubscribe;
}

export interface ConnectivityService {
  /** Reports the present state, then each change. Unknown counts as connected. */
  onChange(handler: (connected: boolean) => void): Unsubscribe;
}

export interface CrashReporter {
  report(error: Error): void;
}

export interface AppConfig {
  version: string;
  medicationAppUrl: string;
  /** The medication app's page in this platform's app store. */
  medicationStoreUrl: string;
  termsUrl: string;
  privacyUrl: string;
}

/** Everything that the app needs from the phone. An entry point hands it in. */
export interface Services {
  config: AppConfig;
  firebase: FirebaseConnection;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  location: LocationService;
  steps: StepService;
  push: PushService;
  brightness: BrightnessService;
  links: LinkService;
  connectivity: ConnectivityService;
  crashReporter: CrashReporter;
  views: NativeViews;
}
