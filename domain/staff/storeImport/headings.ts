import {plainWidth} from '../../text';
import {MAX_STORES} from '../fields';

export interface SheetRow {
  /** As a spreadsheet numbers it, from 1. */
  number: number;
  cells: string[];
}

// Each as `comparable` leaves it. "No." is not an id: it only counts the rows.
const HEADINGS = {
  id: 'id storeid shopid code storecode shopcode storenumber storeno 店舗id 店舗コード 店コード 店舗番号 店舗no 店番 コード',
  brand: 'brand brandname banner ブランド ブランド名 屋号',
  name: 'name storename shopname 店舗名 店舗名称 店名 名称 名前 薬局名',
  prefecture: 'prefecture pref 都道府県 都道府県名 県名',
  address: 'address storeaddress streetaddress 住所 店舗住所 所在地',
  phone:
    'phone phonenumber phoneno tel telephone telephonenumber 電話 電話番号',
  hoursText: 'hours hourstext openinghours businesshours 営業時間 開局時間',
  lat: 'lat latitude 緯度',
  lng: 'lng lon long longitude 経度',
  position: 'location coordinates latlng latlon latlong 緯度経度 座標 位置',
  hasPharmacy: 'pharmacy haspharmacy 調剤 調剤薬局 調剤併設 調剤有無 薬局',
  active: 'active open 営業中 営業状況',
};

export type Column = keyof typeof HEADINGS;
const COLUMNS = Object.keys(HEADINGS) as Column[];

const MAX_TITLE_ROWS = 50;
// "# a note" or "#type", but not a spreadsheet's "#N/A" or a store's "#12".
const COMMENT = /^#[\sa-z]/;

export interface StoreRow {
  number: number;
  /** A blank cell is left out. */
  cells: Partial<Record<Column, string>>;
  /** Text stands past the last heading, so the cells may have slid sideways. */
  overflows: boolean;
}

export interface StoreTable {
  rows: StoreRow[];
  ignoredHeadings: string[];
}

export interface TableProblem {
  problem:
    | 'noHeadings'
    | 'noKeyColumns'
    | 'repeatedHeading'
    | 'noRows'
    | 'tooManyRows';
  /** The headings that the problem is about. */
  headings?: string;
}

/** Drops width, case, spaces, punctuation and a note in brackets. */
export function comparable(text: string): string {
  return plainWidth(text)
    .toLowerCase()
    .replace(/\([^()]*\)|[^\p{L}\p{N}]/gu, '');
}

function columnOf(heading: string): Column | undefined {
  const wanted = comparable(heading);
  return COLUMNS.find(column => HEADINGS[column].split(' ').includes(wanted));
}

export function findHeadingRow(sheet: SheetRow[]): SheetRow | undefined {
  const top = sheet.slice(0, MAX_TITLE_ROWS + 1);
  const scores = top.map(
    row => new Set(row.cells.map(columnOf).filter(Boolean)).size,
  );
  const best = Math.max(...scores);
  return best >= 2 ? top[scores.indexOf(best)] : undefined;
}

function headingProblem(headings: string[]): TableProblem | null {
  const named = (column: Column): string[] =>
    headings.filter(heading => columnOf(heading) === column);
  const has = (column: Column): boolean => named(column).length > 0;

  const repeated = COLUMNS.map(named).find(found => found.length > 1);
  if (repeated) {
    return {problem: 'repeatedHeading', headings: repeated.join(', ')};
  }
  return has('id') || (has('name') && has('address'))
    ? null
    : {problem: 'noKeyColumns', headings: headings.filter(Boolean).join(', ')};
}

function toStoreRow(row: SheetRow, columns: (Column | undefined)[]): StoreRow {
  const texts = row.cells.map(plainWidth);
  const cells: StoreRow['cells'] = {};
  columns.forEach((column, index) => {
    if (column && texts[index]) {
      cells[column] = texts[index];
    }
  });
  if (cells.id) {
    // Some programs export a code as a number, and write 103 as 103.0.
    cells.id = cells.id.replace(/^(\d+)\.0+$/, '$1');
  }
  const overflows = texts.slice(columns.length).some(Boolean);
  return {number: row.number, cells, overflows};
}

/** False for an empty row, and for headings that are repeated on each printed page. */
function holdsAStore({cells}: StoreRow): boolean {
  return Object.entries(cells).some(
    ([column, text]) => columnOf(text) !== column,
  );
}

export function readStoreTable(sheet: SheetRow[]): StoreTable | TableProblem {
  const headingRow = findHeadingRow(sheet);
  if (!headingRow) {
    return {problem: 'noHeadings'};
  }
  const headings = headingRow.cells.map(plainWidth);
  const problem = headingProblem(headings);
  if (problem) {
    return problem;
  }

  const columns = headings.map(columnOf);
  const rows = sheet
    .filter(row => row.number > headingRow.number)
    .filter(row => !COMMENT.test(row.cells[0]))
    .map(row => toStoreRow(row, columns))
    .filter(holdsAStore);
  if (rows.length === 0) {
    return {problem: 'noRows'};
  }
  if (rows.length > MAX_STORES) {
    return {problem: 'tooManyRows'};
  }
  return {
    rows,
    ignoredHeadings: headings.filter((text, index) => text && !columns[index]),
  };
}
