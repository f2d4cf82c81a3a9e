import {
  MAX_BALANCE_YEN,
  type Card,
  type PointEntry,
} from '../../../domain/card';
import type {Profile} from '../../../domain/profile';
import {addDays, japanDate, type JapanDate} from '../../../domain/time';

const YEN_PER_POINT = 100;
const POINT_LIFE_DAYS = 365;

export type Holder = Pick<Profile, 'phone' | 'birthDate'>;

export interface AccountCard extends Omit<Card, 'syncedAt'> {
  memberId: string | null;
  revision: number;
}

interface Entry extends Pick<PointEntry, 'storeId' | 'delta' | 'reason'> {
  sequence: number;
  at: string;
}

/** Where and when something happened. */
export type Occasion = Pick<PointEntry, 'storeId' | 'at'>;

/** A request that the ledger turns down: a code for programs, a sentence for the cashier. */
export class Declined extends Error {
  readonly reason: string;

  constructor(reason: string, message: string) {
    super(message);
    this.reason = reason;
  }
}

/** One card's stored value and points. They outlive a replacement of the card. */
export class Account {
  cardNumber: string;
  status: 'active' | 'suspended' = 'active';
  memberId: string | null = null;
  holder: Holder | null = null;
  readonly entries: Entry[] = [];
  private balanceYen = 0;
  private pointBalance = 0;
  private pointsExpireOn: JapanDate | null = null;
  private revision = 1;

  constructor(cardNumber: string) {
    this.cardNumber = cardNumber;
  }

  get card(): AccountCard {
    return {
      cardNumber: this.cardNumber,
      memberId: this.memberId,
      status: this.status,
      balanceYen: this.balanceYen,
      pointBalance: this.pointBalance,
      // Here all points expire together, a year after the last were earned.
      pointsExpiring: this.pointBalance,
      pointsExpireOn: this.pointBalance > 0 ? this.pointsExpireOn : null,
      revision: this.revision,
    };
  }

  charge(yen: number): void {
    this.checkActive();
    if (this.balanceYen + yen > MAX_BALANCE_YEN) {
      const limit = MAX_BALANCE_YEN.toLocaleString('en');
      throw new Declined('overLimit', `A card holds at most ¥${limit}.`);
    }
    this.balanceYen += yen;
    this.revision += 1;
  }

  /** Pays from the stored value, and earns points for it. */
  pay(yen: number, occasion: Occasion): void {
    this.checkActive();
    if (yen > this.balanceYen) {
      throw new Declined('lowBalance', 'The balance is too low.');
    }
    this.balanceYen -= yen;
    this.revision += 1;
    if (yen >= YEN_PER_POINT) {
      this.addPoints(Math.floor(yen / YEN_PER_POINT), 'purchase', occasion);
    }
  }

  addPoints(delta: number, reason: Entry['reason'], occasion: Occasion): void {
    this.checkActive();
    if (this.pointBalance + delta < 0) {
      throw new Declined('lowPoints', 'There are too few points.');
    }
    this.entries.push({
      sequence: this.entries.length + 1,
      storeId: occasion.storeId,
      delta,
      reason,
      at: new Date(occasion.at).toISOString(),
    });
    this.pointBalance += delta;
    if (delta > 0) {
      this.pointsExpireOn = addDays(japanDate(occasion.at), POINT_LIFE_DAYS);
    }
    this.revision += 1;
  }

  setStatus(status: Account['status']): void {
    this.status = status;
    this.revision += 1;
  }

  renumber(cardNumber: string): void {
    this.cardNumber = cardNumber;
    this.setStatus('active');
  }

  private checkActive(): void {
    if (this.status !== 'active') {
      throw new Declined('cardSuspended', 'This card is suspended.');
    }
  }
}
