const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);
// A Japanese keyboard gives ー for the hyphen key, so 1ー2 stands for 1-2.
const DASHES = /[‐-―−ー]/g;
// Spaces, controls, zero-width characters and variation selectors.
const UNSEEN = /[\s\u0000-\u001f\u200b-\u200d]|[\ufe00-\ufe0f]|[\u{e0100}-\u{e01ef}]/gu;

/** Forms that names are registered in, with the one that a keyboard offers first. */
const PLAIN_FORMS: Record<string, string> = {
  髙: '高',
  﨑: '崎',
  𠮷: '吉',
  濵: '浜',
  濱: '浜',
  邊: '辺',
  邉: '辺',
  齋: '斎',
  齊: '斉',
  澤: '沢',
  廣: '広',
  德: '徳',
  ゖ: 'け',
};
const VARIANT_FORMS = new RegExp(Object.keys(PLAIN_FORMS).join('|'), 'g');

/** One spelling for all the ways that people type the same words: ﾔﾏﾀﾞ ２０１ and やまだ201 fold alike. */
export const foldText = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(UNSEEN, '')
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA))
    .replace(DASHES, '-')
    .replace(VARIANT_FORMS, (form) => PLAIN_FORMS[form] ?? form);
