import type { ConfigContext } from 'expo/config';

function serverUrl(): string {
  const address = process.env.SERVER_URL?.trim();
  // Expo sets this whenever it compiles for release: in `expo export`, in Xcode and in Gradle.
  if (process.env.NODE_ENV !== 'production') return address || 'http://localhost:8787';
  if (address && URL.canParse(address) && new URL(address).protocol === 'https:') return address;
  throw new Error(
    'A release build needs SERVER_URL, the https address of your server. See docs/releasing.md.',
  );
}

/** app.json, with the server's address added. */
export default ({ config }: ConfigContext) => ({
  ...config,
  extra: { ...config.extra, serverUrl: serverUrl() },
});
