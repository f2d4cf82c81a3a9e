import {db} from '../../support/admin';
import {makeMember, makeStaff} from '../../support/people';
import {runConsole, shownText, signInAs} from './driver';

const openWindow = runConsole();

test('a member without the staff role is refused at the door', async () => {
  const page = await openWindow();
  await signInAs(page, (await makeMember()).email);

  expect(await page.getByRole('alert').innerText()).toContain(
    'not a staff account',
  );
  expect(await page.getByRole('menuitem').count()).toBe(0);
});

test('an editor whose role is removed is signed out with the reason', async () => {
  const [page, staff] = await Promise.all([openWindow(), makeStaff()]);
  await signInAs(page, staff.email);
  await shownText(page, 'No flyers yet');
  await db.doc(`roles/${staff.uid}`).delete();
  await page.getByRole('menuitem', {name: 'Coupons'}).click();

  await page.getByRole('heading', {name: 'Sign in'}).waitFor();
  expect(await page.getByRole('alert').innerText()).toContain(
    'not a staff account',
  );
});

test('a Japanese browser gets the console in Japanese', async () => {
  const page = await openWindow({locale: 'ja-JP'});
  expect(
    await page.getByRole('heading', {name: /ログイン|Sign in/}).innerText(),
  ).toBe('ログイン');
});
