import { Router } from 'express';
import { z } from 'zod';

import type { FakeAppleIdServer } from './fake-apple-id-server.js';
import type { SmtpSink } from './smtp-sink.js';

/** What a person would get from their inbox or from Apple's sign-in sheet. */
export function createDevelopmentRoutes(
  smtpSink: SmtpSink,
  appleIdServer: FakeAppleIdServer,
): Router {
  return Router()
    .get('/sign-in-code', (request, response) => {
      const { email } = z.object({ email: z.string() }).parse(request.query);
      const code = smtpSink.findLastMail(email)?.code ?? null;
      response.status(code === null ? 404 : 200).json({ code });
    })
    .post('/apple-credential', async (request, response) => {
      const { subject, email } = z
        .object({
          subject: z.string().default('development-user'),
          email: z.string().optional(),
        })
        .parse(request.query);
      response.json(
        await appleIdServer.issueCredential({ sub: subject, email }),
      );
    });
}
