import { z } from 'zod';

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
