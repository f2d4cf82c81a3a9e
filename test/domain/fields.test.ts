import * as v from 'valibot';
import {
  cardNumberSchema,
  emailSchema,
  idSchema,
  signInCodeSchema,
} from '../../domain/fields';

const problemOf = (schema, typed) =>
  v.safeParse(schema, typed).issues?.[0].message;

describe('a sign-in code', () => {
  test.each(['123456', '１２３４５６', ' 123 456 ', '123-456'])(
    'typed as "%s" is 123456',
    typed => {
      expect(v.parse(signInCodeSchema, typed)).toBe('123456');
    },
  );

  test.each(['12345', '1234567', '12345a'])('"%s" is refused', typed => {
    expect(problemOf(signInCodeSchema, typed)).toBe('signInCode');
  });
});

describe('a card number', () => {
  test.each(['0123 4567 8901 2345', '０１２３－４５６７－８９０１－２３４５'])(
    'typed as "%s" keeps all 16 digits',
    typed => {
      expect(v.parse(cardNumberSchema, typed)).toBe('0123456789012345');
    },
  );

  test.each([15, 17])('of %i digits is refused', length => {
    expect(problemOf(cardNumberSchema, '1'.repeat(length))).toBe('cardNumber');
  });
});

describe('an e-mail address', () => {
  const addressOf = length => '@example.test'.padStart(length, 'a');

  test.each([' Hana@Example.Test ', 'ｈａｎａ＠ｅｘａｍｐｌｅ．ｔｅｓｔ'])(
    'typed as "%s" is the plain address',
    typed => {
      expect(v.parse(emailSchema, typed)).toBe('hana@example.test');
    },
  );

  test.each([
    'hana',
    'hana@example',
    'a@example.test,b@example.test',
    'a@example.test\nBcc: b@example.test',
  ])('%j is refused', typed => {
    expect(problemOf(emailSchema, typed)).toBe('email');
  });

  test('may have 254 characters', () => {
    expect(problemOf(emailSchema, addressOf(254))).toBeUndefined();
  });

  test('may not have 255 characters', () => {
    expect(problemOf(emailSchema, addressOf(255))).toBe('tooLong');
  });
});

describe('an id', () => {
  test.each(['a', 'store-12_b', 'a'.repeat(64)])('"%s" is accepted', id => {
    expect(v.parse(idSchema, id)).toBe(id);
  });

  test.each(['', 'a/b', '..', '__name__', 'a\n', 'a'.repeat(65), 7])(
    '%j is refused',
    id => {
      expect(problemOf(idSchema, id)).toBe('id');
    },
  );
});
