export const storeImport = {
  title: 'Import stores',
  note: 'Nothing is saved until you have seen the preview and pressed Import.',
  template: 'Download template',
  file: 'File',
  fileHint:
    'A row finds its store by store code, or else by name and address. A blank cell keeps what is stored.',
  choose: 'Choose a file',
  limits: 'CSV or Excel (.xlsx), up to %{megabytes} MB and %{rows} stores',
  sheet: 'Sheet',
  sheetHint: 'This file has %{count} sheets. Only the chosen one is imported.',
  defaults: 'What the file lacks',
  defaultsHint: 'For new stores whose rows do not say.',
  noDefault: 'Not set',
  preview: 'Preview',
  ignored: 'These columns are not read: %{headings}',
  faultsLeftOut:
    'Faulty rows are left out. Mend them and import the file again.',
  row: 'Row',
  details: 'Details',
  run: 'Import 1 store |||| Import %{count} stores',
  nothingToImport: 'Nothing to import',
  running: 'Importing stores',
  progress: '%{done} of %{total} saved',
  finished: 'The import is finished. Stores saved: %{count}.',
  interrupted:
    'The import stopped after %{done} of %{total}. The preview shows what is left.',
  conflicts:
    'Someone else has changed these stores, so they were left as they are: %{names}',
  refusals: {
    fileTooLarge:
      'This file is over the limit of %{megabytes} MB. Split it, or remove pictures and other sheets.',
    fileType: 'Save the file as CSV or as an Excel workbook (.xlsx) first.',
    unreadable:
      'This file could not be read. Remove any password, save it again and retry.',
    brokenQuotes:
      'Row %{row} has a quotation mark (") that is not closed properly.',
    noHeadings:
      'No row of headings was found. Use the headings of the template.',
    noKeyColumns:
      'The file needs a “Store code” column, or both “Store name” and “Address”. Its headings are: %{headings}',
    repeatedHeading:
      'These columns mean the same thing: %{headings}. Remove or rename all but one.',
    noRows: 'There are no stores under the headings.',
    tooManyRows: 'This file is over the limit of %{rows} stores.',
  },
  faults: {
    cell: '%{label} “%{value}”: %{cause}',
    blankCell: '%{label}: %{cause}',
    fillIn: 'The row has none. Choose one above.',
    extraCells:
      'The row has more cells than there are headings. A comma may have split a cell.',
    repeatedRow: 'This is the same store as row %{value}.',
    severalMatches:
      'Several stores have this name and address (%{value}). Give the row its store code.',
    existsUnderOtherId:
      'A store with this name and address already has the code %{value}.',
  },
};
