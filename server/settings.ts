import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

const amount = (fallback: number) => z.coerce.number().positive().default(fallback);
const count = (fallback: number) => z.coerce.number().int().positive().default(fallback);
const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' });
const S3_NEEDS = ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'] as const;

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
});

/** Each is described in docs/server.md. */
export const settingsSchema = databaseSettingsSchema
  .extend({
    PUBLIC_URL: webAddress.transform((url) => url.replace(/\/+$/, '')),
    OPERATOR_NAME: z.string(),
    OPERATOR_CONTACT: z.string(),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65535).default(8787),
    TRUSTED_PROXIES: z.string().default('loopback'),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
    DATABASE_CONNECTIONS: count(10),
    STORAGE_FOLDER: z.string().default('data'),
    S3_ENDPOINT: webAddress.optional(),
    S3_BUCKET: z.string().optional(),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
    S3_REGION: z.string().default('us-east-1'),
    INSTALL_STORAGE_MB: amount(10_000),
    TOTAL_STORAGE_MB: amount(200_000),
    ADDRESS_REQUESTS_PER_MINUTE: count(20_000),
    INSTALL_REQUESTS_PER_MINUTE: count(3000),
    ADDRESS_INSTALLS_PER_HOUR: count(300),
    INSTALL_SHARES_PER_HOUR: count(200),
    GEOCODE_RADIUS_METRES: amount(3000),
  })
  .superRefine((settings, context) => {
    if (!S3_NEEDS.some((name) => settings[name])) return;
    for (const name of S3_NEEDS) {
      if (!settings[name]) context.addIssue({ code: 'custom', path: [name], message: 'is needed for S3' });
    }
  });

export type Settings = z.infer<typeof settingsSchema>;

/** Throws one error that names every missing or wrong setting, and quotes no value. A blank one counts as unset. */
export function readSettings<Schema extends z.ZodType>(schema: Schema, environment: Environment) {
  const given = Object.fromEntries(
    Object.entries(environment).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : [])),
  );
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => {
    if (path.length === 0) return message;
    const name = String(path[0]);
    return name in given ? `${name}: ${message}` : `${name} is missing`;
  });
  throw new Error(`Check these settings:\n  ${faults.join('\n  ')}`);
}
