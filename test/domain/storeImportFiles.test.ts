import Encoding from 'encoding-japanese';
import Excel from 'exceljs';
import {readSheets} from '../../console/src/screens/storeImport/readSheets';
import {readStoreTable} from '../../domain/staff/storeImport/headings';

const CSV = '店舗一覧\n店舗コード,店舗名,緯度\n0101,髙島店,35.4629\n';
const CELLS = [{id: '0101', name: '髙島店', lat: '35.4629'}];

async function cellsIn(content, name = 'stores.csv') {
  const [sheet] = await readSheets(new File([content], name));
  return readStoreTable(sheet.rows).rows.map(row => row.cells);
}

test('a Shift_JIS file saved by Excel gives the same stores as UTF-8', async () => {
  const bytes = Encoding.convert(CSV.replaceAll('\n', '\r\n'), {
    from: 'UNICODE',
    to: 'SJIS',
    type: 'array',
  });
  expect(await cellsIn(Uint8Array.from(bytes))).toEqual(CELLS);
});

test.each([
  ['plain UTF-8', CSV],
  ['a byte-order mark', `\uFEFF${CSV}`],
  ['semicolons', CSV.replaceAll(',', ';')],
  [
    'tabs in UTF-16',
    Buffer.from(`\uFEFF${CSV.replaceAll(',', '\t')}`, 'utf16le'),
  ],
  ['mixed line ends', CSV.replace('\n', '\r\n')],
])('a file with %s is read', async (_, content) => {
  expect(await cellsIn(content)).toEqual(CELLS);
});

test('a workbook is read as Excel shows it', async () => {
  const workbook = new Excel.Workbook();
  workbook.addWorksheet('Old', {state: 'hidden'});
  const sheet = workbook.addWorksheet('Stores');
  sheet.addRows([
    [null, null, '店舗一覧'],
    ['店舗コード', '店舗名', '緯度'],
    [
      101,
      {richText: [{text: '髙島'}, {text: '店'}]},
      {formula: '35+0.4629', result: 35.4629},
    ],
  ]);
  sheet.mergeCells('A1:B1');
  sheet.getCell('A3').numFmt = '0000';

  expect(
    await cellsIn(await workbook.xlsx.writeBuffer(), 'stores.xlsx'),
  ).toEqual(CELLS);
});

test('an unclosed quotation mark is refused with its row', async () => {
  expect(
    await readSheets(new File([`${CSV}0102,"北浜店,34.69\n`], 'a.csv')),
  ).toEqual({problem: 'brokenQuotes', row: 4});
});

test.each([
  ['over 5 MB', 'fileTooLarge', 'a.csv', 5 * 1024 * 1024 + 1],
  ['in the old Excel format', 'fileType', 'a.xls', 10],
  ['that is no workbook', 'unreadable', 'a.xlsx', 10],
])('a file %s is refused with %s', async (_, problem, name, size) => {
  expect(await readSheets(new File([Buffer.alloc(size)], name))).toEqual({
    problem,
  });
});
