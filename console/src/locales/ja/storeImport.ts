import type * as en from '../en/storeImport';

export const storeImport: typeof en.storeImport = {
  title: '店舗の取り込み',
  note: 'プレビューを確認して「取り込む」を押すまで、何も保存されません。',
  template: 'テンプレートをダウンロード',
  file: 'ファイル',
  fileHint:
    '店舗コード（なければ店舗名と住所）で既存の店舗と照合します。空欄のセルは登録済みの値を保ちます。',
  choose: 'ファイルを選択',
  limits: 'CSVまたはExcel（.xlsx）、%{megabytes}MB・%{rows}店まで',
  sheet: 'シート',
  sheetHint: 'シートが%{count}枚あります。選んだシートだけを取り込みます。',
  defaults: 'ファイルにない項目',
  defaultsHint: '行に値がない新規店舗にだけ使われます。',
  noDefault: '指定なし',
  preview: 'プレビュー',
  ignored: '次の列は読み込みません：%{headings}',
  faultsLeftOut:
    'エラーの行は取り込まれません。修正してから、もう一度取り込んでください。',
  row: '行',
  details: '内容',
  run: '%{count}店を取り込む',
  nothingToImport: '取り込む行はありません',
  running: '取り込み中',
  progress: '%{total}店中 %{done}店を保存',
  finished: '取り込みが完了しました。%{count}店を保存しました。',
  interrupted:
    '%{total}店中 %{done}店で中断しました。残りはプレビューに表示されます。',
  conflicts:
    '次の店舗はほかの人が変更していたため、そのままにしました：%{names}',
  refusals: {
    fileTooLarge:
      'ファイルが上限の%{megabytes}MBを超えています。分割するか、画像や不要なシートを削除してください。',
    fileType: 'CSVまたはExcelブック（.xlsx）として保存し直してください。',
    unreadable:
      'ファイルを読み込めません。パスワードがあれば解除し、保存し直してください。',
    brokenQuotes: '%{row}行目の引用符（"）が正しく閉じられていません。',
    noHeadings:
      '見出しの行が見つかりません。テンプレートと同じ見出しを使ってください。',
    noKeyColumns:
      '「店舗コード」の列、または「店舗名」と「住所」の列が必要です。見つかった見出し：%{headings}',
    repeatedHeading:
      '同じ意味の列が複数あります：%{headings}。1つだけ残してください。',
    noRows: '見出しの下に店舗の行がありません。',
    tooManyRows: '店舗数が上限の%{rows}店を超えています。',
  },
  faults: {
    cell: '%{label}「%{value}」：%{cause}',
    blankCell: '%{label}：%{cause}',
    fillIn: '行に値がありません。上の欄で指定してください。',
    extraCells:
      '見出しより多くのセルがあります。カンマでセルが分かれていないか確認してください。',
    repeatedRow: '%{value}行目と同じ店舗です。',
    severalMatches:
      '同じ店舗名と住所の店舗が複数あります（%{value}）。店舗コードを入力してください。',
    existsUnderOtherId:
      '同じ店舗名と住所の店舗が、コード %{value} で登録済みです。',
  },
};
