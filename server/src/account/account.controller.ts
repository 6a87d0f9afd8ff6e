import { Controller, Delete, Get, HttpCode } from '@nestjs/common';
import { ApiNoContentResponse, ApiOkResponse } from '@nestjs/swagger';

import { ApiErrors } from '../common/api-errors.decorator.js';
import type { User } from '../database/schema.js';
import { CurrentUser } from '../session/session.decorators.js';
import { type Account, accountSchema } from './account.dto.js';
import { AccountService } from './account.service.js';

@Controller('account')
@ApiErrors('unauthenticated')
export class AccountController {
  constructor(private readonly accounts: AccountService) {}

  @Get()
  @ApiOkResponse({ standardSchema: accountSchema })
  getAccount(@CurrentUser() user: User): Promise<Account> {
    return this.accounts.getAccount(user);
  }

  @Delete()
  @HttpCode(204)
  @ApiNoContentResponse({
    description: 'The identity and all its data are deleted.',
  })
  deleteAccount(@CurrentUser() user: User): Promise<void> {
    return this.accounts.deleteAccount(user);
  }
}
