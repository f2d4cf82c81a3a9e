import {
  ENGLISH_PREFECTURE_NAMES,
  PREFECTURES,
  type Prefecture,
} from '../../prefectures';
import {BRAND_NAMES, BRANDS, type Store} from '../../stores';
import {plainDashes} from '../stores';
import {comparable, type StoreRow} from './headings';

/** Text that means nothing here stays as it is, for the store's rules to refuse. */
export type CellValues = Partial<Record<keyof Store, string | boolean>>;

const YES = /^(yes|y|true|1|open|はい|あり|有り?|併設|営業中|[○◯〇●✓])$/i;
const NO = /^(no|n|false|0|closed|いいえ|なし|無し?|閉店|[×✕x-])$/i;
const TWO_NUMBERS = /^\(?([\d.]+)[\s,、;/]+([\d.]+)\)?$/;
// A spreadsheet takes a phone number for a number, and drops its first zero.
const PHONE_WITHOUT_ZERO = /^[1-9]\d{8,9}$/;

const BRAND_SPELLINGS = new Map(
  BRANDS.flatMap(brand =>
    [brand, BRAND_NAMES[brand].en, BRAND_NAMES[brand].ja].map(
      name => [comparable(name), brand] as const,
    ),
  ),
);

const PREFECTURE_SPELLINGS = new Map(
  PREFECTURES.flatMap(prefecture =>
    [
      prefecture,
      prefecture.replace(/[都府県]$/, ''),
      ...['', 'prefecture', 'to', 'fu', 'ken'].map(
        suffix => ENGLISH_PREFECTURE_NAMES[prefecture] + suffix,
      ),
    ].map(name => [comparable(name), prefecture] as const),
  ),
);

export function prefectureIn(address: string): Prefecture | undefined {
  const afterPostcode = address.replace(/^[〒\d\s-]+/, '');
  return PREFECTURES.find(prefecture => afterPostcode.startsWith(prefecture));
}

function yesOrNo(text: string): boolean | string {
  if (YES.test(text)) {
    return true;
  }
  return NO.test(plainDashes(text)) ? false : text;
}

function dashAsNothing(text: string): string {
  return plainDashes(text) === '-' ? '' : text;
}

function phone(text: string): string {
  return PHONE_WITHOUT_ZERO.test(text) ? `0${text}` : dashAsNothing(text);
}

// No coordinate reaches a thousand, so a comma can only be a decimal mark.
function degrees(text: string): string {
  return text.replace(',', '.').replace(/[°度]$/, '');
}

/** The fields that a row gives. One that it leaves blank is not in the result. */
export function cellValues({
  position,
  ...cells
}: StoreRow['cells']): CellValues {
  const pair = TWO_NUMBERS.exec(position ?? '');
  const lat = cells.lat ?? pair?.[1] ?? position;
  const lng = cells.lng ?? pair?.[2] ?? position;
  const prefecture = cells.prefecture ?? prefectureIn(cells.address ?? '');

  const values: CellValues = {
    ...cells,
    brand:
      cells.brand &&
      (BRAND_SPELLINGS.get(comparable(cells.brand)) ?? cells.brand),
    prefecture:
      prefecture &&
      (PREFECTURE_SPELLINGS.get(comparable(prefecture)) ?? prefecture),
    phone: cells.phone && phone(cells.phone),
    hoursText: cells.hoursText && dashAsNothing(cells.hoursText),
    lat: lat && degrees(lat),
    lng: lng && degrees(lng),
    hasPharmacy: cells.hasPharmacy && yesOrNo(cells.hasPharmacy),
    active: cells.active && yesOrNo(cells.active),
  };
  return Object.fromEntries(
    Object.entries(values).filter(([, value]) => value !== undefined),
  );
}
