import { z } from 'zod';

import { accountSchema } from '../account/account.dto.js';
import { textSchema } from '../common/field.schemas.js';

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email({ pattern: z.regexes.html5Email }));

const deviceIdSchema = textSchema
  .min(1)
  .max(100)
  .describe(
    "A new sign-in with the same id revokes that device's previous token.",
  );

export const codeRequestSchema = z
  .object({ email: emailSchema, language: z.enum(['ko', 'en']) })
  .meta({ id: 'EmailCodeRequest' });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const emailSignInSchema = z
  .object({
    email: emailSchema,
    code: z
      .string()
      .trim()
      .regex(/^\d{6}$/),
    deviceId: deviceIdSchema,
  })
  .meta({ id: 'EmailSignInRequest' });
export type EmailSignIn = z.infer<typeof emailSignInSchema>;

export const appleSignInSchema = z
  .object({
    identityToken: z.string().min(1),
    authorizationCode: z.string().min(1),
    nonce: z
      .string()
      .min(1)
      .describe('The raw value. The token holds its SHA-256 in hex.'),
    deviceId: deviceIdSchema,
  })
  .meta({ id: 'AppleSignInRequest' });
export type AppleSignIn = z.infer<typeof appleSignInSchema>;

export const signInResponseSchema = z
  .object({ token: z.string(), account: accountSchema })
  .meta({ id: 'SignInResponse' });
export type SignInResponse = z.infer<typeof signInResponseSchema>;
