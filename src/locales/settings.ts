import type { Messages } from './define';

export const settings = {
  company: {
    title: { ja: '事業者情報', en: 'Company' },
    tradeName: { ja: '屋号', en: 'Trade name' },
    tradeNameExample: { ja: '例：山田工務', en: 'e.g. 山田工務' },
    tradeNameEmpty: {
      ja: '屋号を1〜10文字で入力してください。',
      en: 'Enter a trade name of 1 to 10 characters.',
    },
    sealOf: { ja: '{{name}}の印影', en: 'Seal of {{name}}' },
    businessName: { ja: '正式名称（任意）', en: 'Full business name (optional)' },
    businessNameExample: { ja: '例：有限会社 山田工務店', en: 'e.g. Yamada Builders Ltd.' },
    businessNameHint: {
      ja: '報告書では屋号の代わりに載ります。',
      en: 'Printed on reports in place of the trade name.',
    },
    info: { ja: '所在地・連絡先', en: 'Company info' },
    infoExample: { ja: '住所、電話番号、許可番号など', en: 'Address, phone, licence number' },
    infoHint: {
      ja: 'Proではヘッダーと表紙に載ります。',
      en: 'With Pro, printed with your logo in the header and on the cover.',
    },
    logo: { ja: 'ロゴ', en: 'Logo' },
    chooseLogo: { ja: 'ロゴを選ぶ', en: 'Choose logo' },
    changeLogo: { ja: '変更', en: 'Change' },
    removeLogo: { ja: 'ロゴを外す', en: 'Remove logo' },
    logoUnreadable: {
      ja: 'この画像は開けませんでした。PNGかJPEGの画像を選んでください。',
      en: 'That picture couldn’t be opened. Choose a PNG or JPEG.',
    },
  },
  reports: {
    title: { ja: '報告書', en: 'Reports' },
    cover: { ja: '表紙', en: 'Cover page' },
    coverHint: { ja: '宛名と件名の入った表紙を付けます', en: 'A first page with addressee and title' },
    issueSummary: { ja: '指摘事項一覧', en: 'Issue summary' },
    issueSummaryHint: { ja: '未対応の指摘を優先度順に載せます', en: 'A page of open issues, by priority' },
    needsPro: {
      ja: '設定は保存されました。Proを購入すると報告書に反映されます。',
      en: 'Saved. It takes effect once you have Pro.',
    },
  },
  language: {
    title: { ja: '言語', en: 'Language' },
    hint: { ja: '報告書もこの言語で作られます。', en: 'Reports are written in this language too.' },
    phone: { ja: '自動', en: 'Automatic' },
    ja: { ja: '日本語', en: '日本語' },
    en: { ja: 'English', en: 'English' },
    dates: { ja: '日付の書き方', en: 'Dates' },
  },
} satisfies Messages;
