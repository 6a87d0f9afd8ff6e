// Fails if src/database/schema.ts has a change that no migration contains.
import { readdirSync, readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';

import { generateDrizzleJson } from 'drizzle-kit/api';
import { z } from 'zod';

import { MIGRATIONS_DIRECTORY } from '../src/database/apply-migrations.js';
import * as schema from '../src/database/schema.js';

const snapshotSchema = z.object({ tables: z.unknown(), enums: z.unknown() });

function parseSnapshot(snapshotJson: string): z.infer<typeof snapshotSchema> {
  return snapshotSchema.parse(JSON.parse(snapshotJson));
}

const metaDirectory = `${MIGRATIONS_DIRECTORY}/meta`;
const latestFileName = readdirSync(metaDirectory)
  .filter(name => name.endsWith('_snapshot.json'))
  .sort()
  .at(-1);
const migratedSnapshot = parseSnapshot(
  readFileSync(`${metaDirectory}/${latestFileName}`, 'utf8'),
);
const currentSnapshot = parseSnapshot(
  JSON.stringify(generateDrizzleJson(schema)),
);

if (!isDeepStrictEqual(migratedSnapshot, currentSnapshot)) {
  throw new Error(
    'The migrations do not match src/database/schema.ts. Run npm run generate:migrations.',
  );
}
