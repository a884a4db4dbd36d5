import { POLISH_TIMEOUT_MS } from '@tsuzuri/contract';
import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { allOrNone, countBetween, positiveCount, webAddress } from '../settingRules';

/** Leaves time for the server's refusal to reach the app before the app gives up. */
export const LONGEST_POLISH_SECONDS = POLISH_TIMEOUT_MS / 1000 - 5;

const readAs = <Value>(read: (text: string) => Value, message: string) =>
  z.string().transform((text, context) => {
    try {
      return read(text);
    } catch {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    }
  });

const readCertificates = (paths: string) =>
  paths.split(',').map((path) => new X509Certificate(readFileSync(path.trim())).raw);
const readServiceAccount = (path: string) =>
  z
    .object({ client_email: z.string(), private_key: z.string() })
    .parse(JSON.parse(readFileSync(path, 'utf8')));
const readObject = (json: string) => z.record(z.string(), z.unknown()).parse(JSON.parse(json));

/** Each is described in docs/purchases.md. */
export const paidSettingsSchema = z
  .object({
    APPLE_BUNDLE_ID: z.string().optional(),
    APPLE_APP_ID: positiveCount.optional(),
    APPLE_ROOT_CERTIFICATES: readAs(
      readCertificates,
      'must be certificate files that can be read, separated by commas',
    ).optional(),
    APPLE_ONLINE_CHECKS: z.stringbool('must be true or false').default(true),
    GOOGLE_PACKAGE_NAME: z.string().optional(),
    GOOGLE_SERVICE_ACCOUNT: readAs(readServiceAccount, 'must be the path of a JSON key file').optional(),
    POLISH_URL: webAddress.optional(),
    POLISH_MODEL: z.string().optional(),
    POLISH_API_KEY: z.string().optional(),
    POLISH_EXTRA_BODY: readAs(readObject, 'must be a JSON object').optional(),
    POLISH_TIMEOUT_SECONDS: countBetween(1, LONGEST_POLISH_SECONDS).default(LONGEST_POLISH_SECONDS),
  })
  .check(
    allOrNone('APPLE_BUNDLE_ID', 'APPLE_APP_ID', 'APPLE_ROOT_CERTIFICATES'),
    allOrNone('GOOGLE_PACKAGE_NAME', 'GOOGLE_SERVICE_ACCOUNT'),
    allOrNone('POLISH_URL', 'POLISH_MODEL'),
  );

export type PaidSettings = z.infer<typeof paidSettingsSchema>;
