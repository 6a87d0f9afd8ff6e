import {
  applyDecorators,
  type CanActivate,
  type ExecutionContext,
  Inject,
  Injectable,
  UseGuards,
} from '@nestjs/common';
import { DEFAULT_IPV6_SUBNET_PREFIX, normalizeIp } from '@nestjs/throttler';
import type { Request } from 'express';

import { ApiErrors } from '../common/api-errors.decorator.js';
import { SERVER_CONFIG, type ServerConfig } from '../config/server-config.js';
import { RateLimitService } from './rate-limit.service.js';

@Injectable()
class IpRateLimitGuard implements CanActivate {
  constructor(
    private readonly rateLimits: RateLimitService,
    @Inject(SERVER_CONFIG) private readonly config: ServerConfig,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const { ip = '' } = context.switchToHttp().getRequest<Request>();
    // One IPv6 client controls a whole subnet.
    const clientAddress = normalizeIp(ip, DEFAULT_IPV6_SUBNET_PREFIX);
    await this.rateLimits.addHit(
      `${context.getHandler().name}:${clientAddress}`,
      this.config.REQUESTS_PER_IP_PER_HOUR,
    );
    return true;
  }
}

/** Limits the requests that one client IP address sends to the route. */
export function RateLimitByIp(): MethodDecorator {
  return applyDecorators(
    UseGuards(IpRateLimitGuard),
    ApiErrors('rate_limited'),
  );
}
