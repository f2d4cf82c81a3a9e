import {db} from '../../support/admin';
import {call} from '../../support/backend';
import {addCoupon, addNews, edit} from '../../support/content';
import {
  field,
  fill,
  imageUrl,
  loseNextReply,
  press,
  runConsoleAsEditor,
  save,
  shownText,
} from './driver';

const open = runConsoleAsEditor();

async function titlesOnPhones() {
  return (await call('listNews')).items.map(news => news.title).sort();
}

test('a barcode that CODE128 cannot hold is refused at its field', async () => {
  const page = await open('coupons/create');
  await fill(page, {Barcode: '割引10'});
  await press(page, 'Save');

  const message = await page.getByText('CODE128 holds only').getAttribute('id');
  expect(
    await field(page, 'Barcode').getAttribute('aria-describedby'),
  ).toContain(message);
});

test('the coupon list shows how many were acquired and used', async () => {
  const {id: couponId, title} = await addCoupon({imageUrl: imageUrl('a.png')});
  for (const state of ['available', 'acquired', 'used']) {
    await db.collection('userCoupons').add({couponId, state});
  }
  const page = await open('coupons');
  await shownText(page, 'acquired');

  expect(await page.getByRole('row', {name: title}).innerText()).toMatch(
    /2 acquired\s+1 used\s+Live/,
  );
});

test('saving again after a lost reply makes one record', async () => {
  const page = await open('news/create');
  await fill(page, {Title: 'Sale', Body: 'Half price'});
  await loseNextReply(page, 'saveNews');
  await press(page, 'Save');
  await shownText(page, 'The server did not answer');
  await save(page);

  expect(await titlesOnPhones()).toEqual(['Sale']);
});

test('a save over a newer one is refused, and neither text is lost', async () => {
  const {id} = await addNews();
  const page = await open(`news/${id}`);
  await fill(page, {Title: 'Mine'});
  await edit(`news/${id}`, {title: 'Theirs', revision: 1});
  await press(page, 'Save');
  await shownText(page, 'someone else changed this');

  expect(await titlesOnPhones()).toEqual(['Theirs']);
  expect(await field(page, 'Title').inputValue()).toBe('Mine');
});

test('typed text outlasts a refresh, and a leaving that is called off', async () => {
  const {id} = await addNews();
  const page = await open(`news/${id}`);
  await fill(page, {Title: 'Unsaved'});
  await press(page, 'Refresh');
  await page.getByRole('menuitem', {name: 'Coupons'}).click();
  await press(page, '日本語');
  await save(page);

  expect(await titlesOnPhones()).toEqual(['Unsaved']);
});

test('an untouched form is left without a question', async () => {
  const page = await open('news/create');
  await field(page, 'Body').waitFor();
  await page.getByRole('link', {name: 'Cancel'}).click();

  expect(await shownText(page, 'No news yet')).toContain('New news item');
});

test('a copy is saved beside its original', async () => {
  await addNews({title: 'January'});
  const page = await open('news');
  await page.getByRole('link', {name: 'Copy'}).click();
  await fill(page, {Title: 'February'});
  await save(page);

  expect(await titlesOnPhones()).toEqual(['February', 'January']);
});

test('an item that is found by search and withdrawn leaves the phones', async () => {
  await addNews({title: 'Pollen season'});
  await addNews({title: 'Wrong price'});
  const page = await open('news');
  await shownText(page, 'Pollen season');
  await fill(page, {Search: 'ＷＲＯＮＧ'});
  await page.getByText('Pollen season').waitFor({state: 'detached'});
  await press(page, 'Withdraw');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Withdraw'})
    .click();
  await shownText(page, 'Withdrawn 1');

  expect(await titlesOnPhones()).toEqual(['Pollen season']);
});
