interface ErrorDescription {
  name: string;
  codes?: Record<string, unknown>;
  stackFrames?: string[];
  cause?: ErrorDescription;
}

/** Where Node, `pg`, Nodemailer and the store SDKs report the kind of failure. */
const CODE_PROPERTIES = [
  'code',
  'status',
  'responseCode',
  'httpStatusCode',
  'apiError',
];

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
    codes: Object.fromEntries(
      Object.entries(error).filter(([key]) => CODE_PROPERTIES.includes(key)),
    ),
    stackFrames:
      error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm) ?? [],
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}
