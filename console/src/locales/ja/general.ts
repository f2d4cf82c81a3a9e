import type * as en from '../en/general';

export const app: typeof en.app = {
  name: 'なずな',
  console: 'スタッフコンソール',
  offline: 'オフラインです。接続が戻るまで保存できません。',
  retry: '再試行',
  status: '状態',
  period: '期間',
  japanTime: '日時はすべて日本時間です。',
  nothingMatches: '該当するものがありません。条件を変えてください。',
  latestOnly: '一覧と検索の対象は最新の%{max}件です。',
};

export const signIn: typeof en.signIn = {
  intro: '6桁の確認コードをメールでお送りします。',
  email: 'メールアドレス',
  sendCode: 'コードを送信',
  sentTo: '%{email} に送信したコードを入力してください。',
  code: '6桁のコード',
  startAgain: 'コードを取得し直す',
};

export const statuses: typeof en.statuses = {
  all: 'すべて',
  scheduled: '公開予定',
  live: '公開中',
  ended: '終了',
  withdrawn: '取り下げ',
  open: '営業中',
  closed: '閉店',
  queued: '送信待ち',
  sending: '送信中',
  stopped: '中断',
  done: '完了',
  faulty: 'エラー',
  new: '新規',
  changed: '変更',
  unchanged: '変更なし',
  chosen: '選択済み',
  notChosen: '未選択',
};

export const actions: typeof en.actions = {
  copy: '複製',
  withdraw: '取り下げる',
  restore: '元に戻す',
  restoreEffect: '取り下げる前と同じ条件で、アプリに再び表示されます。',
};

export const form: typeof en.form = {
  content: '内容',
  schedule: '公開日時',
  saved: '保存しました',
  hasProblems: '赤く表示された項目を修正してください。',
  leave: '作業が完了していません。このページを離れますか？',
  lastChange: '最終更新：%{when}（%{who}）',
  openLatest: '最新の内容を別タブで開く',
  imageHint: 'https で始まるURL。画像が表示されることを確認してください。',
  preview: '画像のプレビュー',
  pictureFailed: '画像を読み込めません',
  atMost: '%{max}文字まで',
};

export const storePicker: typeof en.storePicker = {
  hint: 'ブランドや都道府県で絞り込んでまとめて追加するか、1店ずつ選びます。',
  bothBrands: '全ブランド',
  prefectures: '都道府県',
  addAll: 'この%{count}店を追加',
  removeAll: 'まとめて外す',
  total: '%{all}店中 %{chosen}店を選択',
};

export const coverage: typeof en.coverage = {
  title: 'チラシ掲載状況',
  note: '指定した日にチラシがない営業中の店舗を確認できます。',
  day: '日付',
  covered: 'チラシがある店舗',
  missed: 'チラシがない店舗',
  noneMissed: '%{day}の掲載漏れはありません。',
  createForMissed: 'これらの店舗のチラシを作成',
};
