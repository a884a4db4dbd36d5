import dayjs from 'dayjs';
import type { Locale } from '@/types/preferences';

const JAPANESE_WEEKDAYS = '日月火水木金土';
const ERAS = [
  { name: '令和', start: '2019-05-01' },
  { name: '平成', start: '1989-01-08' },
];

function japaneseYear(day: dayjs.Dayjs, { calendar }: Locale): string {
  const era = calendar === 'japanese' && ERAS.find(({ start }) => !day.isBefore(start));
  if (!era) return `${day.year()}年`;
  const year = day.year() - dayjs(era.start).year() + 1;
  return `${era.name}${year === 1 ? '元' : year}年`;
}

/** 2027年1月7日, 令和9年1月7日 or 7 Jan 2027. Like the rest of this file, in the phone's zone. */
export function formatDate(instant: number, locale: Locale): string {
  const day = dayjs(instant);
  return locale.language === 'ja'
    ? japaneseYear(day, locale) + day.format('M月D日')
    : day.format('D MMM YYYY');
}

/** 2027年1月7日（木）, 令和9年1月7日 or Thu, 7 Jan 2027. */
export function formatLongDate(instant: number, locale: Locale): string {
  const day = dayjs(instant);
  const date = formatDate(instant, locale);
  if (locale.language === 'en') return `${day.format('ddd')}, ${date}`;
  return locale.calendar === 'japanese' ? date : `${date}（${JAPANESE_WEEKDAYS[day.day()]}）`;
}

export const formatDateTime = (instant: number, locale: Locale) =>
  `${formatDate(instant, locale)} ${dayjs(instant).format('HH:mm')}`;

/** 2027-01-07, which sorts by date in a file name. */
export const formatIsoDate = (instant: number) => dayjs(instant).format('YYYY-MM-DD');
