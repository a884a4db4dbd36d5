import { printToFileAsync } from 'expo-print';
import type { Printer } from '@/services/ports/printing';
import { withinTime } from './withinTime';

const A4_POINTS = { width: 595, height: 842 };
// The library never answers if its web view runs out of memory.
const PRINT_TIMEOUT_MS = 120_000;

export const printer: Printer = {
  async print(html) {
    // Without `textZoom`, Android scales the text by the user's font setting and it overflows its boxes.
    const printing = printToFileAsync({ html, ...A4_POINTS, textZoom: 100 });
    return (await withinTime(PRINT_TIMEOUT_MS, printing)).uri;
  },
};
