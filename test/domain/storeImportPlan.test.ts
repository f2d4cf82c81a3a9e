import {readStoreTable} from '../../domain/staff/storeImport/headings';
import {planImport, storesToWrite} from '../../domain/staff/storeImport/plan';
import {storeInput} from '../support/staffInputs';

const STORED = storeInput({id: '101'});
const HEADINGS = 'name|address|lat|lng';
const NEW_ROW = '北浜店|大阪府大阪市中央区北浜1-1|34.6913|135.5066';

function table(lines: string[]) {
  return readStoreTable(
    lines.map((line, index) => ({number: index + 1, cells: line.split('|')})),
  );
}

function plan(
  lines: string[],
  stores = [STORED],
  defaults = {brand: 'brandB'},
) {
  return planImport(table(lines).rows, stores, defaults);
}

test.each([
  [
    'title rows and empty rows',
    ['Stores in January', '', HEADINGS, '|||', NEW_ROW],
  ],
  [
    'Japanese headings with notes',
    ['店舗名（必須）|所在地|緯度|経度', NEW_ROW],
  ],
  [
    'headings in another case and spacing',
    [' Store Name|ADDRESS|Latitude|Lon', NEW_ROW],
  ],
  ['headings repeated further down', [HEADINGS, NEW_ROW, HEADINGS]],
  ['a comment row', [HEADINGS, '#type|text|text|text', NEW_ROW]],
  [
    'full-width digits',
    [
      HEADINGS,
      '北浜店|大阪府大阪市中央区北浜１－１|３４．６９１３|１３５．５０６６',
    ],
  ],
  [
    'both coordinates in one cell',
    [
      'name|address|location',
      '北浜店|大阪府大阪市中央区北浜1-1|34.6913, 135.5066',
    ],
  ],
])('a table with %s gives the same store as a clean one', (_, lines) => {
  const [clean] = plan([HEADINGS, NEW_ROW]);
  expect(plan(lines)).toMatchObject([{outcome: 'new', store: clean.store}]);
});

test.each([
  ['brand', 'なずなドラッグ', 'brandA'],
  ['brand', 'NAZUNA drug', 'brandA'],
  ['prefecture', '京都', '京都府'],
  ['prefecture', 'Hyogo-ken', '兵庫県'],
  ['hasPharmacy', '○', true],
  ['active', '閉店', false],
  ['phone', '655500103', '0655500103'],
  ['phone', '06ー5550ー0103', '06-5550-0103'],
  ['id', '103.0', '103'],
])('the %s cell "%s" is read as %s', (column, cell, value) => {
  const [row] = plan([`${HEADINGS}|${column}`, `${NEW_ROW}|${cell}`]);
  expect(row.store[column]).toBe(value);
});

test('the prefecture in an address beats the one chosen for the file', () => {
  const [row] = plan([HEADINGS, NEW_ROW], [], {
    brand: 'brandA',
    prefecture: '香川県',
  });
  expect(row.store.prefecture).toBe('大阪府');
});

test('a column that the file lacks keeps its stored value', () => {
  expect(plan(['id|hours', '101|24 hours'])).toMatchObject([
    {
      outcome: 'changed',
      fields: ['hoursText'],
      store: {...STORED, hoursText: '24 hours'},
    },
  ]);
});

test('a blank cell keeps its stored value', () => {
  expect(plan(['id|phone', '101|'])[0].outcome).toBe('unchanged');
});

test('a dash clears a phone number', () => {
  expect(plan(['id|phone', '101|-'])).toMatchObject([
    {outcome: 'changed', store: {phone: undefined}},
  ]);
});

test('a row with no id finds its store by name and address, however they are typed', () => {
  expect(
    plan(['name|address', '桜台 店|練馬区桜台１ー２ー３'])[0].store.id,
  ).toBe('101');
});

test('a file with no ids changes nothing the second time', () => {
  const imported = storesToWrite(plan([HEADINGS, NEW_ROW]));
  expect(plan([HEADINGS, NEW_ROW], imported)[0].outcome).toBe('unchanged');
});

test('a fault names its row, its column and its cause', () => {
  expect(
    plan(['Title', HEADINGS, '', '釜山店|大阪府|35.18|129.08']),
  ).toMatchObject([
    {
      number: 4,
      faults: [{field: 'lat', problem: 'outsideJapan', value: '35.18, 129.08'}],
    },
  ]);
});

test('a store that comes twice is a fault the second time', () => {
  expect(plan([HEADINGS, NEW_ROW, NEW_ROW])[1].faults).toEqual([
    {problem: 'repeatedRow', value: '2'},
  ]);
});

test('a code that lost its leading zero does not make a second store', () => {
  const lines = ['id|name|address', `7|${STORED.name}|${STORED.address}`];
  expect(plan(lines, [{...STORED, id: '07'}])[0].faults).toEqual([
    {problem: 'existsUnderOtherId', value: '07'},
  ]);
});

test('a row that fits two stores is a fault', () => {
  const lines = ['name|address', `${STORED.name}|${STORED.address}`];
  expect(plan(lines, [STORED, {...STORED, id: '102'}])[0].faults).toEqual([
    {problem: 'severalMatches', value: '101, 102'},
  ]);
});

test('a row with more cells than headings is a fault', () => {
  expect(plan(['id|address', '101|1-2-3|Sakuradai'])[0].faults).toEqual([
    {problem: 'extraCells'},
  ]);
});

test.each([
  ['noHeadings', [NEW_ROW]],
  ['noKeyColumns', ['name|lat|lng', 'a|35|139']],
  ['repeatedHeading', ['name|住所|所在地', 'a|b|c']],
  ['noRows', [HEADINGS]],
  ['tooManyRows', [HEADINGS, ...Array(10_001).fill(NEW_ROW)]],
])('a whole table can be refused with %s', (problem, lines) => {
  expect(table(lines).problem).toBe(problem);
});
