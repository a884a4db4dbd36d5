import Constants from 'expo-constants';

/** Where `npm run dev` serves, on the given computer. */
export function devAddresses(host: string) {
  const { serverPort, printerPort } = Constants.expoConfig?.extra ?? {};
  return { serverUrl: `http://${host}:${serverPort}`, printerUrl: `http://${host}:${printerPort}` };
}
