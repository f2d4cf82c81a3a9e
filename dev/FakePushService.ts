import {nanoid} from '@reduxjs/toolkit';
import {
  wantsPush,
  type PushAddress,
  type PushPrefs,
  type PushTarget,
} from '../domain/push';
import {SECOND} from '../domain/time';
import type {
  Permission,
  PushMessage,
  PushService,
  Unsubscribe,
} from '../src/device';
import {Channel} from './device/Channel';

interface Delivery {
  title: string;
  body: string;
  data: PushTarget;
}

/** Delivers what the real functions sent to the gateway's stand-in, and test messages too. */
export class FakePushService implements PushService {
  status: Permission = 'granted';
  /** Null while not registered. */
  token: string | null = null;
  private prefs: PushPrefs = {prefsCoupon: true, prefsNews: true};
  private readonly received = new Channel<PushMessage>();
  private readonly opened = new Channel<PushMessage>();
  private readonly newTokens = new Channel<PushAddress>();
  private readonly standInsUrl: string;

  constructor(standInsUrl: string) {
    this.standInsUrl = standInsUrl;
  }

  async permission(): Promise<Permission> {
    return this.status;
  }

  async requestPermission(): Promise<Permission> {
    if (this.status === 'unasked') {
      this.status = 'granted';
    }
    return this.status;
  }

  async register(): Promise<PushAddress | null> {
    if (this.status !== 'granted') {
      return null;
    }
    this.token ??= `fake-${nanoid()}`;
    return {token: this.token, platform: 'android'};
  }

  async unregister(): Promise<void> {
    this.token = null;
  }

  onTokenChange = this.newTokens.listen;

  onOpen = this.opened.listen;

  onReceive(handler: (message: PushMessage) => void): Unsubscribe {
    const stopListening = this.received.listen(handler);
    // A poll that fails is a phone with no signal: the next one tries again.
    const timer = setInterval(() => this.poll().catch(() => {}), SECOND);
    return () => {
      stopListening();
      clearInterval(timer);
    };
  }

  setPrefs(prefs: PushPrefs): void {
    this.prefs = prefs;
  }

  /** A push arrives while the app is open. */
  emitReceive(message: PushMessage): void {
    if (wantsPush(this.prefs, message.target.kind)) {
      this.received.send(message);
    }
  }

  /** The shopper taps a push in the tray. With an `unlockKey`, it opens a pushOnly coupon. */
  emitOpen(message: PushMessage): void {
    this.opened.send(message);
  }

  emitNewToken(token: string): void {
    this.token = token;
    this.newTokens.send({token, platform: 'android'});
  }

  private async poll(): Promise<void> {
    if (this.token) {
      const response = await fetch(`${this.standInsUrl}/pushes/${this.token}`);
      for (const {title, body, data} of (await response.json()) as Delivery[]) {
        this.emitReceive({title, body, target: data});
      }
    }
  }
}
