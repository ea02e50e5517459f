import { join, resolve } from 'node:path';
import * as z from 'zod/mini';
import { OperatorError } from './operator-error';

function wholeNumber(min: number, max: number): z.ZodMiniType<number> {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).check(z.int(error), z.minimum(min, error), z.maximum(max, error));
}

const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });

const proxy = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

const proxies = z
  .string()
  .check(
    z.refine(
      (list) => list.split(',').every((part) => proxy.safeParse(part.trim()).success),
      'must list addresses or ranges, such as 127.0.0.1',
    ),
  );

/** docs/settings.md describes each one. */
const Environment = z
  .object({
    PORT: z._default(wholeNumber(0, 65_535), 8100),
    HOST: z._default(z.string(), '127.0.0.1'),
    PUBLIC_URL: z.optional(webAddress),
    TRUST_PROXY: z.optional(proxies),
    LOG_LEVEL: z._default(
      z.enum(
        ['debug', 'info', 'warn', 'error', 'silent'],
        'must be debug, info, warn, error or silent',
      ),
      'info',
    ),
    DATA_DIR: z._default(z.string(), 'data'),
    DATABASE_URL: z.optional(
      z.string().check(z.regex(/^postgres(?:ql)?:\/\//, 'must start with postgres://')),
    ),
    BACKUP_DIR: z.optional(z.string()),
    BACKUP_KEEP: z._default(wholeNumber(0, 3650), 14),
    FIREBASE_SERVICE_ACCOUNT: z.optional(z.string()),
    FIREBASE_WEB_CONFIG: z.optional(z.string()),
    S3_BUCKET_URL: z.optional(webAddress),
    S3_REGION: z._default(z.string(), 'us-east-1'),
    S3_ACCESS_KEY_ID: z.optional(z.string()),
    S3_SECRET_ACCESS_KEY: z.optional(z.string()),
  })
  .check(
    z.refine((env) => !env.S3_BUCKET_URL || (env.S3_ACCESS_KEY_ID && env.S3_SECRET_ACCESS_KEY), {
      path: ['S3_BUCKET_URL'],
      error: 'needs S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY',
    }),
  );

export type Settings = z.infer<typeof Environment> & { BACKUP_DIR: string };

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = Environment.safeParse(given);
  if (!result.success) {
    throw new OperatorError(
      result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}.`).join('\n'),
    );
  }
  const { DATA_DIR, BACKUP_DIR = join(DATA_DIR, 'backups') } = result.data;
  return { ...result.data, DATA_DIR: resolve(DATA_DIR), BACKUP_DIR: resolve(BACKUP_DIR) };
}
