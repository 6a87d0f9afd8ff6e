import {
  parseEnvironment,
  type ServerConfig,
  serverConfigSchema,
} from '../src/config/server-config.js';

/** The rate limits are high because every local client has the same IP address. */
export function createDevelopmentConfig(
  overrides: NodeJS.ProcessEnv,
): ServerConfig {
  return parseEnvironment(serverConfigSchema, {
    TRUSTED_PROXY_COUNT: '0',
    MAIL_FROM: 'no-reply@example.com',
    SIGN_IN_CODE_SECRET: 'a-fixed-secret-for-development-only',
    CODES_PER_ADDRESS_PER_HOUR: '1000',
    REQUESTS_PER_IP_PER_HOUR: '100000',
    ...overrides,
  });
}
