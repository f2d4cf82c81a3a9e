import {db, everythingStored} from '../support/admin';
import {
  backend,
  call,
  clearBackend,
  newestCode,
  refusalOf,
  setFaults,
} from '../support/backend';
import {newEmail, signIn} from '../support/people';
import {setTurnsTaken} from '../support/rateLimits';

let email;

beforeEach(async () => {
  await clearBackend();
  email = newEmail();
});
afterAll(clearBackend);

const request = () => call('requestCode', {email});

async function endCoolDown() {
  const [stored] = await db.collection('signInCodes').listDocuments();
  await stored.update({mayResendAt: new Date(0)});
}

async function requestFrom(forwardedFor: string) {
  const response = await fetch(`${backend.functions}/requestCode`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      'x-forwarded-for': forwardedFor,
    },
    body: JSON.stringify({data: {email: newEmail()}}),
  });
  return (await response.json()).error?.details.reason ?? null;
}

test('the mail gives a six-digit code in Japanese and in English', async () => {
  await request();

  const mail = await fetch(`${backend.standIns}/inbox/${email}`);
  expect(await mail.text()).toMatch(
    /確認コード: (\d{6})\n.*sign-in code: \1\n/s,
  );
});

test('neither the code nor the address is stored', async () => {
  await request();

  const code = await newestCode(email);
  expect(await everythingStored()).not.toMatch(
    new RegExp(`\\b${code}\\b|${email}`),
  );
});

test('the answer is the same with and without an account', async () => {
  const known = await signIn();

  expect(await call('requestCode', {email: known.email})).toEqual(
    await request(),
  );
});

test.each([
  'shopper',
  'a@example.com, b@example.com',
  'a@example.com\r\nBcc: b@example.com',
])('%j is refused as an address', async typed => {
  expect(await refusalOf(call('requestCode', {email: typed}))).toBe(
    'invalidInput',
  );
});

test('a second request within the cool-down is refused', async () => {
  await request();

  expect(await refusalOf(request())).toBe('codeTooSoon');
});

test('of racing requests, one sends a code', async () => {
  const refusals = await Promise.all([1, 2, 3].map(() => refusalOf(request())));

  expect(refusals.sort()).toEqual(['codeTooSoon', 'codeTooSoon', null]);
});

test('a new code replaces the one before', async () => {
  await request();
  const code = await newestCode(email);
  await endCoolDown();
  await request();

  expect(await refusalOf(call('verifyCode', {email, code}))).toBe('codeWrong');
});

test('an address gets ten codes a day', async () => {
  const refusals = [];
  while (refusals.length < 11) {
    refusals.push(await refusalOf(request()));
    await endCoolDown();
  }

  expect(refusals).toEqual([...Array(10).fill(null), 'tooManyRequests']);
});

test("signing in starts the address's count again", async () => {
  await request();
  await setTurnsTaken('codesPerAddress', 10);
  await call('verifyCode', {email, code: await newestCode(email)});

  expect(await refusalOf(request())).toBeNull();
});

test.each([
  [
    "a caller's 500th code of the hour is sent",
    499,
    '192.0.2.1',
    '192.0.2.1',
    null,
  ],
  [
    "a caller's 501st is refused",
    500,
    '192.0.2.1',
    '192.0.2.1',
    'tooManyRequests',
  ],
  [
    "one caller's cap leaves another alone",
    500,
    '192.0.2.1',
    '192.0.2.2',
    null,
  ],
  [
    'claiming another address does not lift the cap',
    500,
    '192.0.2.1',
    '192.0.2.2, 192.0.2.1',
    'tooManyRequests',
  ],
  [
    'one IPv6 network is one caller',
    500,
    '2001:db8:1:2::a',
    '2001:db8:1:2::b',
    'tooManyRequests',
  ],
])('%s', async (_title, taken, first, next, refusal) => {
  await requestFrom(first);
  await setTurnsTaken('codesPerCaller', taken);

  expect(await requestFrom(next)).toBe(refusal);
});

test.each(['down', 'hanging', 'nonsense'])(
  'a mail server with the fault "%s" gives mailUnavailable',
  async mail => {
    await setFaults({mail});

    expect(await refusalOf(request())).toBe('mailUnavailable');
  },
);

test('a failed mail can be retried at once', async () => {
  await setFaults({mail: 'down'});
  await refusalOf(request());
  await setFaults({});

  expect(await refusalOf(request())).toBeNull();
});

test('a failed mail leaves the earlier code working', async () => {
  await request();
  await endCoolDown();
  await setFaults({mail: 'down'});
  await refusalOf(request());

  const code = await newestCode(email);
  expect(await refusalOf(call('verifyCode', {email, code}))).toBeNull();
});
