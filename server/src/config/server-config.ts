import { z } from 'zod';

const positiveIntegerSchema = z.coerce.number().int().positive();

export const serverConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: positiveIntegerSchema.default(10),
  /** The default is below the app's request timeout of 10 s. */
  DATABASE_TIMEOUT_MS: positiveIntegerSchema.default(8000),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  TRUSTED_PROXY_COUNT: z.string().regex(/^\d$/).transform(Number),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.email(),
  SIGN_IN_CODE_SECRET: z.string().min(32),
  CODES_PER_ADDRESS_PER_HOUR: positiveIntegerSchema.default(5),
  REQUESTS_PER_IP_PER_HOUR: positiveIntegerSchema.default(60),
  MAX_RECORDS_PER_ACCOUNT: positiveIntegerSchema.default(200_000),
  MAX_MEDIA_BYTES_PER_ACCOUNT: positiveIntegerSchema.default(200 * 1024 * 1024),
});
export type ServerConfig = z.infer<typeof serverConfigSchema>;

export const SERVER_CONFIG = Symbol('ServerConfig');

export class ConfigurationError extends Error {}

/** The error names every invalid variable and none of their values. */
export function parseEnvironment<Config>(
  schema: z.ZodType<Config>,
  environment: NodeJS.ProcessEnv,
): Config {
  const result = schema.safeParse(environment);
  if (!result.success) {
    throw new ConfigurationError(
      `Invalid environment variables:\n${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}
