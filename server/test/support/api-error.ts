/** The expected shape of an error response, for `toMatchObject`. */
export function createErrorResponse(status: number, code: string) {
  return { status, body: { code } };
}
