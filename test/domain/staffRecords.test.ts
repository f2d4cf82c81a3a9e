import * as v from 'valibot';
import {
  couponSchema,
  flyerSchema,
  newsSchema,
} from '../../domain/staff/content';
import {isImageUrl, problemsByField} from '../../domain/staff/fields';
import {isInJapan} from '../../domain/staff/japanArea';
import {statusOf} from '../../domain/staff/records';
import {storeSchema} from '../../domain/staff/stores';
import {
  couponInput,
  flyerInput,
  newsInput,
  storeInput,
} from '../support/staffInputs';

const problems = (schema, input) =>
  problemsByField(v.safeParse(schema, input).issues);

test.each([
  ['a barcode that CODE128 cannot hold', {barcode: '割引10'}, 'barcode'],
  ['a barcode too long to scan', {barcode: '1'.repeat(21)}, 'barcodeLength'],
  [
    'an end before its start',
    {endsAt: Date.parse('2020-01-01')},
    'periodOrder',
  ],
  ['a cost of no miles', {milesCost: 0}, 'milesCost'],
  ['a cost of part of a mile', {milesCost: '2.5'}, 'milesCost'],
])('a coupon with %s is refused at that field', (_, change, problem) => {
  expect(problems(couponSchema, couponInput(change))).toEqual({
    [Object.keys(change)[0]]: problem,
  });
});

test('a myStore coupon needs a store', () => {
  expect(problems(couponSchema, couponInput({limitedFor: 'myStore'}))).toEqual({
    storeIds: 'noStores',
  });
});

test('a coupon of another kind drops the stores left in its form', () => {
  expect(
    v.parse(couponSchema, couponInput({storeIds: ['101']})).storeIds,
  ).toBeNull();
});

test('full-width typing gives the same coupon as plain typing', () => {
  const typed = couponInput({barcode: 'ＮＺ－０１', milesCost: '１０'});
  expect(v.parse(couponSchema, typed)).toMatchObject({
    barcode: 'NZ-01',
    milesCost: 10,
  });
});

test.each([
  [20_000, {}],
  [20_001, {bodyHtml: 'bodyLength'}],
])('a news body of %d characters gives the problems %j', (length, expected) => {
  expect(
    problems(newsSchema, newsInput({bodyHtml: 'a'.repeat(length)})),
  ).toEqual(expected);
});

test('news cannot aim at an age range that is upside down', () => {
  expect(
    problems(newsSchema, newsInput({targetAgeMin: 40, targetAgeMax: 30})),
  ).toEqual({targetAgeMax: 'ageOrder'});
});

test('a flyer keeps its pages in order, without blank lines', () => {
  const pages = [' https://a.example/2 ', '', 'https://a.example/1'];
  expect(v.parse(flyerSchema, flyerInput({pages})).pages).toEqual([
    'https://a.example/2',
    'https://a.example/1',
  ]);
});

test('a flyer can run for a single day', () => {
  const oneDay = {validFrom: '2027-01-07', validTo: '2027-01-07'};
  expect(problems(flyerSchema, flyerInput(oneDay))).toEqual({});
});

test('a store with its latitude and longitude swapped is refused', () => {
  expect(problems(storeSchema, storeInput({lat: 139.66, lng: 35.73}))).toEqual({
    lat: 'outsideJapan',
  });
});

test.each([
  ['https://images.example/a.png', true],
  ['http://127.0.0.1:4010/images/a.png', true],
  ['http://images.example/a.png', false],
  ['http://localhost.images.example/a.png', false],
  ['http://localhost:1@images.example/a.png', false],
  ['data:image/png;base64,AAAA', false],
])('whether %s can be an image address is %s', (address, expected) => {
  expect(isImageUrl(address)).toBe(expected);
});

test.each([
  ['Wakkanai', true, 45.41, 141.67],
  ['Nemuro', true, 43.33, 145.58],
  ['Oki', true, 36.21, 133.32],
  ['Tsushima', true, 34.2, 129.29],
  ['Goto', true, 32.69, 128.84],
  ['Yonaguni', true, 24.47, 123],
  ['Chichijima', true, 27.09, 142.19],
  ['Busan', false, 35.18, 129.08],
  ['Vladivostok', false, 43.12, 131.89],
  ['Taipei', false, 25.03, 121.57],
])('whether %s is in Japan is %s', (_, expected, lat, lng) => {
  expect(isInJapan({lat, lng})).toBe(expected);
});

test.each([
  ['scheduled', '2027-01-06T23:59:59+09:00'],
  ['live', '2027-01-07T00:00:00+09:00'],
  ['live', '2027-01-13T23:59:59+09:00'],
  ['ended', '2027-01-14T00:00:00+09:00'],
])('a flyer for 7 to 13 January is %s at %s', (status, time) => {
  const flyer = flyerInput({validFrom: '2027-01-07', validTo: '2027-01-13'});
  expect(statusOf(flyer, Date.parse(time))).toBe(status);
});

test('a withdrawn record is not live within its dates', () => {
  expect(statusOf(newsInput({withdrawn: true}), Date.now())).toBe('withdrawn');
});
