import { SHARE_LIFETIME_DAYS as DAYS } from '@tsuzuri/contract';
import type { Language } from '../page/words';

type Wording = Record<Language, string>;

/** What the app and this server do with data. Change it with them. */
export const POLICY: { heading: Wording; text: Wording }[] = [
  {
    heading: { ja: '端末に保存される情報', en: 'What stays on your phone' },
    text: {
      ja: '案件、写真、撮影位置、サイン、取引先、事業者情報は、アプリの中に保存されます。アカウント登録はなく、広告や利用状況の解析も行いません。当サービスのサーバーに情報が送られるのは、以下の機能に必要なときだけです。',
      en: 'Jobs, photos and where they were taken, signatures, clients and your company details are stored inside the app. There is no account, no advertising and no analytics. Data reaches our server only as the features below need it.',
    },
  },
  {
    heading: { ja: '共有リンク', en: 'Share links' },
    text: {
      ja: `リンクを作成すると、報告書の内容（本文、物件名、住所、宛名、写真、点検結果、印影、サインとお名前、PDF）をサーバーに保存します。リンクを知っている人は誰でも閲覧できます。写真の位置情報や、報告書から外した写真は含まれません。リンクを無効にしたとき、または作成から${DAYS}日後に削除します。相手が保存したPDFや写真は削除できません。`,
      en: `Creating a link stores the report on our server: its text, property, address, addressee, photos, checks, seal, signature with the signer’s name, and PDF. Anyone who has the link can open it. It holds no photo coordinates and no photo that you left out. It is deleted when you revoke the link, or ${DAYS} days after it was made. Copies that a recipient has saved are beyond our reach.`,
    },
  },
  {
    heading: { ja: 'AI清書', en: 'AI polish' },
    text: {
      ja: '報告書の本文だけを、サーバーを通じて運営者が使用する言語モデルに送ります。写真は送りません。通信が途切れてもクレジットを二重に消費しないよう、清書の結果を1日だけ保存します。',
      en: 'Only the report’s text is sent, through our server, to the language model that we use. Photos are never sent. The result is kept for one day, so that a dropped connection never costs a second credit.',
    },
  },
  {
    heading: { ja: '現在地からの住所入力', en: 'Addresses from your location' },
    text: {
      ja: '現在地から住所を入力するとき、住所を調べるために緯度と経度をサーバーに送ります。サーバーには保存せず、地図事業者にも渡しません。',
      en: '“Use current location” sends your coordinates to our server to look up the address. They are not stored there, and no map provider sees them.',
    },
  },
  {
    heading: { ja: '購入', en: 'Purchases' },
    text: {
      ja: 'お支払いは App Store または Google Play が処理し、お名前やカード情報が運営者に届くことはありません。再インストール後に復元できるよう、ストアが発行する購入の識別子、クレジットの購入・利用履歴、Proの有無を保存します。',
      en: 'The App Store or Google Play takes the payment, and we never see your name or card. So that you can restore them after a reinstall, we keep the store’s purchase identifiers, the history of credits bought and used, and whether you have Pro.',
    },
  },
  {
    heading: { ja: '識別子とログ', en: 'Identifiers and logs' },
    text: {
      ja: 'インストールごとにランダムな識別子を発行します。IPアドレスは過剰なアクセスを防ぐためにメモリ上で扱うだけで、保存しません。サーバーのログに、リンクや報告書の内容は残りません。共有ページはCookieを使いません。',
      en: 'Each install gets a random identifier. The server holds IP addresses in memory to limit excessive requests, and does not store them. Its log holds no link and nothing of a report. Shared pages set no cookies.',
    },
  },
];

export const CONTACT = {
  heading: { ja: '運営者・お問い合わせ', en: 'Who we are' },
  text: {
    ja: '情報の開示・訂正・削除のご依頼やご質問は、こちらへご連絡ください。',
    en: 'To ask a question, or to have your data disclosed, corrected or deleted, contact:',
  },
};
