import { ConsoleLogger } from '@nestjs/common';

import { describeError } from './common/describe-error.js';
import {
  createExternalServices,
  productionConfigSchema,
} from './config/production-config.js';
import {
  ConfigurationError,
  parseEnvironment,
} from './config/server-config.js';
import { createApp } from './create-app.js';

const logger = new ConsoleLogger({ json: true });

try {
  const config = parseEnvironment(productionConfigSchema, process.env);
  const app = await createApp(config, createExternalServices(config), logger);
  app.enableShutdownHooks();
  await app.listen(config.PORT, config.HOST);
} catch (error) {
  logger.fatal(
    error instanceof ConfigurationError
      ? error.message
      : { message: 'Startup failed.', error: describeError(error) },
  );
  process.exit(1);
}
