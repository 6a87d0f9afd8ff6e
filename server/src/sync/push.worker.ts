// Runs in a worker thread. Parsing, validating and serializing a batch would
// otherwise occupy the event loop for most of a push.
import type { ErrorCode } from '../common/api.exception.js';
import { selectNewestVersions, validateBatch } from './push-batch.js';
import { encodeBatch, type EncodedBatch } from './record.queries.js';
import {
  MAX_BATCH_SIZE,
  pushRequestSchema,
  type PushResponse,
} from './sync.dto.js';

/** An error is returned, because a thrown one loses its class between threads. */
export type PreparedPush =
  | { batch: EncodedBatch; acceptedJson: string; rejectedJson: string }
  | { errorCode: ErrorCode; message: string };

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    return undefined;
  }
}

export default function preparePush(body: Uint8Array): PreparedPush {
  const values = pushRequestSchema.safeParse(parseJson(body)).data?.records;
  if (!values) {
    return {
      errorCode: 'invalid_request',
      message: 'The body must be a JSON object with a `records` array.',
    };
  }
  if (values.length > MAX_BATCH_SIZE) {
    return {
      errorCode: 'batch_too_large',
      message: `records has ${values.length} elements; the limit is ${MAX_BATCH_SIZE}.`,
    };
  }
  const { validRecords, rejected } = validateBatch(values);
  const accepted: PushResponse['accepted'] = validRecords.map(
    ({ type, id, updatedAt }) => ({
      type,
      id,
      updatedAt,
    }),
  );
  return {
    batch: encodeBatch(selectNewestVersions(validRecords)),
    acceptedJson: JSON.stringify(accepted),
    rejectedJson: JSON.stringify(rejected),
  };
}
