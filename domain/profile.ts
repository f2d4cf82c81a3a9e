import * as v from 'valibot';
import {dateSchema, postcodeSchema, requiredText} from './fields';
import {PREFECTURES} from './prefectures';
import {domesticPhone} from './text';
import type {JapanDate} from './time';

export const GENDERS = ['female', 'male', 'other', 'unanswered'] as const;
export type Gender = (typeof GENDERS)[number];

export const EARLIEST_BIRTH_DATE = '1900-01-01';

export const storedProfileSchema = v.object({
  familyName: v.string(),
  givenName: v.string(),
  postcode: v.string(),
  prefecture: v.picklist(PREFECTURES),
  city: v.string(),
  street: v.string(),
  phone: v.string(),
  birthDate: v.string(),
  gender: v.picklist(GENDERS),
});
export type Profile = v.InferOutput<typeof storedProfileSchema>;

/** A profile as it stands in a form, before any check. */
export type TypedProfile = Record<keyof Profile, string>;

/** firestore.rules holds the same limits for an owner's edits. */
export function profileSchema(
  today: JapanDate,
): v.GenericSchema<TypedProfile, Profile> {
  return v.object({
    familyName: requiredText(50),
    givenName: requiredText(50),
    postcode: postcodeSchema,
    prefecture: v.pipe(
      v.string('required'),
      v.picklist(PREFECTURES, 'required'),
    ),
    city: requiredText(100),
    street: requiredText(200),
    phone: v.pipe(
      requiredText(40),
      v.transform(domesticPhone),
      v.regex(/^\d{10,11}$/, 'phone'),
    ),
    birthDate: v.pipe(
      dateSchema,
      v.minValue(EARLIEST_BIRTH_DATE, 'date'),
      v.ltValue(today, 'birthDateNotPast'),
    ),
    gender: v.pipe(v.string('required'), v.picklist(GENDERS, 'required')),
  });
}
