import concurrently from 'concurrently';
import { EXPO_ENV } from './expo';

// The app sees only settings whose names start like this.
process.env.EXPO_PUBLIC_SERVER_PORT = process.env.PORT ?? '';
process.env.EXPO_PUBLIC_PRINTER_PORT = process.env.PRINTER_PORT ?? '';

const { result } = concurrently(
  [
    { name: 'printer', command: 'tsx dev/printer/main.ts' },
    { name: 'server', command: 'tsx dev/server/main.ts' },
    {
      command: `expo start dev --port ${Number(process.env.APP_PORT ?? 8081)}`,
      // With nobody at the terminal, as in CI, Expo need not download its debugger.
      env: { ...EXPO_ENV, EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1' },
      // Expo needs the terminal itself to show its QR code and hear its keys.
      raw: true,
    },
  ],
  { prefixColors: ['gray'] },
);

result.catch(() => {
  process.exitCode = 1;
});
