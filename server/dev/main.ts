import { createApp } from '../src/create-app.js';
import { createDevelopmentConfig } from './development-config.js';
import {
  createDatabaseIfMissing,
  DEVELOPMENT_DATABASE_URL,
} from './development-database.js';
import { createDevelopmentRoutes } from './development-routes.js';
import { FakeAppleIdServer } from './fake-apple-id-server.js';
import { FakeStoreVerifier } from './fake-store-verifier.js';
import { LOOPBACK_HOST } from './loopback-server.js';
import { SmtpSink } from './smtp-sink.js';

try {
  await createDatabaseIfMissing(DEVELOPMENT_DATABASE_URL);
} catch (error) {
  const { code, message } = error as NodeJS.ErrnoException;
  console.error(
    `API not started: PostgreSQL is not usable (${
      message || code
    }). Start it, or set DATABASE_URL=postgres://user:password@host:5432/dugout_notes.`,
  );
  process.exit(1);
}

const smtpSink = new SmtpSink(({ recipients, code }) =>
  console.log(`Sign-in code for ${recipients.join()}: ${code}`),
);
const appleIdServer = new FakeAppleIdServer();
const config = createDevelopmentConfig({
  ...process.env,
  DATABASE_URL: DEVELOPMENT_DATABASE_URL,
  SMTP_URL: await smtpSink.listen(),
});
const app = await createApp(
  config,
  {
    appleIdClient: await appleIdServer.listen(),
    storeVerifiers: {
      apple: new FakeStoreVerifier(),
      google: new FakeStoreVerifier(),
    },
  },
  ['warn', 'error', 'fatal'],
);
app.enableCors({
  origin: /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/,
});
app.use('/dev', createDevelopmentRoutes(smtpSink, appleIdServer));
app.enableShutdownHooks();
await app.listen(config.PORT, LOOPBACK_HOST);
console.log(`API listening on ${await app.getUrl()}`);
