import assert from 'node:assert';
import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { JWT } from 'google-auth-library';
import { z } from 'zod';

import { APPLE_ID_ORIGIN, AppleIdClient } from '../apple/apple-id.client.js';
import {
  APP_STORE_BASE_URLS,
  AppStoreVerifier,
} from '../subscription/app-store.verifier.js';
import {
  GOOGLE_PLAY_BASE_URL,
  GOOGLE_PLAY_SCOPE,
  GooglePlayVerifier,
} from '../subscription/google-play.verifier.js';
import type { ExternalServices } from './external-services.js';
import { serverConfigSchema } from './server-config.js';

/** Parses a path to the content of its file, so a bad key fails at start. */
function createFileSchema<Content>(
  expectedContent: string,
  parseContent: (bytes: Buffer) => Content,
): z.ZodType<Content, string> {
  return z.string().transform((path, context) => {
    try {
      return parseContent(readFileSync(path));
    } catch {
      context.addIssue(`Expected the path of a readable ${expectedContent}`);
      return z.NEVER;
    }
  });
}

const requiredSchema = z.string().min(1);
const privateKeyFileSchema = createFileSchema(
  'P-256 private key in PEM',
  bytes => {
    const key = createPrivateKey(bytes);
    assert.equal(key.asymmetricKeyDetails?.namedCurve, 'prime256v1');
    return key;
  },
);
const serviceAccountSchema = z.object({
  client_email: z.email(),
  private_key: z
    .string()
    .refine(pem => createPrivateKey(pem).asymmetricKeyType === 'rsa'),
});

export const productionConfigSchema = serverConfigSchema.extend({
  HOST: requiredSchema.default('0.0.0.0'),
  BUNDLE_ID: requiredSchema.default('com.dugoutnotes.app'),
  SUBSCRIPTION_PRODUCT_ID: requiredSchema.default(
    'com.dugoutnotes.app.sync.monthly',
  ),
  APPLE_TEAM_ID: requiredSchema,
  APPLE_SERVICES_ID: requiredSchema,
  APPLE_REDIRECT_URI: z.url({ protocol: /^https$/ }),
  APPLE_SIGN_IN_KEY_ID: requiredSchema,
  APPLE_SIGN_IN_KEY_FILE: privateKeyFileSchema,
  APP_STORE_APP_ID: z.coerce.number().int().positive(),
  APP_STORE_ISSUER_ID: requiredSchema,
  APP_STORE_KEY_ID: requiredSchema,
  APP_STORE_KEY_FILE: privateKeyFileSchema,
  APPLE_ROOT_CERTIFICATE_FILES: z
    .string()
    .transform(paths => paths.split(',').map(path => path.trim()))
    .pipe(
      z.array(
        createFileSchema(
          'X.509 certificate',
          bytes => new X509Certificate(bytes).raw,
        ),
      ),
    ),
  GOOGLE_SERVICE_ACCOUNT_FILE: createFileSchema(
    'service account key in JSON',
    bytes => serviceAccountSchema.parse(JSON.parse(bytes.toString())),
  ),
});

export function createExternalServices(
  config: z.infer<typeof productionConfigSchema>,
): ExternalServices {
  const serviceAccount = config.GOOGLE_SERVICE_ACCOUNT_FILE;
  return {
    appleIdClient: new AppleIdClient({
      baseUrl: APPLE_ID_ORIGIN,
      bundleId: config.BUNDLE_ID,
      servicesId: config.APPLE_SERVICES_ID,
      redirectUri: config.APPLE_REDIRECT_URI,
      teamId: config.APPLE_TEAM_ID,
      keyId: config.APPLE_SIGN_IN_KEY_ID,
      privateKey: config.APPLE_SIGN_IN_KEY_FILE,
    }),
    storeVerifiers: {
      apple: new AppStoreVerifier({
        baseUrls: APP_STORE_BASE_URLS,
        bundleId: config.BUNDLE_ID,
        productId: config.SUBSCRIPTION_PRODUCT_ID,
        appAppleId: config.APP_STORE_APP_ID,
        issuerId: config.APP_STORE_ISSUER_ID,
        keyId: config.APP_STORE_KEY_ID,
        privateKeyPem: config.APP_STORE_KEY_FILE.export({
          type: 'pkcs8',
          format: 'pem',
        }).toString(),
        rootCertificates: config.APPLE_ROOT_CERTIFICATE_FILES,
        enableOnlineChecks: true,
      }),
      google: new GooglePlayVerifier({
        baseUrl: GOOGLE_PLAY_BASE_URL,
        packageName: config.BUNDLE_ID,
        productId: config.SUBSCRIPTION_PRODUCT_ID,
        authClient: new JWT({
          email: serviceAccount.client_email,
          key: serviceAccount.private_key,
          scopes: [GOOGLE_PLAY_SCOPE],
        }),
      }),
    },
  };
}
