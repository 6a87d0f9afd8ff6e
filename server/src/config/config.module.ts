import { type DynamicModule, Module } from '@nestjs/common';

import {
  EXTERNAL_SERVICES,
  type ExternalServices,
} from './external-services.js';
import { SERVER_CONFIG, type ServerConfig } from './server-config.js';

@Module({})
export class ConfigModule {
  static forRoot(
    config: ServerConfig,
    externalServices: ExternalServices,
  ): DynamicModule {
    return {
      module: ConfigModule,
      global: true,
      providers: [
        { provide: SERVER_CONFIG, useValue: config },
        { provide: EXTERNAL_SERVICES, useValue: externalServices },
      ],
      exports: [SERVER_CONFIG, EXTERNAL_SERVICES],
    };
  }
}
