import {
  appleAuth,
  appleAuthAndroid,
  AppleButton,
} from '@invertase/react-native-apple-authentication';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { z } from 'zod';

import type {
  AppleCredential,
  AppleSignIn,
  SystemButtonProps,
} from '../appleSignIn';
import type { ReleaseConfig } from '../releaseConfig';
import { getErrorCode } from './getErrorCode';

// On both platforms the library generates a nonce, sends Apple its SHA-256 and
// returns the raw value, which is the one that the server expects.
const credentialSchema = z.object({
  identityToken: z.string(),
  authorizationCode: z.string(),
  nonce: z.string(),
});

function SystemButton({
  isOnDarkBackground,
  ...props
}: SystemButtonProps): ReactElement {
  const { WHITE, BLACK } = AppleButton.Style;
  return (
    <AppleButton
      {...props}
      buttonType={AppleButton.Type.SIGN_IN}
      buttonStyle={isOnDarkBackground ? WHITE : BLACK}
    />
  );
}

async function requestIosCredential(): Promise<AppleCredential | null> {
  try {
    return credentialSchema.parse(
      await appleAuth.performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
        requestedScopes: [appleAuth.Scope.EMAIL],
      }),
    );
  } catch (error) {
    if (getErrorCode(error) === appleAuth.Error.CANCELED) {
      return null;
    }
    throw error;
  }
}

async function requestAndroidCredential(
  config: ReleaseConfig,
): Promise<AppleCredential | null> {
  // `configure` generates the nonce, so it runs before each attempt.
  appleAuthAndroid.configure({
    clientId: config.appleServicesId,
    redirectUri: config.appleRedirectUri,
    responseType: appleAuthAndroid.ResponseType.ALL,
    scope: appleAuthAndroid.Scope.EMAIL,
    // Full screen, the page would extend under the status bar on Android 15 and newer.
    fullScreen: false,
  });
  try {
    const response = await appleAuthAndroid.signIn();
    return credentialSchema.parse({
      identityToken: response.id_token,
      authorizationCode: response.code,
      nonce: response.nonce,
    });
  } catch (error) {
    // The module rejects with one argument, which becomes the message.
    const { SIGNIN_CANCELLED } = appleAuthAndroid.Error;
    if (error instanceof Error && error.message === SIGNIN_CANCELLED) {
      return null;
    }
    throw error;
  }
}

export function createAppleSignIn(config: ReleaseConfig): AppleSignIn {
  return Platform.OS === 'ios'
    ? { SystemButton, requestCredential: requestIosCredential }
    : {
        SystemButton: null,
        requestCredential: () => requestAndroidCredential(config),
      };
}
