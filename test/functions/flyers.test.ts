import {call} from '../support/backend';
import {addFlyer, day, empty, setMyStores} from '../support/content';
import {makeMember} from '../support/people';

let member;
beforeAll(async () => {
  member = await makeMember();
});
beforeEach(() => empty('flyers', 'myStores'));

const listedFor = async reader =>
  (await call('listFlyers', {}, reader)).items.map(item => item.id);

test.each([
  ['first', {validFrom: day(0)}],
  ['last', {validTo: day(0)}],
])('a flyer is listed on its %s day', async (_name, dates) => {
  await addFlyer({id: 'a', ...dates});

  expect(await listedFor(null)).toEqual(['a']);
});

test.each([
  ['starts tomorrow', {validFrom: day(1)}],
  ['ended yesterday', {validTo: day(-1)}],
  ['was withdrawn', {withdrawn: true}],
])('a flyer that %s is not listed', async (_name, changes) => {
  await addFlyer(changes);

  expect(await listedFor(null)).toEqual([]);
});

describe('with flyers for Osaka and Tokyo', () => {
  beforeEach(async () => {
    await addFlyer({id: 'osaka', storeIds: ['umeda']});
    await addFlyer({id: 'tokyo', storeIds: ['shibuya', 'ebisu']});
  });

  test('a member gets the flyer of their stores, once', async () => {
    await setMyStores(member.uid, ['shibuya', 'ebisu']);

    expect(await listedFor(member)).toEqual(['tokyo']);
  });

  test('a member with no stores gets both', async () => {
    expect(await listedFor(member)).toEqual(['osaka', 'tokyo']);
  });

  test('only the number of stores travels', async () => {
    const [, tokyo] = (await call('listFlyers')).items;

    expect(tokyo.storeCount).toBe(2);
    expect(tokyo).not.toHaveProperty('storeIds');
  });
});

test('the twenty-first flyer is on a second page', async () => {
  await Promise.all(Array.from({length: 21}, () => addFlyer()));

  const first = await call('listFlyers');
  const second = await call('listFlyers', {cursor: first.cursor});

  expect([first.items.length, second.items.length, second.cursor]).toEqual([
    20,
    1,
    null,
  ]);
});
