export const LANGUAGES = ['ja', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** 2027年 or 令和9年. */
export const CALENDARS = ['western', 'japanese'] as const;
export type Calendar = (typeof CALENDARS)[number];

export const PDF_SIZES = ['standard', 'mail', 'original'] as const;
export type PdfSize = (typeof PDF_SIZES)[number];

/** How words and dates are written, on screen and in documents alike. */
export interface Locale {
  language: Language;
  calendar: Calendar;
}

export interface Preferences {
  /** Null follows the phone. */
  language: Language | null;
  calendar: Calendar;
  pdfSize: PdfSize;
  firstRunDone: boolean;
  lastTemplateId: string | null;
  lastBackupAt: number | null;
  updatedAt: number;
}
