import { Module } from '@nestjs/common';

import { AccountModule } from '../account/account.module.js';
import { RateLimitModule } from '../rate-limit/rate-limit.module.js';
import { SessionModule } from '../session/session.module.js';
import { AuthController } from './auth.controller.js';
import { AuthService } from './auth.service.js';
import { MailService } from './mail.service.js';
import { SignInCodeService } from './sign-in-code.service.js';

@Module({
  imports: [AccountModule, RateLimitModule, SessionModule],
  controllers: [AuthController],
  providers: [AuthService, MailService, SignInCodeService],
})
export class AuthModule {}
