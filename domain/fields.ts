import * as v from 'valibot';
import {compactNumber, dashedDate, plainWidth} from './text';
import {isRealDate} from './time';

// A check's message is a code, which each screen shows in its own language.

export function requiredText(
  maxLength: number,
): v.GenericSchema<string, string> {
  return v.pipe(
    v.string('required'),
    v.trim(),
    v.nonEmpty('required'),
    v.maxLength(maxLength, 'tooLong'),
  );
}

function digits(
  count: number,
  problem: string,
): v.GenericSchema<string, string> {
  return v.pipe(
    requiredText(40),
    v.transform(compactNumber),
    v.digits(problem),
    v.length(count, problem),
  );
}

export const signInCodeSchema = digits(6, 'signInCode');
export const postcodeSchema = digits(7, 'postcode');
export const cardNumberSchema = digits(16, 'cardNumber');

export const emailSchema = v.pipe(
  requiredText(254),
  v.transform(plainWidth),
  v.toLowerCase(),
  v.rfcEmail('email'),
  v.regex(/@.+\./, 'email'),
);

export const dateSchema = v.pipe(
  requiredText(40),
  v.transform(dashedDate),
  v.check(isRealDate, 'date'),
);

/** Safe as one segment of a Firestore path, or of a link. */
export const idSchema = v.pipe(
  v.string('id'),
  v.regex(/^[A-Za-z0-9][\w-]{0,63}$/, 'id'),
);
