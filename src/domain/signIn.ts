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
 * `text`. Digits entered after a complete code start a new one.
 */
export function applyCodeInput(previousCode: string, text: string): string {
  const digits = text.replace(/\D/g, '');
  const startsNewCode =
    previousCode.length === SIGN_IN_CODE_LENGTH &&
    digits.length > SIGN_IN_CODE_LENGTH &&
    digits.startsWith(previousCode);
  const code = startsNewCode ? digits.slice(SIGN_IN_CODE_LENGTH) : digits;
  return code.slice(0, SIGN_IN_CODE_LENGTH);
}
