import type { KeyObject } from 'node:crypto';

import {
  createRemoteJWKSet,
  decodeJwt,
  errors,
  jwtVerify,
  type JWTVerifyGetKey,
  SignJWT,
} from 'jose';
import { z } from 'zod';

import { ApiException } from '../common/api.exception.js';
import { computeSha256Hex } from '../common/hash.js';
import { EXTERNAL_REQUEST_TIMEOUT_MS } from '../config/external-services.js';

export const APPLE_ID_ORIGIN = 'https://appleid.apple.com';

interface AppleIdOptions {
  baseUrl: string;
  /** The audience of tokens issued on iOS. */
  bundleId: string;
  /** The audience of tokens issued by the web flow on Android. */
  servicesId: string;
  redirectUri: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  nonce: string;
}

export interface AppleIdentity {
  subject: string;
  email: string | undefined;
  clientId: string;
  refreshToken: string;
}

const claimsSchema = z.object({
  sub: z.string(),
  aud: z.string(),
  nonce: z.string(),
  email: z.string().optional(),
});
type Claims = z.infer<typeof claimsSchema>;

const tokenResponseSchema = z.object({
  refresh_token: z.string(),
  id_token: z.string(),
});
const errorResponseSchema = z.object({ error: z.string() });

/** The errors of `jwtVerify` that the token causes. Any other comes from fetching the keys. */
const TOKEN_ERROR_CLASSES = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

/** An error response of Apple's token or revocation endpoint. */
class AppleIdError extends Error {
  constructor(readonly code: string) {
    super(`Apple responded with ${code}.`);
  }
}

function isCredentialError(error: unknown): boolean {
  return error instanceof AppleIdError
    ? error.code === 'invalid_grant'
    : TOKEN_ERROR_CLASSES.some(errorClass => error instanceof errorClass);
}

export class AppleIdClient {
  private readonly keySet: JWTVerifyGetKey;

  constructor(private readonly options: AppleIdOptions) {
    this.keySet = createRemoteJWKSet(new URL('/auth/keys', options.baseUrl), {
      timeoutDuration: EXTERNAL_REQUEST_TIMEOUT_MS,
    });
  }

  /** The authorization code is single use, so a credential cannot be replayed. */
  async verifyCredential(credential: AppleCredential): Promise<AppleIdentity> {
    try {
      const claims = await this.verifyIdentityToken(credential);
      const refreshToken = await this.exchangeCode(
        credential.authorizationCode,
        claims,
      );
      return {
        subject: claims.sub,
        email: claims.email,
        clientId: claims.aud,
        refreshToken,
      };
    } catch (cause) {
      throw isCredentialError(cause)
        ? new ApiException(
            'apple_credential_invalid',
            'identityToken, nonce or authorizationCode is invalid.',
          )
        : new ApiException(
            'apple_unavailable',
            'The request to Apple failed.',
            { cause },
          );
    }
  }

  async revokeRefreshToken(clientId: string, token: string): Promise<void> {
    await this.postForm('/auth/revoke', clientId, {
      token,
      token_type_hint: 'refresh_token',
    });
  }

  private async verifyIdentityToken({
    identityToken,
    nonce,
  }: AppleCredential): Promise<Claims> {
    const { payload } = await jwtVerify(identityToken, this.keySet, {
      algorithms: ['RS256'],
      issuer: APPLE_ID_ORIGIN,
      audience: [this.options.bundleId, this.options.servicesId],
      requiredClaims: ['exp', 'sub'],
    });
    if (payload.nonce !== computeSha256Hex(nonce)) {
      throw new errors.JWTClaimValidationFailed(
        'Unexpected nonce claim.',
        payload,
        'nonce',
      );
    }
    return claimsSchema.parse(payload);
  }

  private async exchangeCode(
    code: string,
    { aud, sub }: Claims,
  ): Promise<string> {
    const isWebFlow = aud === this.options.servicesId;
    const response = await this.postForm('/auth/token', aud, {
      grant_type: 'authorization_code',
      code,
      ...(isWebFlow && { redirect_uri: this.options.redirectUri }),
    });
    const tokens = tokenResponseSchema.parse(await response.json());
    if (decodeJwt(tokens.id_token).sub !== sub) {
      throw new errors.JWTInvalid(
        'authorizationCode belongs to another subject.',
      );
    }
    return tokens.refresh_token;
  }

  private async postForm(
    path: string,
    clientId: string,
    fields: Record<string, string>,
  ): Promise<Response> {
    const response = await fetch(new URL(path, this.options.baseUrl), {
      method: 'POST',
      body: new URLSearchParams({
        ...fields,
        client_id: clientId,
        client_secret: await this.createClientSecret(clientId),
      }),
      signal: AbortSignal.timeout(EXTERNAL_REQUEST_TIMEOUT_MS),
    });
    if (response.status === 400) {
      throw new AppleIdError(
        errorResponseSchema.parse(await response.json()).error,
      );
    }
    if (!response.ok) {
      throw new AppleIdError(`HTTP ${response.status}`);
    }
    return response;
  }

  private createClientSecret(clientId: string): Promise<string> {
    return new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: this.options.keyId })
      .setIssuer(this.options.teamId)
      .setSubject(clientId)
      .setAudience(APPLE_ID_ORIGIN)
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(this.options.privateKey);
  }
}
