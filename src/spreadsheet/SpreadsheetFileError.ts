type SpreadsheetFileProblem =
  | 'empty'
  | 'unsupported'
  | 'legacyOrEncrypted'
  | 'corrupted'
  | 'unbalancedQuote'
  | 'fileTooLarge'
  | 'contentTooLarge'
  | 'tooManyRows'
  | 'tooManyColumns';

/** No row of the file can be imported. */
export class SpreadsheetFileError extends Error {
  name = 'SpreadsheetFileError';

  constructor(
    readonly problem: SpreadsheetFileProblem,
    /** 0 when the problem is not in one row. */
    readonly rowNumber = 0,
  ) {
    super(`Invalid spreadsheet: ${JSON.stringify({ problem, rowNumber })}.`);
  }
}
