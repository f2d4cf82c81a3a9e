import * as v from 'valibot';
import {idSchema, requiredText} from '../fields';
import {PREFECTURES} from '../prefectures';
import {BRANDS} from '../stores';
import {plainWidth} from '../text';
import {numberSchema, optionalText} from './fields';
import {isInJapan} from './japanArea';
import {saveEntries} from './revisions';

const DASHES = /[‐‑‒–—―−ー]/g;
const PHONE_OR_NOTHING = /^(\+?[\d(][\d\-(). ]{5,})?$/;

export function plainDashes(text: string): string {
  return text.replace(DASHES, '-');
}

function oneLine(maxLength: number): v.GenericSchema<string, string> {
  return v.pipe(
    v.string('required'),
    v.transform(text => plainWidth(text).replace(/\s+/g, ' ')),
    requiredText(maxLength),
  );
}

export const storeSchema = v.pipe(
  v.object(
    {
      ...saveEntries,
      id: v.pipe(oneLine(100), idSchema),
      brand: v.pipe(v.string('required'), v.picklist(BRANDS, 'brand')),
      name: oneLine(100),
      prefecture: v.pipe(
        v.string('required'),
        v.picklist(PREFECTURES, 'prefecture'),
      ),
      address: oneLine(200),
      phone: v.pipe(
        optionalText(30),
        v.transform(text => plainDashes(plainWidth(text))),
        v.regex(PHONE_OR_NOTHING, 'phone'),
        v.transform(text => text || undefined),
      ),
      lat: numberSchema,
      lng: numberSchema,
      hoursText: optionalText(300),
      hasPharmacy: v.nullish(v.boolean('yesOrNo'), false),
      active: v.nullish(v.boolean('yesOrNo'), true),
    },
    'required',
  ),
  v.forward(
    v.partialCheck(
      [['lat'], ['lng']],
      store => isInJapan(store),
      'outsideJapan',
    ),
    ['lat'],
  ),
);
export type StoreSave = v.InferOutput<typeof storeSchema>;
