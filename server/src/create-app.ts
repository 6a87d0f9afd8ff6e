import type { NestApplicationOptions } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { NextFunction, Request, Response } from 'express';
import helmet from 'helmet';

import { AppModule } from './app.module.js';
import { logRequest } from './common/request-log.middleware.js';
import { ConfigModule } from './config/config.module.js';
import type { ExternalServices } from './config/external-services.js';
import type { ServerConfig } from './config/server-config.js';
import { applyMigrations } from './database/apply-migrations.js';

function disableCaching(
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  response.set('Cache-Control', 'no-store');
  next();
}

/** Migrates the database and returns the application, not yet listening. */
export async function createApp(
  config: ServerConfig,
  externalServices: ExternalServices,
  logger: NestApplicationOptions['logger'],
): Promise<NestExpressApplication> {
  await applyMigrations(config.DATABASE_URL);
  const app = await NestFactory.create<NestExpressApplication>(
    {
      module: AppModule,
      imports: [ConfigModule.forRoot(config, externalServices)],
    },
    { logger, bodyParser: false, return503OnClosing: true },
  );
  app.set('trust proxy', config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  app.use(logRequest, helmet(), disableCaching);
  return app;
}
