// Not in the app config's `extra`: for a browser, Metro caches that and would keep an earlier run's ports.
const SERVER_PORT = Number(process.env.EXPO_PUBLIC_SERVER_PORT || 8787);
export const PRINTER_PORT = Number(process.env.EXPO_PUBLIC_PRINTER_PORT || 8788);

/** Where `npm run dev` serves, on the given computer. */
export const devAddresses = (host: string) => ({
  serverUrl: `http://${host}:${SERVER_PORT}`,
  printerUrl: `http://${host}:${PRINTER_PORT}`,
});
