import { palette } from '@/constants/theme';
import type { TextStyle } from '@/types/document';

const ink = palette.paperInk;

export const styles = {
  coverTitle: { size: 26, lineHeight: 14, weight: 700, color: ink, align: 'center', breaksAtSpaces: true },
  title: { size: 18, lineHeight: 9.5, weight: 700, color: ink, align: 'center', breaksAtSpaces: true },
  slimTitle: { size: 15, lineHeight: 7.5, weight: 700, color: ink },
  large: { size: 13, lineHeight: 7, weight: 400, color: ink, breaksAtSpaces: true },
  name: { size: 12, lineHeight: 6.2, weight: 700, color: ink },
  heading: { size: 10.5, lineHeight: 5.4, weight: 700, color: ink },
  prose: { size: 10.5, lineHeight: 6.2, weight: 400, color: ink },
  body: { size: 10.5, lineHeight: 5.4, weight: 400, color: ink },
  cell: { size: 9.5, lineHeight: 4.8, weight: 400, color: ink },
  mark: { size: 12, lineHeight: 4.8, weight: 700, color: ink, align: 'center' },
  label: { size: 9, lineHeight: 4.6, weight: 700, color: ink },
  caption: { size: 9, lineHeight: 4.4, weight: 400, color: ink },
  aside: { size: 9, lineHeight: 4.4, weight: 400, color: palette.paperMuted },
  detail: { size: 8, lineHeight: 4, weight: 400, color: ink },
  note: { size: 8, lineHeight: 4, weight: 400, color: palette.paperMuted },
} satisfies Record<string, TextStyle>;

export const centred = (style: TextStyle): TextStyle => ({ ...style, align: 'center' });
export const flushRight = (style: TextStyle): TextStyle => ({ ...style, align: 'right' });
export const asName = (style: TextStyle): TextStyle => ({ ...style, breaksAtSpaces: true });
