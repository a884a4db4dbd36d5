const KANJI_DIGITS = '〇一二三四五六七八九';
const PLACES: Record<string, number> = { 十: 10, 百: 100, 千: 1000 };
const MYRIADS: Record<string, number> = { 万: 1e4, 億: 1e8 };

/** The value of a number however it is written: 15,000, 1.5万, 1万5千 or 一万五千. */
export function numeralValue(written: string): number {
  const plain = written
    .replace(/,/g, '')
    .replace(/[〇一二三四五六七八九]/g, (digit) => String(KANJI_DIGITS.indexOf(digit)));
  let total = 0;
  let group = 0;
  let digits = 0;
  for (const token of plain.match(/[\d.]+|./g) ?? []) {
    const place = PLACES[token];
    const myriad = MYRIADS[token];
    if (place) group += (digits || 1) * place;
    if (myriad) {
      total += (group + digits || 1) * myriad;
      group = 0;
    }
    digits = place || myriad ? 0 : Number(token);
  }
  // 1.1万 is not quite 11000 in floating point.
  return Number((total + group + digits).toPrecision(15));
}
