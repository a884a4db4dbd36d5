import type { ConfigContext } from 'expo/config';

function serverUrl(): string {
  const address = process.env.SERVER_URL?.trim();
  // Unset, as in the step where Xcode and Gradle write the address into the app, it may be a release.
  if (process.env.NODE_ENV === 'development') return address || 'http://localhost:8787';
  if (address && URL.canParse(address) && new URL(address).protocol === 'https:') return address;
  throw new Error(
    'A release build needs SERVER_URL, the https address of your server. See docs/releasing.md.',
  );
}

// What the server keeps, each under the install's random number: shared reports, polished text and receipts.
const COLLECTED = ['PhotosorVideos', 'OtherUserContent', 'PurchaseHistory', 'UserID'];

/** CocoaPods adds the libraries' reasons for the APIs that they call. */
const privacyManifests = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: COLLECTED.map((kind) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
};

/** app.json, with the server's address and Apple's privacy manifest added. */
export default ({ config }: ConfigContext) => ({
  ...config,
  ios: { ...config.ios, privacyManifests },
  extra: { ...config.extra, serverUrl: serverUrl() },
});
