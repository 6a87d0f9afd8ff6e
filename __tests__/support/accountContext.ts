import { requestEmailCode, signInWithEmail } from '@/account/accountActions';
import { startAccountServices } from '@/account/startAccountServices';
import { startApp } from '@/appContext';

import { createContextOnPlatform, createTestContext } from './testContext';

export const EMAIL = 'jiho@example.com';

export async function signInAs(context, email = EMAIL) {
  await requestEmailCode(context, email);
  const code = context.platform.server.getSignInCode(email);
  await signInWithEmail(context, { email, code });
}

export async function createSignedInContext(status = 'none', records = {}) {
  const context = await createTestContext(records);
  context.platform.server.setSubscriptionStatus(EMAIL, status);
  await signInAs(context);
  await waitUntilIdle();
  return context;
}

/** Launches the app again on the same phone. */
export async function restartApp({ platform, syncEngine }) {
  syncEngine.stopSyncing();
  const context = createContextOnPlatform(platform);
  await startApp(context);
  return context;
}

/** The fakes use no timers, so their work is done after one macrotask. */
export function waitUntilIdle() {
  return new Promise(resolve => setTimeout(resolve));
}

export async function startServices(context) {
  const stopServices = startAccountServices(context);
  await waitUntilIdle();
  return stopServices;
}

export function getAccount(context) {
  return context.sessionStore.getState().account;
}

export function listRequestedRoutes(context) {
  return context.platform.connection.requests.map(request => request.route);
}
