import concurrently from 'concurrently';
import { EXPO_ENV } from './expo';

const { result } = concurrently(
  [
    { name: 'printer', command: 'tsx dev/printer/main.ts' },
    { name: 'server', command: 'tsx dev/server/main.ts' },
    {
      command: `expo start dev --port ${Number(process.env.APP_PORT ?? 8081)}`,
      // One bundle, as on a phone, so that nothing has to be fetched in the middle of a job.
      env: { ...EXPO_ENV, EXPO_NO_METRO_LAZY: '1' },
      // Expo needs the terminal itself to show its QR code and hear its keys.
      raw: true,
    },
  ],
  { prefixColors: ['gray'] },
);

result.catch(() => {
  process.exitCode = 1;
});
