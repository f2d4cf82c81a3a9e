import {
  MAX_AGE,
  MAX_BARCODE_LENGTH,
  MAX_BODY_LENGTH,
  MAX_FLYER_PAGES,
  MAX_MILES_COST,
} from '../../../../domain/staff/content';
import type * as en from '../en/problems';

export const problems: typeof en.problems = {
  required: '必須です',
  tooLong: '長すぎます。短くしてください。',
  tooMany: '選択した数が多すぎます。',
  email: 'メールアドレスを正しく入力してください。',
  signInCode: '6桁の数字を入力してください。',
  id: '英数字で始まる64文字以内の英数字・「-」・「_」で入力してください。',
  date: '正しい日付を入力してください。',
  number: '数値を入力してください。',
  imageUrl: '画像のURLは https:// で始め、空白を含めないでください。',
  periodOrder: '終了は開始より後にしてください。',
  bodyLength: `書式を含めて${MAX_BODY_LENGTH.toLocaleString()}文字以内にしてください。`,
  age: `0〜${MAX_AGE}の整数で入力してください。`,
  ageOrder: '下限の年齢以上にしてください。',
  barcode: 'CODE128で使えるのは英数字と半角記号だけです。',
  barcodeLength: `スマートフォンの画面で読み取れるよう、${MAX_BARCODE_LENGTH}文字以内にしてください。`,
  milesCost: `1〜${MAX_MILES_COST.toLocaleString()}の整数を入力するか、空欄にしてください。`,
  noStores: '店舗を1つ以上選んでください。',
  tooManyPages: `チラシは${MAX_FLYER_PAGES}ページまでです。`,
  brand: '「なずなドラッグ」か「すずな薬局」にしてください。',
  prefecture: '都道府県名が正しくありません。',
  phone: '電話番号を1つ、数字とハイフンで入力してください。',
  yesOrNo: '「はい」か「いいえ」にしてください。',
  outsideJapan:
    '日本国外の位置です。緯度と経度の値や、入れ違いがないかを確認してください。',
};

export const failures: typeof en.failures = {
  noConnection:
    'サーバーから応答がありません。接続を確認して、もう一度お試しください。二重に処理されることはありません。',
  serverFault: 'サーバーでエラーが発生しました。もう一度お試しください。',
  invalidInput: '受け付けられない値があります。入力内容を確認してください。',
  notFound: '対象が存在しないか、公開中ではありません。',
  notStaff:
    'このアカウントにはスタッフ権限がありません。管理者にお問い合わせください。',
  signInRequired:
    'ログインの有効期限が切れました。もう一度ログインしてください。',
  accountDeleted: 'このアカウントは削除されています。',
  tooManyRequests: '試行回数が多すぎます。しばらくしてからお試しください。',
  codeTooSoon: 'コードを送信したばかりです。30秒ほど待ってからお試しください。',
  codeWrong: 'コードが正しくありません。',
  codeExpired: 'コードの有効期限が切れました。取得し直してください。',
  codeVoid: 'このコードは使えなくなりました。取得し直してください。',
  mailUnavailable:
    'メールを送信できませんでした。しばらくしてからお試しください。',
  pushAlreadySent:
    'この通知は変更前の内容で送信済みです。通知の一覧でご確認ください。',
  idTaken: '保存できません。このコードはすでに使われています。',
  editConflict: '保存できません。開いた後に、ほかの人が内容を変更しました。',
};
