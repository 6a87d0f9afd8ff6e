import { DrizzleQueryError } from 'drizzle-orm';

/** Socket errors, and the SQLSTATEs of a server that is overloaded, stopping or starting. */
const CONNECTION_ERROR_CODE =
  /^(ECONN\w+|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN|(08|53|57)\w{3})$/;

/** `pg` raises these without a code. */
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded|Query read timeout|Client .+ not queryable)/;

export function isConnectionError(error: unknown): boolean {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  if (!(cause instanceof Error)) {
    return false;
  }
  return 'code' in cause
    ? CONNECTION_ERROR_CODE.test(String(cause.code))
    : CONNECTION_ERROR_MESSAGE.test(cause.message);
}
