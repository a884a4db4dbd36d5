const LINE_ENDS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
// Controls, marks that reverse the reading order, non-characters and halves of surrogate pairs.
const INVISIBLE =
  /[\0-\b\x0e-\x1f\x7f-\x9f\xad\u200b\u202a-\u202e\u2066-\u2069\ufeff\ufffe\uffff\ud800-\udfff]/gu;
const COMBINING = /.[\u0300-\u036f\u3099\u309a]+/gu;

/** Text as typed or pasted, made fit for paper. Runs of empty lines become one, so no page is blank. */
export const printable = (text: string) =>
  text
    .replace(LINE_ENDS, '\n')
    .replace(/\t/g, '    ')
    .replace(INVISIBLE, '')
    // Normalising everything would also replace the variant kanji of family names.
    .replace(COMBINING, (cluster) => cluster.normalize('NFC'))
    .trimEnd()
    .replace(/\n\s*\n/g, '\n\n')
    .replace(/^\s*\n/, '');

export const hasText = (text: string) => printable(text) !== '';

export const onOneLine = (text: string) => printable(text).replace(/\n+/g, ' ').trim();
