import {randomInt} from 'node:crypto';
import {Account, Declined, type Holder} from './account';

function randomCardNumber(): string {
  return Array.from({length: 16}, () => randomInt(10)).join('');
}

/** The point service's books: which card opens which account, and who holds it. */
export class Ledger {
  /** A replaced number stays, and leads to the account under its new number. */
  private readonly accounts = new Map<string, Account>();

  /** A card as it is handed over the counter: empty, and with no holder on file. */
  open(cardNumber = randomCardNumber()): Account {
    if (this.accounts.has(cardNumber)) {
      throw new Declined('cardExists', 'This card number is taken.');
    }
    const account = new Account(cardNumber);
    this.accounts.set(cardNumber, account);
    return account;
  }

  /** Follows a replaced number to its account. */
  find(cardNumber: string): Account {
    const account = this.accounts.get(cardNumber);
    if (!account) {
      throw new Declined('cardNotFound', 'There is no such card.');
    }
    return account;
  }

  findCurrent(cardNumber: string): Account {
    const account = this.find(cardNumber);
    if (account.cardNumber !== cardNumber) {
      throw new Declined('cardNotFound', 'This card has been replaced.');
    }
    return account;
  }

  replace(account: Account): void {
    account.renumber(randomCardNumber());
    this.accounts.set(account.cardNumber, account);
  }

  issue(memberId: string, holder: Holder): Account {
    const account = this.heldBy(memberId)[0] ?? this.open();
    return Object.assign(account, {memberId, holder});
  }

  link(cardNumber: string, memberId: string, holder: Holder): Account {
    const account = this.findCurrent(cardNumber);
    if (account.memberId !== memberId) {
      checkMayLink(account, holder);
    }
    return Object.assign(account, {memberId, holder});
  }

  unlink(memberId: string, holder: Holder | null): void {
    for (const account of this.heldBy(memberId)) {
      account.memberId = null;
      account.holder = holder ?? account.holder;
    }
  }

  private heldBy(memberId: string): Account[] {
    return [...this.accounts.values()].filter(
      account => account.memberId === memberId,
    );
  }
}

function checkMayLink(account: Account, claimed: Holder): void {
  const {memberId, holder, status} = account;
  if (memberId) {
    throw new Declined('cardLinkedElsewhere', 'Another member has this card.');
  }
  // Whoever finds a lost card must not become its holder.
  if (!holder && status === 'suspended') {
    throw new Declined('cardNotFound', 'This card is suspended.');
  }
  if (
    holder &&
    (holder.phone !== claimed.phone || holder.birthDate !== claimed.birthDate)
  ) {
    throw new Declined('cardHolderMismatch', 'Someone else is on file.');
  }
}
