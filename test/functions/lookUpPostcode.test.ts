import {call} from '../support/backend';

async function addressOf(postcode: string) {
  return (await call('lookUpPostcode', {postcode})).address;
}

test.each(['1500001', '〒１５０−０００１'])(
  '%s is Jingumae in Shibuya',
  async postcode => {
    expect(await addressOf(postcode)).toEqual({
      prefecture: '東京都',
      city: '渋谷区',
    });
  },
);

test('a leading zero is kept', async () => {
  expect(await addressOf('0600042')).toMatchObject({
    prefecture: '北海道',
    city: '札幌市中央区',
  });
});

test('an unknown postcode suggests nothing', async () => {
  expect(await addressOf('0000000')).toBeNull();
});

test('a postcode that spans two prefectures suggests nothing', async () => {
  expect(await addressOf('4980000')).toBeNull();
});
