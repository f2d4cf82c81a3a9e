import * as v from 'valibot';
import {profileSchema} from '../../domain/profile';

const schema = profileSchema('2027-01-07');
const HANA = {
  familyName: '山田',
  givenName: '花',
  postcode: '1500001',
  prefecture: '東京都',
  city: '渋谷区',
  street: '神宮前1-2-3',
  phone: '09012345678',
  birthDate: '1990-04-05',
  gender: 'female',
};

const problemsOf = changes => {
  const {issues} = v.safeParse(
    schema,
    {...HANA, ...changes},
    {abortPipeEarly: true},
  );
  return issues ? v.flatten(issues).nested : {};
};

test.each([
  ['phone', '０９０ー１２３４ー５６７８'],
  ['phone', '090 (1234) 5678'],
  ['phone', '+81 90-1234-5678'],
  ['postcode', '150−0001'],
  ['postcode', '〒１５０－０００１'],
  ['birthDate', '1990/4/5'],
  ['birthDate', '１９９０年４月５日'],
  ['birthDate', '19900405'],
  ['familyName', '\u3000山田 '],
])(
  'a %s typed as "%s" gives the same profile as clean input',
  (field, typed) => {
    expect(v.parse(schema, {...HANA, [field]: typed})).toEqual(HANA);
  },
);

test.each(Object.keys(HANA))('%s is required', field => {
  expect(problemsOf({[field]: ' '})).toEqual({[field]: ['required']});
});

test.each([
  ['phone', '0312345678'],
  ['birthDate', '2027-01-06'],
  ['birthDate', '1900-01-01'],
  ['gender', 'unanswered'],
])('the %s %s is accepted', (field, typed) => {
  expect(problemsOf({[field]: typed})).toEqual({});
});

test.each([
  ['phone', '031234567', 'phone'],
  ['phone', '090123456789', 'phone'],
  ['phone', '090-1234-567x', 'phone'],
  ['postcode', '150000', 'postcode'],
  ['postcode', '15000012', 'postcode'],
  ['birthDate', '2027-01-07', 'birthDateNotPast'],
  ['birthDate', '2027-01-08', 'birthDateNotPast'],
  ['birthDate', '1899-12-31', 'date'],
  ['birthDate', '1990-02-30', 'date'],
  ['birthDate', '04/05/1990', 'date'],
  ['prefecture', 'Atlantis', 'required'],
])('the %s %s is refused as "%s"', (field, typed, problem) => {
  expect(problemsOf({[field]: typed})).toEqual({[field]: [problem]});
});

describe.each([
  ['familyName', 50],
  ['givenName', 50],
  ['city', 100],
  ['street', 200],
])('%s', (field, limit) => {
  test(`may have ${limit} characters`, () => {
    expect(problemsOf({[field]: 'あ'.repeat(limit)})).toEqual({});
  });

  test('may not have one more', () => {
    expect(problemsOf({[field]: 'あ'.repeat(limit + 1)})).toEqual({
      [field]: ['tooLong'],
    });
  });
});

test('fields that a profile does not have are dropped', () => {
  expect(v.parse(schema, {...HANA, role: 'staff'})).toEqual(HANA);
});
