import { printToFileAsync } from 'expo-print';
import pLimit from 'p-limit';
import pRetry from 'p-retry';
import type { Printer } from '@/services/ports/printing';
import { withinTime } from './withinTime';

const A4_POINTS = { width: 595, height: 842 };
const PRINT_TIMEOUT_MS = 45_000;
// A cancelled print runs on, and on Android two at once can leave one unanswered.
const inTurn = pLimit(1);

async function printOnce(html: string): Promise<string> {
  // Without `textZoom`, Android scales the text by the user's font setting and it overflows its boxes.
  const printing = printToFileAsync({ html, ...A4_POINTS, textZoom: 100 });
  return (await withinTime(PRINT_TIMEOUT_MS, printing)).uri;
}

export const printer: Printer = {
  // The library's web view can vanish at work: Android may collect it as garbage, and iOS may end its process.
  print: (html) => inTurn(() => pRetry(() => printOnce(html), { retries: 2, minTimeout: 200 })),
};
