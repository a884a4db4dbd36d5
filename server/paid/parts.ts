import { JWT } from 'google-auth-library';
import { createChatRewriter } from '../polish/rewriter';
import type { PolishParts } from '../polish/routes';
import { createAppStore } from '../stores/appStore';
import { createPlayStore } from '../stores/playStore';
import type { Stores } from '../stores/store';
import type { PaidSettings } from './settings';

export interface PaidParts extends PolishParts {
  stores: Stores;
}

function appStoreOf(settings: PaidSettings) {
  const {
    APPLE_BUNDLE_ID: bundleId,
    APPLE_APP_ID: appAppleId,
    APPLE_ROOT_CERTIFICATES: rootCertificates,
  } = settings;
  if (!bundleId || !appAppleId || !rootCertificates) return undefined;
  return createAppStore({
    bundleId,
    appAppleId,
    rootCertificates,
    onlineChecks: settings.APPLE_ONLINE_CHECKS,
  });
}

function playStoreOf({ GOOGLE_PACKAGE_NAME: packageName, GOOGLE_SERVICE_ACCOUNT: account }: PaidSettings) {
  if (!packageName || !account) return undefined;
  const scopes = ['https://www.googleapis.com/auth/androidpublisher'];
  const auth = new JWT({ email: account.client_email, key: account.private_key, scopes });
  return createPlayStore({ packageName, auth, rootUrl: 'https://androidpublisher.googleapis.com' });
}

function rewriterOf({ POLISH_URL: url, POLISH_MODEL: model, ...settings }: PaidSettings) {
  if (!url || !model) return undefined;
  return createChatRewriter({
    url,
    model,
    apiKey: settings.POLISH_API_KEY,
    extraBody: settings.POLISH_EXTRA_BODY,
  });
}

/** The real stores and model, as far as the operator has configured them. */
export const createPaidParts = (settings: PaidSettings): PaidParts => ({
  stores: { apple: appStoreOf(settings), google: playStoreOf(settings) },
  rewriter: rewriterOf(settings),
  polishDeadlineMs: settings.POLISH_TIMEOUT_SECONDS * 1000,
});
