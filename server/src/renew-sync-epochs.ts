// Run after restoring the database from a backup. Every existing cursor then gets
// 409, so each device merges its records with the restored ones.
import {
  parseEnvironment,
  serverConfigSchema,
} from './config/server-config.js';
import { runWithClient } from './database/run-with-client.js';

const { DATABASE_URL } = parseEnvironment(
  serverConfigSchema.pick({ DATABASE_URL: true }),
  process.env,
);
const { rowCount } = await runWithClient(DATABASE_URL, client =>
  client.query('update users set sync_epoch = gen_random_uuid()'),
);
console.log(`Renewed the sync epoch of ${rowCount} accounts.`);
