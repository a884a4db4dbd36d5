import type { Messages } from './define';

export const jobs = {
  reportName: { ja: '{{template}}報告書', en: '{{template}} report' },
  noProperty: { ja: '物件名 未入力', en: 'No property yet' },
  statuses: {
    draft: { ja: '下書き', en: 'Draft' },
    sent: { ja: '送付済み', en: 'Sent' },
  },
  list: {
    subtitle: { ja: '案件一覧', en: 'Your jobs' },
    monthly: { ja: '月次PDF', en: 'Monthly PDF' },
    search: { ja: 'タイトル・物件名で検索', en: 'Search by title or property' },
    clearSearch: { ja: '検索をクリア', en: 'Clear search' },
    filter: { ja: '状態で絞り込み', en: 'Filter by status' },
    all: { ja: 'すべて', en: 'All' },
    openIssues: { ja: '指摘 {{count}}件', en: '{{count}} open issues', one: '1 open issue' },
    shootFirst: { ja: 'すぐ撮る', en: 'Shoot first' },
    empty: { ja: '案件はまだありません', en: 'No jobs yet — tap New job' },
    emptyHint: {
      ja: '「新規案件」から始めましょう。\nお急ぎなら「すぐ撮る」で撮影から。',
      en: 'In a hurry? Shoot first, and fill in the details later.',
    },
    noMatch: { ja: '該当する案件がありません', en: 'No matching jobs' },
    noMatchHint: { ja: '言葉や絞り込みを変えてお試しください。', en: 'Try other words or another filter.' },
    showAll: { ja: 'すべての案件を表示', en: 'Show all jobs' },
  },
  form: {
    editTitle: { ja: '案件情報を編集', en: 'Edit details' },
    property: { ja: '物件名', en: 'Property name' },
    propertyExample: { ja: '例：さくらハイツ 201号室', en: 'e.g. Sakura Heights 201' },
    earlierProperties: { ja: '過去の物件', en: 'Earlier properties' },
    address: { ja: '住所', en: 'Address' },
    client: { ja: '取引先', en: 'Client' },
    noClient: { ja: '指定なし', en: 'No client' },
    noClientsYet: {
      ja: '「取引先」タブで登録すると、ここで選べます。',
      en: 'Add clients on the Clients tab to choose them here.',
    },
    clientHint: {
      ja: '宛名や書式をまとめて設定します',
      en: 'Sets the addressee, layout, template and cover',
    },
    date: { ja: '作業日', en: 'Date' },
    title: { ja: 'タイトル', en: 'Title' },
    photosMove: {
      ja: '撮影済みの写真は、新しいテンプレートの区分に振り分け直します。',
      en: 'Photos already taken will move to this template’s sections.',
    },
    badDate: { ja: '作業日が正しくありません。', en: 'The job’s date isn’t a valid date.' },
  },
  location: {
    use: { ja: '現在地から入力', en: 'Use current location' },
    found: {
      ja: '現在地付近の住所です。番地を確認してください。',
      en: 'This is the nearest known address. Check the street number.',
    },
    denied: {
      ja: '位置情報の利用が許可されていません。住所は手入力できます。',
      en: 'Location access is denied. You can type the address.',
    },
    offline: {
      ja: 'オフラインのため住所を調べられません。住所は手入力できます。',
      en: 'You’re offline, so the address can’t be looked up. You can type it.',
    },
    failed: {
      ja: '現在地の住所を取得できませんでした。住所は手入力できます。',
      en: 'The address here couldn’t be found. You can type it.',
    },
  },
  detail: {
    title: { ja: '案件', en: 'Job' },
    menu: { ja: '案件のメニュー', en: 'More actions' },
    addDetails: { ja: '物件名・宛名を入力', en: 'Add property details' },
    camera: { ja: 'カメラ', en: 'Camera' },
    preview: { ja: 'PDFを確認', en: 'Preview PDF' },
    link: { ja: 'リンク共有', en: 'Share link' },
  },
  notes: {
    title: { ja: '報告内容', en: 'Notes' },
    placeholder: {
      ja: '作業の内容や気づいた点を書きます。メモ書きでも大丈夫です。',
      en: 'What you did and what you found. Rough notes are fine.',
    },
    backToDraft: { ja: '元の文章に戻す', en: 'Back to my draft' },
    backTitle: { ja: '元の文章に戻しますか？', en: 'Go back to your draft?' },
    backMessage: {
      ja: 'AI清書した文章と、その後の修正は消えます。',
      en: 'The polished text and your edits to it will be lost.',
    },
  },
  repeat: {
    action: { ja: 'この物件で新しい案件', en: 'Repeat this visit' },
    hint: { ja: '物件・区分・点検項目を引き継ぎます', en: 'Same property, sections and checks' },
    done: { ja: '今日の案件を作成しました', en: 'Today’s visit is ready' },
    previous: { ja: '前回の案件を開く', en: 'Open the previous visit' },
  },
  delete: {
    action: { ja: '案件を削除', en: 'Delete job' },
    title: { ja: 'この案件を削除しますか？', en: 'Delete this job?' },
    message: {
      ja: '写真・点検項目・指摘・サインも削除され、共有リンクは無効になります。元には戻せません。',
      en: 'Its photos, checks, issues and signature are deleted too, and its links are revoked. This can’t be undone.',
    },
    done: { ja: '案件を削除しました', en: 'Job deleted' },
  },
} satisfies Messages;
