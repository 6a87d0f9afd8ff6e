import { z } from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email({ pattern: z.regexes.html5Email }));

/**
 * Returns the digits of the code after its input changed from `previousCode` to
 * `text`. Appended digits replace `previousCode` if either is a complete code.
 */
export function applyCodeInput(previousCode: string, text: string): string {
  const digits = text.replace(/\D/g, '');
  const appendedDigits = digits.startsWith(previousCode)
    ? digits.slice(previousCode.length)
    : '';
  const startsNewCode =
    appendedDigits !== '' &&
    Math.max(previousCode.length, appendedDigits.length) >= SIGN_IN_CODE_LENGTH;
  const code = startsNewCode ? appendedDigits : digits;
  return code.slice(0, SIGN_IN_CODE_LENGTH);
}
