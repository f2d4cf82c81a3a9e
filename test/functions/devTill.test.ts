import {charge, till} from '../support/backend';

let cardNumber;

beforeEach(async () => {
  ({cardNumber} = await till({action: 'newCard'}));
});

test('a card can be charged up to ¥50,000', async () => {
  await charge(cardNumber, 49_999);

  expect((await charge(cardNumber, 1)).balanceYen).toBe(50_000);
});

test('a charge past ¥50,000 is refused', async () => {
  await charge(cardNumber, 50_000);

  await expect(charge(cardNumber, 1)).rejects.toThrow('at most ¥50,000');
});

test('an amount may be typed in full width, with a comma', async () => {
  expect((await charge(cardNumber, '￥３，０００')).balanceYen).toBe(3000);
});

test.each([0, -5, 1.5, 'much'])('%j is refused as an amount', async amount => {
  await expect(charge(cardNumber, amount)).rejects.toThrow('whole number');
});

test('paying takes stored value, and earns a point for each ¥100', async () => {
  await charge(cardNumber, 3000);

  expect(await till({action: 'pay', cardNumber, amount: 1280})).toMatchObject({
    balanceYen: 1720,
    pointBalance: 12,
  });
});

test.each([
  ['pay', 'too low'],
  ['usePoints', 'too few'],
])('"%s" is refused on an empty card', async (action, message) => {
  await expect(till({action, cardNumber, amount: 1})).rejects.toThrow(message);
});

test('a suspended card cannot be charged', async () => {
  await till({action: 'suspend', cardNumber});

  await expect(charge(cardNumber, 1)).rejects.toThrow('suspended');
});
