import {addDays} from '../../domain/time';
import {db} from '../support/admin';
import {call, clearBackend, refusalOf} from '../support/backend';
import {empty} from '../support/content';
import {makeMember, makeStaff} from '../support/people';
import {
  couponInput,
  flyerInput,
  newsInput,
  storeInput,
} from '../support/staffInputs';

const KINDS = [
  ['news', 'saveNews', newsInput],
  ['coupons', 'saveCoupon', couponInput],
  ['flyers', 'saveFlyer', flyerInput],
  ['stores', 'saveStore', storeInput],
] as const;

let staff;
const asStaff = (name, input) => call(name, input, staff);
const newsOnPhones = async () => (await call('listNews')).items;
const withdrawNews = (id, withdrawn) =>
  asStaff('setWithdrawn', {collection: 'news', id, withdrawn});

beforeAll(async () => {
  await clearBackend();
  staff = await makeStaff();
});
beforeEach(() => empty('news', 'coupons', 'flyers', 'stores'));

test.each(KINDS)(
  'a create in %s that is sent again makes one record',
  async (collection, name, input) => {
    const record = input();
    await asStaff(name, record);
    await asStaff(name, record);
    expect((await asStaff('listRecords', {collection})).rows).toMatchObject([
      {id: record.id, revision: 1},
    ]);
  },
);

test.each(KINDS)(
  'a save in %s records who made it and when',
  async (collection, name, input) => {
    const {id} = await asStaff(name, input({updatedBy: 'someone else'}));
    expect(await asStaff('getRecord', {collection, id})).toMatchObject({
      updatedBy: staff.email,
      updatedAt: expect.any(Number),
    });
  },
);

test('a store, which anyone can read, does not name its editor', async () => {
  const {id} = await asStaff('saveStore', storeInput());
  const stored = JSON.stringify((await db.doc(`stores/${id}`).get()).data());
  expect(stored).not.toMatch(new RegExp(`@|${staff.uid}`));
});

test('of two editors who save one revision at once, one is refused', async () => {
  const news = newsInput();
  await asStaff('saveNews', news);
  const refusals = await Promise.all(
    ['a', 'b'].map(formId =>
      refusalOf(
        asStaff('saveNews', {...news, title: formId, revision: 1, formId}),
      ),
    ),
  );
  expect(refusals.sort()).toEqual(['editConflict', null]);
});

test('a form whose reply was lost can be mended and saved again', async () => {
  const news = newsInput({formId: 'a'});
  await asStaff('saveNews', news);
  await asStaff('saveNews', {...news, title: 'Mended'});
  expect(await newsOnPhones()).toMatchObject([{title: 'Mended'}]);
});

test('a new store cannot take the code of another', async () => {
  await asStaff('saveStore', storeInput({id: '101'}));
  expect(
    await refusalOf(
      asStaff('saveStore', storeInput({id: '101', name: '北浜店'})),
    ),
  ).toBe('idTaken');
});

test('a save keeps the fields that the console does not edit', async () => {
  const coupon = couponInput();
  await asStaff('saveCoupon', coupon);
  await db.doc(`coupons/${coupon.id}`).update({campaign: 'winter'});
  await asStaff('saveCoupon', {...coupon, title: 'Renamed', revision: 1});
  expect((await db.doc(`coupons/${coupon.id}`).get()).get('campaign')).toBe(
    'winter',
  );
});

test('news that is withdrawn twice stays off the phones', async () => {
  const {id} = await asStaff('saveNews', newsInput());
  await withdrawNews(id, true);
  await withdrawNews(id, true);
  expect(await newsOnPhones()).toEqual([]);
});

test('withdrawn news can be restored', async () => {
  const {id} = await asStaff('saveNews', newsInput());
  await withdrawNews(id, true);
  await withdrawNews(id, false);
  expect(await newsOnPhones()).toMatchObject([{id}]);
});

test('a form that was open during a withdrawal cannot undo it', async () => {
  const news = newsInput({formId: 'a'});
  await asStaff('saveNews', news);
  await withdrawNews(news.id, true);
  expect(await refusalOf(asStaff('saveNews', {...news, revision: 1}))).toBe(
    'editConflict',
  );
});

test.each([
  ['a script', '<p>Sale<script>steal()</script></p>', '<p>Sale</p>'],
  ['an event handler', '<p onclick="steal()">Sale</p>', '<p>Sale</p>'],
  ['a script link', '<a href=" JavaScript:steal()">Sale</a>', '<a>Sale</a>'],
  ['a frame', 'Sale<iframe src="https://a.example"></iframe>', 'Sale'],
  ['an image without TLS', 'Sale<img src="http://a.example/a.png">', 'Sale'],
])(
  '%s in a news body does not reach the phone',
  async (_, bodyHtml, cleaned) => {
    await asStaff('saveNews', newsInput({bodyHtml}));
    expect(await newsOnPhones()).toMatchObject([{bodyHtml: cleaned}]);
  },
);

test('the formats of the editor reach the phone unchanged', async () => {
  const bodyHtml =
    '<h2>Sale</h2><ul><li><strong>Soap</strong> <a href="https://a.example/">here</a></li></ul>';
  await asStaff('saveNews', newsInput({bodyHtml}));
  expect(await newsOnPhones()).toMatchObject([{bodyHtml}]);
});

test('a summary is the body as plain text', async () => {
  await asStaff(
    'saveNews',
    newsInput({bodyHtml: '<h2>Bath &amp; body</h2><p>Under <b>¥</b>500</p>'}),
  );
  expect(await newsOnPhones()).toMatchObject([
    {summary: 'Bath & body Under ¥500'},
  ]);
});

test('a coupon counts those who acquired it and those who used it', async () => {
  const {id: couponId} = await asStaff('saveCoupon', couponInput());
  const members = await Promise.all([makeMember(), makeMember()]);
  for (const member of members) {
    await call('acquireCoupon', {couponId}, member);
  }
  await call('redeemCoupon', {couponId}, members[0]);

  expect(await asStaff('countCouponUse', {couponIds: [couponId]})).toEqual({
    counts: [{id: couponId, acquired: 2, used: 1}],
  });
});

test('only a flyer that runs on a day covers its stores on that day', async () => {
  const date = flyerInput().validFrom;
  const yesterday = addDays(date, -1);
  for (const changes of [
    {storeIds: ['lastDay'], validTo: date},
    {storeIds: ['ended'], validFrom: yesterday, validTo: yesterday},
    {storeIds: ['scheduled'], validFrom: addDays(date, 1)},
    {storeIds: ['withdrawn'], withdrawn: true},
  ]) {
    await asStaff('saveFlyer', flyerInput(changes));
  }
  expect(await asStaff('listStoresWithFlyer', {date})).toEqual({
    storeIds: ['lastDay'],
  });
});
