import type {Cell} from 'exceljs';
import Papa from 'papaparse';
import {
  findHeadingRow,
  type SheetRow,
} from '../../../../domain/staff/storeImport/headings';

export const MAX_FILE_MEGABYTES = 5;
const SEPARATORS = [',', '\t', ';'];

export interface Sheet {
  name: string;
  rows: SheetRow[];
}

export interface FileProblem {
  problem: 'fileTooLarge' | 'fileType' | 'unreadable' | 'brokenQuotes';
  row?: number;
}

function numbered(rows: string[][]): SheetRow[] {
  return rows.map((cells, index) => ({number: index + 1, cells}));
}

// The two large libraries load only when a file needs them.

async function readCsv(bytes: ArrayBuffer): Promise<Sheet[] | FileProblem> {
  const {default: Encoding} = await import('encoding-japanese');
  const text = Encoding.convert(new Uint8Array(bytes), {
    from: 'AUTO',
    to: 'UNICODE',
    type: 'string',
  }).replace(/\r\n?/g, '\n');
  // Title rows and decimal commas mislead a guess by counting, but only the right separator gives headings.
  const delimiter = SEPARATORS.find(tried =>
    findHeadingRow(
      numbered(Papa.parse<string[]>(text, {delimiter: tried}).data),
    ),
  );
  const {data, errors} = Papa.parse<string[]>(text, {delimiter});

  // A stray quote swallows the rows after it, so nothing past it can be trusted.
  const broken = errors.find(error => error.type === 'Quotes');
  if (broken) {
    return {problem: 'brokenQuotes', row: (broken.row ?? 0) + 1};
  }
  return [{name: '', rows: numbered(data)}];
}

// A code formatted as 0000 is stored without its leading zeros.
function shownText(cell: Cell): string {
  return typeof cell.value === 'number' && /^0+$/.test(cell.numFmt)
    ? cell.text.padStart(cell.numFmt.length, '0')
    : cell.master.text;
}

async function readWorkbook(bytes: ArrayBuffer): Promise<Sheet[]> {
  const {default: Excel} = await import('exceljs');
  const workbook = await new Excel.Workbook().xlsx.load(bytes);
  return workbook.worksheets
    .filter(sheet => sheet.state === 'visible')
    .map(sheet => {
      const rows: SheetRow[] = [];
      sheet.eachRow((row, number) => {
        const cells = Array.from({length: row.cellCount}, (_, index) =>
          shownText(row.getCell(index + 1)),
        );
        rows.push({number, cells});
      });
      return {name: sheet.name, rows};
    });
}

export async function readSheets(file: File): Promise<Sheet[] | FileProblem> {
  if (file.size > MAX_FILE_MEGABYTES * 1024 * 1024) {
    return {problem: 'fileTooLarge'};
  }
  if (!/\.(csv|tsv|txt|xlsx)$/i.test(file.name)) {
    return {problem: 'fileType'};
  }
  try {
    const read = /\.xlsx$/i.test(file.name) ? readWorkbook : readCsv;
    return await read(await file.arrayBuffer());
  } catch {
    return {problem: 'unreadable'};
  }
}
