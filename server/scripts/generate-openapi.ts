// Writes openapi.json. With --check, fails if the file differs from the routes.
import { readFileSync, writeFileSync } from 'node:fs';

import { Global, Module } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { z } from 'zod';

import { AppModule } from '../src/app.module.js';
import { EXTERNAL_SERVICES } from '../src/config/external-services.js';
import { SERVER_CONFIG } from '../src/config/server-config.js';
import { pushRequestSchema } from '../src/sync/sync.dto.js';

const outputPath = 'openapi.json';

const configTokens = [SERVER_CONFIG, EXTERNAL_SERVICES];

/** Preview mode resolves these tokens but instantiates nothing that reads them. */
@Global()
@Module({
  imports: [AppModule],
  providers: configTokens.map(provide => ({ provide, useValue: null })),
  exports: configTokens,
})
class PreviewModule {}

const app = await NestFactory.create(PreviewModule, {
  preview: true,
  logger: ['error'],
});
const baseDocument = new DocumentBuilder()
  .setTitle('Dugout Notes API')
  .setDescription(
    'Every error has an `ApiError` body. Any route can also return `database_unavailable` (503) or `internal_error` (500).',
  )
  .setVersion('1.0.0')
  .addBearerAuth({ type: 'http', scheme: 'bearer', bearerFormat: 'opaque' })
  .addSecurityRequirements('bearer')
  .build();
const document = SwaggerModule.createDocument(app, baseDocument, {
  operationIdFactory: (_controllerName, methodName) => methodName,
});
// A worker thread validates the push body, so no `@Body` declares its schema.
Object.assign(document.components?.schemas ?? {}, {
  PushRequest: z.toJSONSchema(pushRequestSchema, {
    target: 'openapi-3.0',
    io: 'input',
  }),
});
const documentJson = `${JSON.stringify(document, null, 2)}\n`;

if (!process.argv.includes('--check')) {
  writeFileSync(outputPath, documentJson);
} else if (readFileSync(outputPath, 'utf8') !== documentJson) {
  throw new Error(
    `${outputPath} does not match the routes. Run npm run generate:api in the repository root.`,
  );
}
