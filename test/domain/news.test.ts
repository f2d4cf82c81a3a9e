import {isAimedAt} from '../../domain/news';

const TODAY = '2027-01-07';

describe('a woman in Tokyo who turns 30 today', () => {
  const reader = {
    prefecture: '東京都',
    gender: 'female',
    birthDate: '1997-01-07',
  };

  test.each([
    {},
    {targetPrefectures: ['大阪府', '東京都']},
    {targetGender: 'female'},
    {targetAgeMin: 29},
    {targetAgeMin: 30},
    {targetAgeMax: 30},
    {targetAgeMax: 31},
  ])('gets news aimed at %j', targeting => {
    expect(isAimedAt(targeting, reader, TODAY)).toBe(true);
  });

  test.each([
    {targetPrefectures: ['大阪府']},
    {targetGender: 'male'},
    {targetAgeMin: 31},
    {targetAgeMax: 29},
    {targetPrefectures: ['東京都'], targetGender: 'male'},
  ])('does not get news aimed at %j', targeting => {
    expect(isAimedAt(targeting, reader, TODAY)).toBe(false);
  });
});

describe('a guest', () => {
  test('gets news whose target fields are all empty', () => {
    const targeting = {
      targetPrefectures: [],
      targetGender: null,
      targetAgeMin: null,
      targetAgeMax: null,
    };

    expect(isAimedAt(targeting, null, TODAY)).toBe(true);
  });

  test.each([
    {targetPrefectures: ['東京都']},
    {targetGender: 'unanswered'},
    {targetAgeMin: 0},
    {targetAgeMax: 120},
  ])('does not get news aimed at %j', targeting => {
    expect(isAimedAt(targeting, null, TODAY)).toBe(false);
  });
});
