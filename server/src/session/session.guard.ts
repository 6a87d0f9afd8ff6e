import {
  type CanActivate,
  type ExecutionContext,
  Injectable,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';

import { ApiException } from '../common/api.exception.js';
import { type AuthenticatedRequest, IS_PUBLIC } from './session.decorators.js';
import { SessionService } from './session.service.js';

/** Global: a route needs a bearer token unless it is marked `@Public()`. */
@Injectable()
export class SessionGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (this.reflector.get<boolean>(IS_PUBLIC, context.getHandler())) {
      return true;
    }
    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const session = token && (await this.sessions.findSession(token));
    if (!session) {
      throw new ApiException(
        'unauthenticated',
        'The bearer token is missing, unknown or revoked.',
      );
    }
    request.session = session;
    return true;
  }
}
