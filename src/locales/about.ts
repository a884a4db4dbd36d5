import type { Messages } from './define';

export const about = {
  title: { ja: 'このアプリについて', en: 'About' },
  summary: { ja: 'データの扱い、ライセンス', en: 'Version, your data, licences' },
  version: { ja: 'バージョン {{version}}', en: 'Version {{version}}' },
  leaving: {
    title: { ja: '外部に送信する情報', en: 'What leaves this phone' },
    intro: {
      ja: '写真と報告書は、この端末の中に保存されます。広告や利用状況の収集はありません。サーバーと通信するのは次の場合だけです。通信には、ランダムに作った識別番号を使います。',
      en: 'Photos and reports stay on this phone, and there are no adverts or analytics. The app talks to our server only in these cases, under a random number for this install.',
    },
    policy: { ja: 'プライバシーポリシー', en: 'Privacy policy' },
    link: { ja: 'リンクで共有するとき', en: 'When you share a link' },
    linkDetail: {
      ja: '報告書に載る写真・文章・サイン・印影とPDFを送ります。位置情報は含みません。30日後、またはリンクを無効にしたときに削除されます。',
      en: 'The report’s photos, text, signature, seal and PDF, without coordinates. They are deleted after 30 days, or when you revoke the link.',
    },
    polish: { ja: 'AI清書を使うとき', en: 'When you use AI polish' },
    polishDetail: {
      ja: '報告文だけを送り、言語モデルで清書します。写真は送りません。結果は再送に備えて1日だけ保管されます。',
      en: 'The text alone, for a language model to rewrite. Never a photo. The result is kept for a day, in case its reply is lost.',
    },
    address: { ja: '現在地から住所を入れるとき', en: 'When you use your current location' },
    addressDetail: {
      ja: '緯度と経度を送ります。サーバーには保存されません。',
      en: 'Your coordinates, to look up the address. They are not stored.',
    },
    purchase: { ja: '購入・復元と残高の確認', en: 'Purchases and your balance' },
    purchaseDetail: {
      ja: '購入・復元のときにストアのレシートを送ります。アプリを開いたときは残高を確かめます。お名前や支払い情報は届きません。',
      en: 'The store’s receipt when you buy or restore, and a check of your balance when the app opens. We never see your name or how you pay.',
    },
  },
  licences: {
    title: { ja: 'ライセンス', en: 'Licences' },
    fonts: { ja: 'フォント', en: 'Fonts' },
    fontsDetail: {
      ja: 'Noto Sans JP、Noto Serif JP（SIL Open Font License 1.1）',
      en: 'Noto Sans JP and Noto Serif JP, under the SIL Open Font License 1.1',
    },
    addresses: { ja: '住所データ', en: 'Address data' },
    addressesDetail: {
      ja: '「位置参照情報」（国土交通省）および「Geolonia 住所データ」（CC BY 4.0）を加工して作成',
      en: 'Adapted from Location Reference Information (Ministry of Land, Infrastructure, Transport and Tourism) and Geolonia Japanese Addresses (CC BY 4.0)',
    },
    libraries: { ja: 'オープンソースライブラリ', en: 'Open-source libraries' },
  },
} satisfies Messages;
