import { z } from 'zod';

import { appleSignInConfigShape } from './auth/apple/config';
import { billingConfigShape } from './billing/config';

const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'must list IP addresses or CIDR ranges, separated by commas',
);

const configSchema = z.object({
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['error', 'warn', 'info']).default('info'),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(z.array(proxyAddressSchema))
    .optional(),
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'must hold an email address'),
  AUTH_SECRET: z.string().min(32, 'must have at least 32 characters'),
  ...appleSignInConfigShape,
  ...billingConfigShape,
});

export type ServerConfig = z.infer<typeof configSchema>;

/** Throws an error with one line for each missing or invalid variable. A blank one is missing. */
export function parseConfig(environment: Record<string, string | undefined>): ServerConfig {
  const settings = Object.fromEntries(
    Object.entries(environment)
      .map(([name, value]) => [name, value?.trim()] as const)
      .filter(([, value]) => value),
  );
  const result = configSchema.safeParse(settings);
  if (result.success) return result.data;

  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in settings ? `  ${name}: ${message}` : `  ${name} is missing`;
  });
  throw new Error(['Invalid configuration:', ...lines].join('\n'));
}
