import fc from 'fast-check';
import {metresBetween} from '../../domain/distance';
import {
  indexStores,
  nearestFirst,
  searchStores,
} from '../../domain/storeSearch';

const store = fields => ({
  id: 'id',
  brand: 'brandA',
  name: '本店',
  prefecture: '北海道',
  address: '',
  lat: 35,
  lng: 139,
  hoursText: '',
  hasPharmacy: false,
  ...fields,
});

const namesFound = (stores, keywords: string) =>
  searchStores(indexStores(stores.map(store)), {keywords}).map(
    ({name}) => name,
  );

test.each([
  ['ｓｈｉｂｕｙａ', 'Shibuya'],
  ['すすきの', 'ススキノ店'],
  ['ｽｽｷﾉ', 'すすきの店'],
  ['北24条', '北２４条店'],
  ['緑ケ丘', '緑ヶ丘店'],
  ['緑が丘', '緑ヶ丘店'],
  ['が丘', '緑ヶ丘店'],
  ['１ー２', '港町1-2店'],
  ['札幌　駅前', '札幌北口駅前店'],
])('%s finds %s', (keywords, name) => {
  expect(namesFound([{name}, {name: '別の店'}], keywords)).toEqual([name]);
});

test('京都 does not find Tokyo', () => {
  const stores = [
    {name: '銀座店', prefecture: '東京都', address: '東京都中央区'},
    {name: '四条店', prefecture: '京都府'},
  ];
  expect(namesFound(stores, '京都')).toEqual(['四条店']);
});

test('a prefecture is found by its English name', () => {
  expect(
    namesFound([{name: '梅田店', prefecture: '大阪府'}, {}], 'osaka'),
  ).toEqual(['梅田店']);
});

test('a match by name comes before a match by address', () => {
  expect(
    namesFound([{name: '港店', address: '函館市'}, {name: '函館店'}], '函館'),
  ).toEqual(['函館店', '港店']);
});

test('the order by nearness agrees with the distances that are shown', () => {
  const inJapan = fc.record({
    lat: fc.double({min: 24, max: 46, noNaN: true}),
    lng: fc.double({min: 123, max: 146, noNaN: true}),
  });
  fc.assert(
    fc.property(inJapan, inJapan, inJapan, (from, a, b) => {
      const [near, far] = nearestFirst(indexStores([store(a), store(b)]), from);
      expect(metresBetween(from, near.store)).toBeLessThan(
        metresBetween(from, far.store) + 1,
      );
    }),
    {seed: 7},
  );
});
