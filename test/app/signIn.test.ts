import {screen} from '@testing-library/react-native';
import {
  button,
  launchAsGuest,
  network,
  openFromMenu,
  tap,
  type,
} from '../support/app';
import {newestCode} from '../support/backend';
import {makeMember, newEmail} from '../support/people';

async function typeEmail(email: string) {
  const handset = await launchAsGuest();
  await openFromMenu('Sign in or sign up');
  await type('E-mail address', email);
  return handset;
}

async function signInWith(email: string, retype = (code: string) => code) {
  const handset = await typeEmail(email);
  await tap('Send code');
  await screen.findByText('Check your mail');
  await type('Six-digit code', retype(await newestCode(email)));
  await tap('Sign in');
  return handset;
}

test('a new shopper goes on to registration', async () => {
  await signInWith(newEmail());
  expect(await button('Get my card')).toBeOnTheScreen();
});

test('a returning member goes to Home', async () => {
  const {email} = await makeMember();
  await signInWith(email);
  expect(await button('Show your barcode at the till')).toBeOnTheScreen();
});

test('a code typed in full-width digits works', async () => {
  await signInWith(newEmail(), code =>
    code.replace(/\d/g, digit => '０１２３４５６７８９'[digit]),
  );
  expect(await button('Get my card')).toBeOnTheScreen();
});

test('a wrong code shows an error', async () => {
  await signInWith(newEmail(), code =>
    code === '111111' ? '222222' : '111111',
  );
  expect(await screen.findByText(/That code is not right/)).toBeOnTheScreen();
});

test('the sign-in is kept in secure storage, and nowhere else', async () => {
  const {storage, secureStorage} = await signInWith(newEmail());
  await button('Get my card');
  expect(secureStorage.text()).toContain('refreshToken');
  expect(storage.text()).not.toContain('refreshToken');
});

test('a malformed address gets its error under the field', async () => {
  await typeEmail('hanako.example.com');
  await tap('Send code');
  expect(await screen.findByText(/Enter an address such as/)).toBeOnTheScreen();
});

test('with a server that never answers, the button spins and then offers a retry', async () => {
  await typeEmail(newEmail());
  network.hang();
  await tap('Send code');
  expect(
    await screen.findByRole('button', {name: 'Send code', busy: true}),
  ).toBeOnTheScreen();
  expect(await button('Retry')).toBeEnabled();
});

test('a code whose reply was lost is spent, and the retry asks for a new one', async () => {
  network.loseReplyTo('verifyCode');
  await signInWith(newEmail());
  await screen.findByText(/Could not connect/);
  network.reset();
  await tap('Retry');
  expect(await screen.findByText(/That code has expired/)).toBeOnTheScreen();
});

test('a new code cannot be asked for at once', async () => {
  await typeEmail(newEmail());
  await tap('Send code');
  expect(await button(/Send a new code in \d+ s/)).toBeDisabled();
});
