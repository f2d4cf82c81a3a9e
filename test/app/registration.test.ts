import {screen, waitFor} from '@testing-library/react-native';
import {documentsOf} from '../support/admin';
import {
  button,
  fillProfile,
  network,
  openRegistration,
  tap,
  type,
} from '../support/app';
import {setFaults} from '../support/backend';
import {makeMember} from '../support/people';

let person;
beforeEach(async () => {
  person = await openRegistration();
});

test('an empty form marks all nine fields as required', async () => {
  await tap('Get my card');
  expect(await screen.findAllByText('This is required')).toHaveLength(9);
});

test('full-width digits and other dashes are saved as plain numbers', async () => {
  await fillProfile({
    Phone: '０９０ー１２３４ー５６７８',
    Postcode: '150−0001',
  });
  await tap('Get my card');
  await button('Charge');
  expect(await documentsOf('profiles', person.uid)).toMatchObject([
    {phone: '09012345678', postcode: '1500001'},
  ]);
});

test('text is not rewritten while it is being composed', async () => {
  for (const stage of ['ｙ', 'やｍ', 'やまだ', '山田']) {
    await type('Family name', stage);
    expect(screen.getByLabelText('Family name')).toHaveDisplayValue(stage);
  }
});

test('the form keeps what was typed when the point service is down', async () => {
  await setFaults({pointService: 'down'});
  await fillProfile({'Family name': '佐藤'});
  await tap('Get my card');
  await screen.findByText(/The card service is not answering/);
  expect(screen.getByLabelText('Family name')).toHaveDisplayValue('佐藤');
});

test('another member’s card is refused with its message', async () => {
  const {card} = await makeMember();
  await fillProfile({'Card number (optional)': card.cardNumber});
  await tap('Get my card');
  expect(
    await screen.findByText('This card is linked to another account'),
  ).toBeOnTheScreen();
});

test('going back with typed text asks first', async () => {
  await type('Family name', '佐藤');
  await tap('Back');
  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('the date picker fills in the date of birth', async () => {
  await tap('Pick from a calendar');
  await tap('Pick 1985-01-01');
  expect(screen.getByLabelText('Date of birth')).toHaveDisplayValue(
    '1985-01-01',
  );
});

describe('a postcode', () => {
  const prefectureBecomes = (text: string) =>
    waitFor(() =>
      expect(screen.getByLabelText('Prefecture')).toHaveAccessibilityValue({
        text,
      }),
    );

  test('fills in the prefecture and city', async () => {
    await type('Postcode', '150-0001');
    await prefectureBecomes('Tokyo');
    expect(screen.getByLabelText('City')).toHaveDisplayValue('渋谷区');
  });

  test('leaves a city that was typed', async () => {
    await type('City', 'Shibuya');
    await type('Postcode', '150-0001');
    await prefectureBecomes('Tokyo');
    expect(screen.getByLabelText('City')).toHaveDisplayValue('Shibuya');
  });

  test('that is unknown does not block registration', async () => {
    await fillProfile({Postcode: '0000000'});
    await tap('Get my card');
    expect(await button('Charge')).toBeOnTheScreen();
  });

  test('whose look-up never answers does not block registration', async () => {
    network.holdReplyTo('lookUpPostcode');
    await fillProfile();
    await tap('Get my card');
    expect(await button('Charge')).toBeOnTheScreen();
  });
});
