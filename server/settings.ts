import { z } from 'zod';
import { allOrNone, countBetween, positiveCount, positiveNumber, webAddress } from './settingRules';

export type Environment = Record<string, string | undefined>;

const proxy = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);
const isProxyList = (list: string) => list.split(',').every((entry) => proxy.safeParse(entry.trim()).success);

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .regex(/^[^#]*$/, 'must have each # in its password written as %23'),
});

/** Each is described in docs/server.md. */
export const settingsSchema = databaseSettingsSchema
  .extend({
    PUBLIC_URL: webAddress
      .regex(/^[^?#]*$/, 'must have no ? or # part')
      .transform((url) => url.replace(/\/+$/, '')),
    OPERATOR_NAME: z.string(),
    OPERATOR_CONTACT: z.string(),
    POLISH_PROVIDER: z.string().optional(),
    HOST: z.string().default('127.0.0.1'),
    PORT: countBetween(0, 65535).default(8787),
    TRUSTED_PROXIES: z
      .string()
      .refine(isProxyList, 'must be IP addresses or ranges such as 10.0.0.0/8, separated by commas')
      .default('loopback'),
    LOG_LEVEL: z
      .enum(['silent', 'error', 'warn', 'info'], 'must be info, warn, error or silent')
      .default('info'),
    DATABASE_CONNECTIONS: positiveCount.default(10),
    STORAGE_FOLDER: z.string().default('data'),
    S3_ENDPOINT: webAddress.optional(),
    S3_BUCKET: z.string().optional(),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
    S3_REGION: z.string().default('us-east-1'),
    INSTALL_STORAGE_MB: positiveNumber.default(10_000),
    TOTAL_STORAGE_MB: positiveNumber.default(200_000),
    ADDRESS_REQUESTS_PER_MINUTE: positiveCount.default(20_000),
    INSTALL_REQUESTS_PER_MINUTE: positiveCount.default(3000),
    ADDRESS_INSTALLS_PER_HOUR: positiveCount.default(300),
    INSTALL_SHARES_PER_HOUR: positiveCount.default(200),
    GEOCODE_RADIUS_METRES: positiveNumber.default(3000),
  })
  .check(allOrNone('S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'));

export type Settings = z.infer<typeof settingsSchema>;

/** Throws one error that names every missing or wrong setting, and quotes no value. A blank one counts as unset. */
export function readSettings<Schema extends z.ZodType>(schema: Schema, environment: Environment) {
  const given = Object.fromEntries(
    Object.entries(environment).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : [])),
  );
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, code, message }) => {
    const name = String(path[0]);
    if (name in given) return `${name}: ${message}`;
    return code === 'custom' ? `${name} is missing, and ${message}` : `${name} is missing`;
  });
  throw new Error(`Check these settings:\n  ${faults.join('\n  ')}`);
}
