import { z } from 'zod';

import { idSchema } from '@/domain/fields';

import { RouteError, type RouteRequest, type Schemas } from './routing';
import type { SignInCredentials } from './SignInCredentials';
import type { UserDirectory } from './UserDirectory';

export interface ServerState {
  users: UserDirectory;
  credentials: SignInCredentials;
  feedbackById: Map<string, Schemas['FeedbackRequest']>;
}

const textSchema = z.string().trim().min(1);
const emailSchema = textSchema
  .toLowerCase()
  .check(z.email({ pattern: z.regexes.html5Email }));

const codeRequestSchema = z.object({
  email: emailSchema,
  language: z.enum(['ko', 'en']),
});
const emailSignInSchema = z.object({
  email: emailSchema,
  code: textSchema.regex(/^\d{6}$/),
  deviceId: textSchema,
});
const appleSignInSchema = z.object({
  identityToken: textSchema,
  authorizationCode: textSchema,
  nonce: textSchema,
  deviceId: textSchema,
});
const receiptRequestSchema = z.object({
  store: z.enum(['apple', 'google']),
  receipt: textSchema,
});
const pushRequestSchema = z.object({ records: z.array(z.unknown()) });
const limitSchema = z.coerce.number().int().min(1).max(500).optional();
const feedbackRequestSchema = z.object({
  id: idSchema,
  category: z.enum(['bug', 'idea', 'other']),
  message: textSchema.min(10).max(2000),
  appVersion: z.string(),
  deviceModel: z.string(),
});

function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new RouteError('invalid_request');
  }
  return result.data;
}

/** Returns the response body, or undefined for 204. Throws `RouteError`. */
export function handleRoute(
  { users, credentials, feedbackById }: ServerState,
  { route, token, parameters, body }: RouteRequest,
): unknown {
  switch (route) {
    case 'POST /auth/email/request':
      return credentials.issueCode(parseInput(codeRequestSchema, body).email);
    case 'POST /auth/email/verify': {
      const { email, code, deviceId } = parseInput(emailSignInSchema, body);
      credentials.consumeCode(email, code);
      const identity = { provider: 'email', subject: email, email } as const;
      return users.createSession(users.findOrCreateUser(identity), deviceId);
    }
    case 'POST /auth/apple': {
      const request = parseInput(appleSignInSchema, body);
      const { subject, email } = credentials.consumeAppleCredential(request);
      const identity = { provider: 'apple', subject, email } as const;
      const user = users.findOrCreateUser(identity);
      return users.createSession(user, request.deviceId);
    }
    case 'POST /auth/sign-out':
      users.authenticateUser(token);
      return users.revokeToken(token);
    case 'GET /account':
      return users.getAccount(users.authenticateUser(token));
    case 'DELETE /account':
      return users.deleteUser(users.authenticateUser(token));
    case 'POST /subscription/receipt':
      return users.submitReceipt(
        users.authenticateUser(token),
        parseInput(receiptRequestSchema, body).receipt,
      );
    case 'GET /sync/pull':
      return users
        .authenticateSubscriber(token)
        .storage.pullRecords(
          parameters.since,
          parseInput(limitSchema, parameters.limit),
        );
    case 'POST /sync/push':
      return users
        .authenticateSubscriber(token)
        .storage.pushRecords(parseInput(pushRequestSchema, body).records);
    case 'POST /media':
      return users
        .authenticateSubscriber(token)
        .storage.storePhoto(
          parseInput(idSchema, parameters.id),
          new Uint8Array(body as ArrayBuffer).slice(),
        );
    case 'GET /media/{id}':
      return users
        .authenticateSubscriber(token)
        .storage.getPhoto(parseInput(idSchema, parameters.id))
        .slice().buffer;
    case 'POST /feedback': {
      const feedback = parseInput(feedbackRequestSchema, body);
      if (!feedbackById.has(feedback.id)) {
        feedbackById.set(feedback.id, feedback);
      }
      return undefined;
    }
    case 'GET /health':
      return { status: 'ok' };
    default:
      throw new RouteError('not_found');
  }
}
