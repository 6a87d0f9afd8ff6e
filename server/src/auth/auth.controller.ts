import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';

import { ApiErrors } from '../common/api-errors.decorator.js';
import { RateLimitByIp } from '../rate-limit/ip-rate-limit.guard.js';
import { CurrentSession, Public } from '../session/session.decorators.js';
import { type Session, SessionService } from '../session/session.service.js';
import {
  type AppleSignIn,
  appleSignInSchema,
  type CodeRequest,
  codeRequestSchema,
  type EmailSignIn,
  emailSignInSchema,
  type SignInResponse,
  signInResponseSchema,
} from './auth.dto.js';
import { AuthService } from './auth.service.js';
import { SignInCodeService } from './sign-in-code.service.js';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly signInCodes: SignInCodeService,
    private readonly sessions: SessionService,
  ) {}

  @Post('email/request')
  @Public()
  @RateLimitByIp()
  @HttpCode(204)
  @ApiNoContentResponse({
    description: 'The code is sent and replaces any earlier one.',
  })
  @ApiErrors('invalid_request', 'email_delivery_failed')
  requestEmailCode(
    @Body({ schema: codeRequestSchema }) body: CodeRequest,
  ): Promise<void> {
    return this.signInCodes.sendCode(body);
  }

  @Post('email/verify')
  @Public()
  @RateLimitByIp()
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: signInResponseSchema })
  @ApiErrors(
    'invalid_request',
    'code_incorrect',
    'code_expired',
    'code_attempts_exceeded',
  )
  signInWithEmail(
    @Body({ schema: emailSignInSchema }) body: EmailSignIn,
  ): Promise<SignInResponse> {
    return this.auth.signInWithEmail(body);
  }

  @Post('apple')
  @Public()
  @RateLimitByIp()
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: signInResponseSchema })
  @ApiErrors('invalid_request', 'apple_credential_invalid', 'apple_unavailable')
  signInWithApple(
    @Body({ schema: appleSignInSchema }) body: AppleSignIn,
  ): Promise<SignInResponse> {
    return this.auth.signInWithApple(body);
  }

  @Post('sign-out')
  @HttpCode(204)
  @ApiNoContentResponse({ description: 'The token is revoked.' })
  @ApiErrors('unauthenticated')
  signOut(@CurrentSession() session: Session): Promise<void> {
    return this.sessions.deleteSession(session);
  }
}
