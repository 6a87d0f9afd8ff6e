export interface ErrorDescription {
  name: string;
  code?: unknown;
  status?: unknown;
  stackFrames?: string[];
  cause?: ErrorDescription;
}

/**
 * Returns the parts of an error that are safe to log. The message is left out:
 * database, SMTP and HTTP clients put query parameters and addresses in it.
 */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof Error)) {
    return { name: typeof error };
  }
  return {
    name: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    status: 'status' in error ? error.status : undefined,
    stackFrames:
      error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm) ?? [],
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}
