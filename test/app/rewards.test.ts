import {screen} from '@testing-library/react-native';
import {button, launchAs, openTab, tap} from '../support/app';
import {addCoupon, giveMiles, mileDeltas} from '../support/content';
import {makeMember} from '../support/people';

async function openMilesWith(miles: number) {
  const [member] = await Promise.all([
    makeMember(),
    addCoupon({title: 'Hand cream', milesCost: 10}),
  ]);
  await giveMiles(member.uid, miles);
  await launchAs(member);
  await openTab('Miles');
  return member;
}

test('the Miles screen shows how far the next reward is', async () => {
  await openMilesWith(7);
  expect(
    await screen.findByText('3 more miles for “Hand cream”'),
  ).toBeOnTheScreen();
});

test('with too few miles, a reward says how many are missing', async () => {
  await openMilesWith(9);
  await tap('Hand cream');
  expect(await screen.findByText('You need 1 more mile')).toBeOnTheScreen();
  expect(await button('Get for 10 miles')).toBeDisabled();
});

test('nothing is spent before the confirmation', async () => {
  const {uid} = await openMilesWith(10);
  await tap('Hand cream');
  await tap('Get for 10 miles');
  await screen.findByText('Spend 10 miles?');
  expect(await mileDeltas(uid)).toEqual([10]);
});

test('a reward that was got shows in the mile history', async () => {
  await openMilesWith(10);
  await tap('Hand cream');
  await tap('Get for 10 miles');
  await tap('Spend miles');
  await button('Use');
  await tap('Back');
  expect(await screen.findByText('−10')).toBeOnTheScreen();
});
