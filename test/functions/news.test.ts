import {HOUR, MINUTE} from '../../domain/time';
import {call, refusalOf} from '../support/backend';
import {addNews, empty} from '../support/content';
import {makeMember, signIn} from '../support/people';

let member;
beforeAll(async () => {
  member = await makeMember({
    prefecture: '東京都',
    gender: 'female',
    birthDate: '1990-04-15',
  });
});
beforeEach(() => empty('news'));

const idsOf = page => page.items.map(item => item.id);
const listedFor = async reader => idsOf(await call('listNews', {}, reader));

/** Items n0, n1 and so on, each a minute older than the one before. */
function addSeries(count, changesFor = _index => ({})) {
  const newest = Date.now() - HOUR;
  return Promise.all(
    Array.from({length: count}, (_, index) =>
      addNews({
        id: `n${index}`,
        publishedAt: newest - index * MINUTE,
        ...changesFor(index),
      }),
    ),
  );
}

test('news is listed newest first', async () => {
  await addSeries(3);

  expect(await listedFor(null)).toEqual(['n0', 'n1', 'n2']);
});

test('an item reaches its reader without its targeting or its editor', async () => {
  const shown = {
    id: 'a',
    title: 'Sale',
    summary: 'Now',
    bodyHtml: '<p>Now</p>',
    imageUrl: null,
    publishedAt: Date.now() - HOUR,
  };
  await addNews({...shown, targetGender: 'female', updatedBy: 'editor'});

  expect(await call('getNews', {newsId: 'a'}, member)).toEqual(shown);
});

describe.each([
  ['scheduled', {publishedAt: Date.now() + HOUR}],
  ['withdrawn', {withdrawn: true}],
  ['for another prefecture', {targetPrefectures: ['大阪府']}],
  ['for another gender', {targetGender: 'male'}],
  ['for younger people', {targetAgeMax: 19}],
])('news that is %s', (_name, changes) => {
  beforeEach(() => addNews({id: 'hidden', ...changes}));

  test('is not listed', async () => {
    expect(await listedFor(member)).toEqual([]);
  });

  test('cannot be had by its id', async () => {
    expect(await refusalOf(call('getNews', {newsId: 'hidden'}, member))).toBe(
      'notFound',
    );
  });
});

describe('targeted news', () => {
  beforeEach(() =>
    addNews({
      id: 'aimed',
      targetPrefectures: ['東京都'],
      targetGender: 'female',
      targetAgeMin: 30,
    }),
  );

  test('is listed for a member who matches', async () => {
    expect(await listedFor(member)).toEqual(['aimed']);
  });

  test('is not listed for a guest', async () => {
    expect(await listedFor(null)).toEqual([]);
  });

  test('is not listed for someone who has not registered', async () => {
    expect(await listedFor(await signIn())).toEqual([]);
  });
});

describe('paging', () => {
  test('a page is full although the newest 30 items are aimed at others', async () => {
    await addSeries(45, index => (index < 30 ? {targetGender: 'male'} : {}));

    expect(await listedFor(member)).toHaveLength(10);
  });

  test('exactly ten items make one page', async () => {
    await addSeries(10);

    expect((await call('listNews')).cursor).toBeNull();
  });

  test('items published at the same instant each come once', async () => {
    const publishedAt = Date.now() - HOUR;
    const added = await addSeries(11, () => ({publishedAt}));

    const first = await call('listNews');
    const second = await call('listNews', {cursor: first.cursor});

    expect([...idsOf(first), ...idsOf(second)].sort()).toEqual(
      added.map(item => item.id).sort(),
    );
  });

  test.each(['unknown', 'a/b', '__x__'])(
    'the cursor "%s" is refused',
    async cursor => {
      expect(await refusalOf(call('listNews', {cursor}))).toBe('invalidInput');
    },
  );
});
