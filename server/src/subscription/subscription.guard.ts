import {
  applyDecorators,
  type CanActivate,
  type ExecutionContext,
  Injectable,
  UseGuards,
} from '@nestjs/common';

import { ApiErrors } from '../common/api-errors.decorator.js';
import { ApiException } from '../common/api.exception.js';
import { getSession } from '../session/session.decorators.js';
import { isEntitled } from './store-verifier.js';
import { SubscriptionService } from './subscription.service.js';

@Injectable()
class SubscriptionGuard implements CanActivate {
  constructor(private readonly subscriptions: SubscriptionService) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const state = await this.subscriptions.getState(
      getSession(context).user.id,
    );
    if (!isEntitled(state)) {
      throw new ApiException(
        'subscription_inactive',
        `subscriptionStatus is ${state.status}; expected active or grace.`,
      );
    }
    return true;
  }
}

export function RequireSubscription(): ClassDecorator {
  return applyDecorators(
    UseGuards(SubscriptionGuard),
    ApiErrors('unauthenticated', 'subscription_inactive'),
  );
}
