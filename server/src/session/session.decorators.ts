import {
  applyDecorators,
  createParamDecorator,
  type ExecutionContext,
  SetMetadata,
} from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import type { Request } from 'express';

import type { Session } from './session.service.js';

export interface AuthenticatedRequest extends Request {
  session: Session;
}

export const IS_PUBLIC = Symbol('isPublic');

export function Public(): MethodDecorator {
  return applyDecorators(
    SetMetadata(IS_PUBLIC, true),
    ApiOperation({ security: [] }),
  );
}

export function getSession(context: ExecutionContext): Session {
  return context.switchToHttp().getRequest<AuthenticatedRequest>().session;
}

export const CurrentSession = createParamDecorator((_data, context) =>
  getSession(context),
);

export const CurrentUser = createParamDecorator(
  (_data, context) => getSession(context).user,
);
