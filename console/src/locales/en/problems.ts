import {
  MAX_AGE,
  MAX_BARCODE_LENGTH,
  MAX_BODY_LENGTH,
  MAX_FLYER_PAGES,
  MAX_MILES_COST,
} from '../../../../domain/staff/content';

export const problems = {
  required: 'Required',
  tooLong: 'This is too long. Shorten it.',
  tooMany: 'Too many are chosen.',
  email: 'Enter an e-mail address.',
  signInCode: 'Enter the six digits.',
  id: 'Use up to 64 letters, digits, - or _, starting with a letter or digit.',
  date: 'Enter a real date.',
  number: 'Enter a number.',
  imageUrl: 'An image address must start with https:// and hold no spaces.',
  periodOrder: 'The end must come after the start.',
  bodyLength: `Shorten this to ${MAX_BODY_LENGTH.toLocaleString()} characters, formatting included.`,
  age: `Enter a whole number from 0 to ${MAX_AGE}.`,
  ageOrder: 'This is below the youngest age.',
  barcode: 'CODE128 holds only Latin letters, digits and plain symbols.',
  barcodeLength: `More than ${MAX_BARCODE_LENGTH} characters will not scan from a phone.`,
  milesCost: `Enter a whole number from 1 to ${MAX_MILES_COST.toLocaleString()}, or leave it empty.`,
  noStores: 'Choose at least one store.',
  tooManyPages: `A flyer holds up to ${MAX_FLYER_PAGES} pages.`,
  brand: 'Use Nazuna Drug or Suzuna Pharmacy.',
  prefecture: 'This is not one of the 47 prefectures.',
  phone: 'Enter one phone number, in digits and hyphens.',
  yesOrNo: 'Use yes or no.',
  outsideJapan:
    'This position is outside Japan. Check the latitude and longitude, and that they are not swapped.',
};

export const failures = {
  noConnection:
    'The server did not answer. Check the connection and try again: nothing is done twice.',
  serverFault: 'Something went wrong on the server. Try again.',
  invalidInput: 'The server refused a value. Check what you entered.',
  notFound: 'That item does not exist, or is no longer live.',
  notStaff:
    'This account is not a staff account. Ask your administrator for access.',
  signInRequired: 'Your sign-in has ended. Sign in again.',
  accountDeleted: 'This account has been deleted.',
  tooManyRequests: 'Too many tries. Wait a while, then try again.',
  codeTooSoon:
    'A code was just sent. Wait half a minute before asking for another.',
  codeWrong: 'That code is not right.',
  codeExpired: 'That code has expired. Get a new one.',
  codeVoid: 'That code no longer works. Get a new one.',
  mailUnavailable: 'The e-mail could not be sent. Try again shortly.',
  pushAlreadySent:
    'This push already went out, with its earlier text. See it under Pushes.',
  idTaken: 'Not saved: this code is already in use.',
  editConflict: 'Not saved: someone else changed this after you opened it.',
};
