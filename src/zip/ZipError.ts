export type ZipProblem =
  | 'notZip'
  | 'truncated'
  | 'encrypted'
  | 'corrupted'
  | 'tooManyEntries';

export class ZipError extends Error {
  name = 'ZipError';

  constructor(readonly problem: ZipProblem, readonly cause?: unknown) {
    super(`Invalid zip file: ${problem}.`);
  }
}
