import * as v from 'valibot';
import {idSchema, requiredText} from '../fields';
import {plainWidth} from '../text';
import {startOfDay} from '../time';

export const MAX_STORES = 10_000;

const HTTPS_ADDRESS = /^https:\/\/[^\s/?#@\\]+(\/\S*)?$/i;
const LOOPBACK_ADDRESS =
  /^http:\/\/(127\.0\.0\.1|localhost|\[::1\])(:\d+)?(\/\S*)?$/i;

export function isImageUrl(address: string): boolean {
  return HTTPS_ADDRESS.test(address) || LOOPBACK_ADDRESS.test(address);
}

export const imageUrlSchema = v.pipe(
  requiredText(2000),
  v.check(isImageUrl, 'imageUrl'),
);

export const instantSchema = v.pipe(
  v.number('required'),
  v.integer('date'),
  v.minValue(startOfDay('2000-01-01'), 'date'),
  v.maxValue(startOfDay('2100-01-01'), 'date'),
);

/** A number, or the text of one in either width. */
export const numberSchema = v.pipe(
  v.union([v.number(), v.string()], 'required'),
  v.transform(typed => plainWidth(String(typed))),
  v.nonEmpty('required'),
  v.toNumber('number'),
  v.finite('number'),
);

export function wholeNumber(
  min: number,
  max: number,
  problem: string,
): v.GenericSchema<number | string, number> {
  return v.pipe(
    numberSchema,
    v.integer(problem),
    v.minValue(min, problem),
    v.maxValue(max, problem),
  );
}

export function optionalText(
  maxLength: number,
): v.NullishSchema<v.GenericSchema<string>, ''> {
  return v.nullish(
    v.pipe(v.string(), v.trim(), v.maxLength(maxLength, 'tooLong')),
    '',
  );
}

export const storeIdsSchema = v.pipe(
  v.array(idSchema, 'noStores'),
  v.maxLength(MAX_STORES, 'tooMany'),
  v.transform(ids => [...new Set(ids)]),
);

/** The code of each wrong field's first problem. */
export function problemsByField(
  issues: readonly v.BaseIssue<unknown>[] = [],
): Record<string, string> {
  const problems: Record<string, string> = {};
  for (const issue of issues) {
    problems[String(issue.path?.[0].key)] ??= issue.message;
  }
  return problems;
}
