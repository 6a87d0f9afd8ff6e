import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { sql } from 'drizzle-orm';
import { z } from 'zod';

import { ApiErrors } from '../common/api-errors.decorator.js';
import { DatabaseService } from '../database/database.service.js';
import { Public } from '../session/session.decorators.js';

const healthSchema = z
  .object({ status: z.literal('ok') })
  .meta({ id: 'Health' });

@Controller('health')
export class HealthController {
  constructor(private readonly database: DatabaseService) {}

  @Get()
  @Public()
  @ApiOkResponse({ standardSchema: healthSchema })
  @ApiErrors('database_unavailable')
  async getHealth(): Promise<z.infer<typeof healthSchema>> {
    await this.database.executor.execute(sql`select 1`);
    return { status: 'ok' };
  }
}
