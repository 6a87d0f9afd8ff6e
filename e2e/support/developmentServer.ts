import { randomUUID } from 'node:crypto';

import axios from 'axios';

import { createFakeReceipt } from '../../dev/fakes/fakeReceipt';
import type { AppDriver } from './AppDriver';
import { API_URL } from './baseConfig';

const http = axios.create({ baseURL: API_URL, proxy: false });

/** The database outlives a run, so each test uses addresses of its own. */
export function createUniqueEmail() {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

export async function getSignInCode(email: string): Promise<string> {
  return (await http.get('/dev/sign-in-code', { params: { email } })).data.code;
}

export async function issueAppleCredential(subject: string, email?: string) {
  const params = { subject, email };
  return (await http.post('/dev/apple-credential', {}, { params })).data;
}

/** Signs `app` in as a new device of `email`, without the sign-in screens. */
export async function signInDevice(app: AppDriver, email: string, status?) {
  await http.post('/auth/email/request', { email, language: 'en' });
  const { data: credentials } = await http.post('/auth/email/verify', {
    email,
    code: await getSignInCode(email),
    deviceId: randomUUID(),
  });
  if (status) {
    const receipt = createFakeReceipt(credentials.account.userId, status);
    const response = await http.post(
      '/subscription/receipt',
      { store: 'apple', receipt },
      { headers: { Authorization: `Bearer ${credentials.token}` } },
    );
    credentials.account = response.data;
  }
  await app.page.evaluate(
    session => window.previewControls.startSession(session),
    credentials,
  );
}

/** Like `signInDevice`, and gives the account an active subscription. */
export function signInSubscriber(app: AppDriver, email: string) {
  return signInDevice(app, email, 'active');
}
