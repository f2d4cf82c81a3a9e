import type * as en from '../en/resources';

export const resources: typeof en.resources = {
  flyers: {
    name: 'チラシ',
    create: 'チラシを作成',
    edit: 'チラシを編集',
    empty: 'チラシはまだありません。「チラシを作成」から始めましょう。',
    withdrawEffect:
      'このチラシはアプリに表示されなくなります。後から元に戻せます。',
    pagesHint: 'https で始まるURLを、ページ順に1行ずつ入力します。',
    pageCount: '%{smart_count}ページ',
    page: '%{page}ページ目',
    moveEarlier: '%{page}ページ目を前へ',
    moveLater: '%{page}ページ目を後ろへ',
    fields: {
      title: 'タイトル',
      pages: 'ページ画像',
      validFrom: '掲載開始日',
      validTo: '掲載最終日',
    },
  },
  coupons: {
    name: 'クーポン',
    create: 'クーポンを作成',
    edit: 'クーポンを編集',
    empty: 'クーポンはまだありません。「クーポンを作成」から始めましょう。',
    withdrawEffect:
      'マイルで交換済みの会員を除き、取得も利用もできなくなります。後から元に戻せます。',
    audience: '配布対象',
    members: '利用状況',
    acquired: '取得 %{count}',
    used: '利用 %{count}',
    countFailed: '取得失敗',
    cost: '%{smart_count}マイル',
    discountHint: '大きく表示されます（例：10%引き）',
    barcodeHint: 'レジで読み取るコード',
    milesCostHint: '入力するとマイル交換特典になります',
    kinds: {
      all: '全会員',
      pushOnly: 'プッシュ限定',
      myStore: 'マイ店舗限定',
    },
    kindHints: {
      all: 'すべての会員に表示されます。',
      pushOnly:
        'プッシュ通知を開いた会員にだけ表示されます。公開後に通知を送信してください。',
      myStore:
        '下の店舗をマイ店舗に登録した会員に表示され、その店舗でだけ使えます。',
    },
    fields: {
      title: 'タイトル',
      discountText: '割引内容',
      barcode: 'バーコード',
      milesCost: '必要マイル（任意）',
      terms: '利用条件（任意）',
      imageUrl: '画像URL',
      startsAt: '開始日時',
      endsAt: '終了日時',
      limitedFor: '種類',
    },
  },
  news: {
    name: 'お知らせ',
    create: 'お知らせを作成',
    edit: 'お知らせを編集',
    empty: 'お知らせはまだありません。「お知らせを作成」から始めましょう。',
    withdrawEffect:
      'このお知らせはアプリに表示されなくなります。後から元に戻せます。',
    audience: '配信対象',
    audienceHint:
      '空欄ならゲストを含む全員に表示されます。指定すると、すべての条件に合う会員にだけ表示されます。',
    everyone: '全員',
    targeted: '条件あり',
    anyGender: '指定なし',
    genders: {
      female: '女性',
      male: '男性',
      other: 'その他',
      unanswered: '未回答',
    },
    fields: {
      title: 'タイトル',
      bodyHtml: '本文',
      imageUrl: '画像URL（任意）',
      publishedAt: '公開日時',
      targetPrefectures: '都道府県',
      targetGender: '性別',
      targetAgeMin: '年齢の下限',
      targetAgeMax: '年齢の上限',
    },
  },
  stores: {
    name: '店舗',
    create: '店舗を追加',
    edit: '店舗を編集',
    empty:
      '店舗はまだありません。追加するか、「店舗の取り込み」を使ってください。',
    withdrawEffect:
      '閉店扱いになり、店舗検索とチェックインの対象から外れます。後から元に戻せます。',
    details: '基本情報',
    place: '所在地',
    placeHint:
      'この位置から100m以内でチェックインできます。小数点以下4桁以上で入力してください。',
    idHint: 'レジと同じコード。後から変更できません。',
    fields: {
      id: '店舗コード',
      brand: 'ブランド',
      name: '店舗名',
      prefecture: '都道府県',
      address: '住所',
      phone: '電話番号',
      hoursText: '営業時間',
      lat: '緯度',
      lng: '経度',
      position: '緯度・経度',
      hasPharmacy: '調剤併設',
      active: '営業中',
    },
  },
  pushes: {
    name: 'プッシュ通知',
    create: '通知を作成',
    empty: '通知はまだありません。「通知を作成」から始めましょう。',
    opens: '通知から開く内容',
    audience: 'その内容の対象で、通知をオンにしている会員に届きます。',
    noLiveItems: '該当する公開中の項目がありません。',
    text: '通知の文面',
    review: '確認へ',
    confirm: 'この通知を送信しますか？',
    confirmEffect:
      'タップすると「%{item}」が開きます。送信後は取り消せません。',
    send: '今すぐ送信',
    progress: '送信状況',
    startedBy: '送信開始：%{when}（%{who}）',
    reached: '%{percent}% 完了・登録端末 %{count}台',
    resume: '再開',
    kinds: {
      coupon: 'クーポン',
      news: 'お知らせ',
    },
    stopReasons: {
      gatewayUnavailable:
        '配信サーバーから応答がありません。再開すると続きから送信します。',
      itemNotLive:
        '対象が公開中ではなくなりました。公開し直してから再開してください。',
      stalled: '送信が止まっています。再開すると続きから送信します。',
    },
    counts: {
      sent: '送信済み',
      skipped: '対象外',
      dead: '無効な端末',
      failed: '失敗',
    },
    countNotes: {
      sent: 'Apple・Googleが受け付け',
      skipped: '通知オフ、または条件外',
      dead: 'アプリが削除された端末',
      failed: 'Apple・Googleが拒否',
    },
    fields: {
      kind: '種類',
      itemId: '公開中の項目',
      title: 'タイトル',
      body: 'メッセージ',
      createdAt: '送信開始',
    },
  },
};
