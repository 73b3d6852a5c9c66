import * as z from 'zod';
import { billingConfigSchema } from './billing/config.js';
import { chatConfigSchema } from './chat/config.js';

const MIN_SECRET_LENGTH = 32;

const splitList = (value) => value.split(',').map((item) => item.trim());

const proxyAddressesSchema = z
  .string()
  .transform(splitList)
  .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])));

const coreConfigSchema = z.object({
  DATABASE_URL: z.string('must be a postgres:// URL').regex(/^postgres(ql)?:\/\//),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('must contain the sender address').includes('@'),
  AUTH_SECRET: z
    .string(`must have at least ${MIN_SECRET_LENGTH} characters`)
    .min(MIN_SECRET_LENGTH),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be an integer from 0 to 65535').int().min(0).max(65535).default(3000),
  TRUST_PROXY: z
    .union([z.stringbool(), proxyAddressesSchema], 'must be true, false or a list of IP ranges')
    .default(false),
  CORS_ORIGIN: z.string().transform(splitList).optional(),
  MEDIA_QUOTA_MB: z.coerce.number('must be a positive number').positive().default(1024),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

/** Returns the validated variables under their own names. An empty variable counts as unset. */
export function parseConfig(environment) {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const results = [coreConfigSchema, chatConfigSchema, billingConfigSchema].map((schema) =>
    schema.safeParse(variables),
  );
  const issues = results.flatMap((result) => result.error?.issues ?? []);
  if (issues.length > 0) {
    const lines = issues.map((issue) => `  ${issue.path[0]}: ${issue.message}`);
    throw new Error(['Invalid configuration:', ...lines].join('\n'));
  }
  return Object.assign({}, ...results.map((result) => result.data));
}
