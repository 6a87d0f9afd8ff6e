import { generateKeyPairSync, type KeyObject, randomUUID } from 'node:crypto';

import express, { type Express, type Request, type Response } from 'express';
import { type JWTPayload, jwtVerify, SignJWT } from 'jose';

import {
  APPLE_ID_ORIGIN,
  type AppleCredential,
  AppleIdClient,
} from '../src/apple/apple-id.client.js';
import { computeSha256Hex } from '../src/common/hash.js';
import { type LoopbackServer, startHttpServer } from './loopback-server.js';

export const APPLE_CLIENT_SETTINGS = {
  bundleId: 'com.dugoutnotes.app',
  servicesId: 'com.dugoutnotes.app.web',
  redirectUri: 'https://localhost/apple',
  teamId: 'DEVTEAM',
  keyId: 'DEVKEY',
};

const SIGNING_KEY_ID = 'development';

type FormRequest = Request<unknown, unknown, Record<string, string>>;

/** Apple's key set, token and revocation endpoints, with keys generated at start. */
export class FakeAppleIdServer {
  readonly revokedTokens: string[] = [];
  isUnavailable = false;
  private readonly signingKeys = generateKeyPairSync('rsa', {
    modulusLength: 2048,
  });
  private readonly clientKeys = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
  });
  private readonly grantsByCode = new Map<
    string,
    { claims: JWTPayload; identityToken: string }
  >();
  private server?: LoopbackServer;

  /** Returns the production client, addressed to this server. */
  async listen(): Promise<AppleIdClient> {
    this.server = await startHttpServer(this.createRoutes());
    return new AppleIdClient({
      ...APPLE_CLIENT_SETTINGS,
      baseUrl: this.server.url,
      privateKey: this.clientKeys.privateKey,
    });
  }

  /** Returns what the sign-in sheet gives the app. `overrides` replaces claims of a valid token. */
  async issueCredential(
    overrides: JWTPayload,
    signingKey: KeyObject = this.signingKeys.privateKey,
  ): Promise<AppleCredential> {
    const nonce = randomUUID();
    const claims = {
      iss: APPLE_ID_ORIGIN,
      aud: APPLE_CLIENT_SETTINGS.bundleId,
      exp: Math.floor(Date.now() / 1000) + 600,
      nonce: computeSha256Hex(nonce),
      ...overrides,
    };
    const identityToken = await new SignJWT(claims)
      .setProtectedHeader({ alg: 'RS256', kid: SIGNING_KEY_ID })
      .sign(signingKey);
    const authorizationCode = randomUUID();
    this.grantsByCode.set(authorizationCode, { claims, identityToken });
    return { identityToken, authorizationCode, nonce };
  }

  close(): void {
    this.server?.close();
  }

  private createRoutes(): Express {
    const publicKey = {
      ...this.signingKeys.publicKey.export({ format: 'jwk' }),
      kid: SIGNING_KEY_ID,
    };
    return express()
      .use((_request, response, next) =>
        this.isUnavailable ? response.sendStatus(503) : next(),
      )
      .get('/auth/keys', (_request, response) =>
        response.json({ keys: [publicKey] }),
      )
      .use(
        express.urlencoded(),
        (request: FormRequest, response: Response, next: () => void) => {
          this.verifyClientSecret(request.body).then(
            () => next(),
            () => response.status(400).json({ error: 'invalid_client' }),
          );
        },
      )
      .post('/auth/token', (request: FormRequest, response) =>
        this.exchangeCode(request.body, response),
      )
      .post('/auth/revoke', (request: FormRequest, response) => {
        this.revokedTokens.push(request.body.token ?? '');
        response.end();
      });
  }

  private async verifyClientSecret(
    form: Record<string, string>,
  ): Promise<void> {
    await jwtVerify(form.client_secret ?? '', this.clientKeys.publicKey, {
      issuer: APPLE_CLIENT_SETTINGS.teamId,
      audience: APPLE_ID_ORIGIN,
      subject: form.client_id,
    });
  }

  private exchangeCode(
    { code = '', ...form }: Record<string, string>,
    response: Response,
  ): void {
    const grant = this.grantsByCode.get(code);
    this.grantsByCode.delete(code);
    const { servicesId, redirectUri } = APPLE_CLIENT_SETTINGS;
    const expectedRedirectUri =
      form.client_id === servicesId ? redirectUri : undefined;
    if (
      !grant ||
      grant.claims.aud !== form.client_id ||
      form.redirect_uri !== expectedRedirectUri
    ) {
      response.status(400).json({ error: 'invalid_grant' });
      return;
    }
    response.json({
      refresh_token: `refresh-${code}`,
      id_token: grant.identityToken,
    });
  }
}
