import {readFileSync} from 'node:fs';
import {setTimeout as pause} from 'node:timers/promises';
import {db} from '../support/admin';
import {
  backend,
  call,
  clearBackend,
  newestCode,
  refusalOf,
  setFaults,
} from '../support/backend';
import {makeMember} from '../support/people';

let member;
let secrets;
let logStart;

beforeEach(async () => {
  await clearBackend();
  logStart = readFileSync(backend.logFile).length;
  member = await makeMember();
  const {email, idToken, customToken, card, profile} = member;
  // Spaces and quotes may surround a code, but not the digits or the point of a timing.
  const code = `(?<![\\d.])${await newestCode(email)}(?!\\d)`;
  secrets = new RegExp(
    [
      code,
      email,
      idToken,
      customToken,
      card.cardNumber,
      profile.phone,
      profile.street,
    ].join('|'),
  );
});
afterAll(clearBackend);

/** What was logged since the sign-in, once `message` is among it. */
async function logWith(message: string) {
  const log = readFileSync(backend.logFile).subarray(logStart).toString();
  return log.includes(message) ? log : pause(50).then(() => logWith(message));
}

test('a mail failure is logged with nothing personal', async () => {
  await setFaults({mail: 'nonsense'});
  await refusalOf(call('requestCode', {email: member.email}));

  expect(await logWith('Sending mail failed')).not.toMatch(secrets);
});

test('a point service failure is logged with nothing personal', async () => {
  await setFaults({pointService: 'nonsense'});
  await refusalOf(call('refreshCard', {}, member));

  expect(await logWith('/statement failed')).not.toMatch(secrets);
});

describe('a Firestore error that quotes a card number', () => {
  beforeEach(() =>
    db
      .doc(`users/${member.uid}`)
      .update({cardNumber: `${member.card.cardNumber}/damaged`}),
  );

  test('reaches the phone as a bare serverFault', async () => {
    await expect(call('refreshCard', {}, member)).rejects.toHaveProperty(
      'details',
      {reason: 'serverFault'},
    );
  });

  test('is logged by its place in the code, with nothing personal', async () => {
    await refusalOf(call('refreshCard', {}, member));

    expect(await logWith('readCurrentCard')).not.toMatch(secrets);
  });
});
