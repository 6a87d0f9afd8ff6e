import { z } from 'zod';

import { gameSchema } from '@/domain/game';
import { playerSchema } from '@/domain/player';
import { practiceSchema } from '@/domain/practice';
import { storedScheduleSchema } from '@/domain/schedule';
import { teamSchema } from '@/domain/team';

import openApiDocument from '../../server/openapi.json';

// The server strips unknown keys, and documents its output as having none.
const SERVER_ONLY_KEYWORDS = ['description', 'additionalProperties'];

function removeServerKeywords(jsonSchema: object) {
  return JSON.parse(
    JSON.stringify(jsonSchema, (key, value) =>
      SERVER_ONLY_KEYWORDS.includes(key) ? undefined : value,
    ),
  );
}

// The server declares the records again. A limit that is tighter on one side
// would leave a saved record unable to sync.
test.each([
  ['PlayerRecord', playerSchema],
  ['TeamRecord', teamSchema],
  ['ScheduleRecord', storedScheduleSchema],
  ['GameRecord', gameSchema],
  ['PracticeRecord', practiceSchema],
] as const)(
  "the server's %s has the app's fields and limits",
  (name, schema) => {
    const appSchema = z.toJSONSchema(schema, {
      io: 'input',
      target: 'openapi-3.0',
    });

    expect(
      removeServerKeywords(openApiDocument.components.schemas[name].properties),
    ).toEqual({
      ...appSchema.properties,
      type: expect.anything(),
    });
  },
);
