import {packStores, unpackStores} from '../../domain/storeDirectory';
import {hasRoomForStore} from '../../domain/stores';

const listed = {
  id: 'shibuya',
  brand: 'brandA',
  name: '渋谷店',
  prefecture: '東京都',
  address: '東京都渋谷区道玄坂2-1',
  lat: 35.6595,
  lng: 139.7005,
  hoursText: '9:00–22:00',
  hasPharmacy: true,
};

test('a member with four stores has room for a fifth', () => {
  expect(hasRoomForStore(['a', 'b', 'c', 'd'])).toBe(true);
});

test('a member with five stores has no room for a sixth', () => {
  expect(hasRoomForStore(['a', 'b', 'c', 'd', 'e'])).toBe(false);
});

describe('the packed directory', () => {
  test('gives back a store without the record of who edited it', () => {
    const packed = packStores([{...listed, active: true, updatedBy: 'editor'}]);

    expect(unpackStores(packed)).toEqual([listed]);
    expect(packed).not.toContain('editor');
  });

  test('leaves closed stores out', () => {
    expect(unpackStores(packStores([{...listed, active: false}]))).toEqual([]);
  });

  test.each(['[{"id":', '[{"id":"a"}]'])(
    'refuses the damaged text %s',
    text => {
      expect(() => unpackStores(text)).toThrow();
    },
  );
});
