import { z } from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email({ pattern: z.regexes.html5Email }));

/** Returns the code in typed or pasted `text`, such as "123 456", or null if it is incomplete. */
export function parseSignInCode(text: string): string | null {
  const digits = text.replace(/\D/g, '');
  return digits.length === SIGN_IN_CODE_LENGTH ? digits : null;
}
