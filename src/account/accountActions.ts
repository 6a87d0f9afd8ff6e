import type { AppContext } from '@/appContext';

export function requestEmailCode(
  { api, settingsStore }: AppContext,
  email: string,
): Promise<void> {
  const { language } = settingsStore.getState();
  return api.requestEmailCode({ email, language });
}

export async function signInWithEmail(
  { api, accountSession }: AppContext,
  { email, code }: { email: string; code: string },
): Promise<void> {
  const deviceId = await accountSession.getDeviceId();
  await accountSession.startSession(
    await api.signInWithEmail({ email, code, deviceId }),
  );
}

export async function signInWithApple({
  platform,
  api,
  accountSession,
}: AppContext): Promise<'signedIn' | 'cancelled'> {
  const credential = await platform.appleSignIn.requestCredential();
  if (!credential) {
    return 'cancelled';
  }
  const deviceId = await accountSession.getDeviceId();
  await accountSession.startSession(
    await api.signInWithApple({ ...credential, deviceId }),
  );
  return 'signedIn';
}

/** Works offline: the server then revokes the token at this device's next sign-in. */
export function signOutAccount({
  api,
  accountSession,
}: AppContext): Promise<void> {
  api.signOut().catch(() => undefined);
  return accountSession.endSession();
}

/** Removes the identity and the cloud data. The records on this device stay. */
export async function deleteAccount({
  api,
  accountSession,
}: AppContext): Promise<void> {
  await api.deleteAccount();
  // The token is already invalid, so one that stays stored gets a 401.
  await accountSession.endSession().catch(() => undefined);
}
