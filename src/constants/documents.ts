import type { FontWeight } from '@/types/document';

// Lengths on paper are millimetres, and type sizes are points.
export const MM_PER_INCH = 25.4;
export const MM_PER_POINT = MM_PER_INCH / 72;
export const PIXELS_PER_MM = 96 / MM_PER_INCH;

/** A millimetre short of A4, so that no printer's rounding spills a page onto another. */
export const PAGE = { width: 210, height: 296 } as const;
/** The same in CSS pixels, for the preview. */
export const PAGE_PIXELS = { width: 794, height: 1119 } as const;
/** Inside the margins and above the footer. The left margin leaves room for punching. */
export const BODY = { x: 20, y: 15, width: 175, height: 260 } as const;

/** A photo's place where two stand across the page. */
export const GRID_SLOT = { width: 85, height: 63.75 } as const;

export const STANDARD_SHARPNESS = { dpi: 200, quality: 0.75 } as const;
/** Tried in turn until the file fits. Below the last, a meter's digits can no longer be read. */
export const MAIL_SHARPNESS_STEPS = [
  STANDARD_SHARPNESS,
  { dpi: 170, quality: 0.65 },
  { dpi: 140, quality: 0.6 },
  { dpi: 110, quality: 0.5 },
] as const;
export const ORIGINAL_SHARPNESS = { dpi: Infinity, quality: 0.8 } as const;
export const MAIL_TARGET_BYTES = 3_000_000;

export const MAX_PRINT_HTML_BYTES = 8_000_000;

export const MONTHLY_MAX_DAYS = 31;
export const MONTHLY_MAX_JOBS = 50;

export const PDF_MIME_TYPE = 'application/pdf';
export const WORKBOOK_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export const FONT_WEIGHTS: FontWeight[] = [400, 700];
export const SEAL_FONT_FILE = 'NotoSerifJP_700Bold.ttf';
/** Our own slice: the commonest characters, and the Greek letters and Roman numerals that the package lacks. */
export const CUT_SLICE = 'common';
export const sliceFileName = (slice: string, weight: FontWeight) =>
  `noto-sans-jp-${slice}-${weight}-normal.woff2`;
