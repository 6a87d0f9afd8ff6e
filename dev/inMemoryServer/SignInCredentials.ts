import { v4 as createUuid } from 'uuid';

import type { Clock } from '@/platform/deviceServices';

import { RouteError } from './routing';

const CODE_LIFETIME_MS = 10 * 60 * 1000;
const MAX_ATTEMPT_COUNT = 5;

export interface AppleIdentity {
  subject: string;
  email: string | null;
}

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  nonce: string;
}

/** The e-mail codes and Apple credentials that are issued and not yet used. */
export class SignInCredentials {
  private readonly codesByEmail = new Map<
    string,
    { code: string; expiresAt: number; attemptCount: number }
  >();
  private readonly appleCredentials = new Map<
    string,
    AppleIdentity & AppleCredential
  >();

  constructor(private readonly clock: Clock) {}

  issueCode(email: string): void {
    this.codesByEmail.set(email, {
      code: String(Math.floor(Math.random() * 1e6)).padStart(6, '0'),
      expiresAt: this.clock.getTime() + CODE_LIFETIME_MS,
      attemptCount: 0,
    });
  }

  findCode(email: string): string | null {
    return this.codesByEmail.get(email)?.code ?? null;
  }

  consumeCode(email: string, code: string): void {
    const entry = this.codesByEmail.get(email);
    if (!entry || entry.expiresAt <= this.clock.getTime()) {
      throw new RouteError('code_expired');
    }
    entry.attemptCount += 1;
    if (entry.attemptCount > MAX_ATTEMPT_COUNT || entry.code !== code) {
      throw new RouteError(
        entry.attemptCount < MAX_ATTEMPT_COUNT
          ? 'code_incorrect'
          : 'code_attempts_exceeded',
      );
    }
    this.codesByEmail.delete(email);
  }

  issueAppleCredential(identity: AppleIdentity): AppleCredential {
    const credential = {
      identityToken: createUuid(),
      authorizationCode: createUuid(),
      nonce: createUuid(),
    };
    this.appleCredentials.set(credential.identityToken, {
      ...identity,
      ...credential,
    });
    return credential;
  }

  consumeAppleCredential(credential: AppleCredential): AppleIdentity {
    const issued = this.appleCredentials.get(credential.identityToken);
    if (
      issued?.nonce !== credential.nonce ||
      issued.authorizationCode !== credential.authorizationCode
    ) {
      throw new RouteError('apple_credential_invalid');
    }
    this.appleCredentials.delete(credential.identityToken);
    return issued;
  }
}
