import { Inject, Injectable } from '@nestjs/common';

import { AccountService } from '../account/account.service.js';
import {
  EXTERNAL_SERVICES,
  type ExternalServices,
} from '../config/external-services.js';
import { type Identity, SessionService } from '../session/session.service.js';
import type { AppleSignIn, EmailSignIn, SignInResponse } from './auth.dto.js';
import { SignInCodeService } from './sign-in-code.service.js';

@Injectable()
export class AuthService {
  constructor(
    private readonly signInCodes: SignInCodeService,
    private readonly sessions: SessionService,
    private readonly accounts: AccountService,
    @Inject(EXTERNAL_SERVICES) private readonly external: ExternalServices,
  ) {}

  async signInWithEmail({
    email,
    code,
    deviceId,
  }: EmailSignIn): Promise<SignInResponse> {
    await this.signInCodes.consumeCode(email, code);
    return this.signIn({ provider: 'email', subject: email, email }, deviceId);
  }

  async signInWithApple({
    deviceId,
    ...credential
  }: AppleSignIn): Promise<SignInResponse> {
    const { subject, email, clientId, refreshToken } =
      await this.external.appleIdClient.verifyCredential(credential);
    return this.signIn(
      {
        provider: 'apple',
        subject,
        email,
        appleClientId: clientId,
        appleRefreshToken: refreshToken,
      },
      deviceId,
    );
  }

  private async signIn(
    identity: Identity,
    deviceId: string,
  ): Promise<SignInResponse> {
    const { token, user } = await this.sessions.createSession(
      identity,
      deviceId,
    );
    return { token, account: await this.accounts.getAccount(user) };
  }
}
