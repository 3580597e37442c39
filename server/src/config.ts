import { z } from 'zod';

const fingerprintSchema = z
  .string()
  .trim()
  .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/);

const configSchema = z
  .object({
    NODE_ENV: z.string().default('production'),
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().min(1),
    PUBLIC_URL: z
      .url({ protocol: /^https?$/ })
      .transform(url => url.replace(/\/+$/, '')),
    MEDIA_DIRECTORY: z.string().min(1),
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    // The number of reverse proxies in front of the server.
    TRUST_PROXY: z.coerce.number().int().min(0).default(0),
    REQUESTS_PER_MINUTE_PER_TOKEN: z.coerce.number().int().min(1).default(6000),
    REQUESTS_PER_MINUTE_PER_IP: z.coerce.number().int().min(1).default(60_000),
    APPLE_TEAM_ID: z
      .string()
      .regex(/^[0-9A-Z]{10}$/)
      .optional(),
    ANDROID_CERT_FINGERPRINTS: z
      .string()
      .transform(list => list.split(','))
      .pipe(z.array(fingerprintSchema))
      .optional(),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error', 'silent'])
      .default('info'),
  })
  .refine(
    config =>
      config.NODE_ENV !== 'production' ||
      config.PUBLIC_URL.startsWith('https:'),
    {
      path: ['PUBLIC_URL'],
      message: 'must use https when NODE_ENV is production',
    },
  );

export type Config = z.infer<typeof configSchema>;

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = configSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(
      `Invalid environment variables:\n${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}
