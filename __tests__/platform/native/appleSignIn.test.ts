import { NativeModules, Platform } from 'react-native';

// Only the native modules are replaced, so that the library validates the options.
const iosModule = {
  isSupported: true,
  performRequest: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
const androidModule = {
  configure: jest.fn(),
  signIn: jest.fn(),
  E_SIGNIN_CANCELLED_ERROR: 'E_SIGNIN_CANCELLED_ERROR',
  Scope: { EMAIL: 'EMAIL' },
  ResponseType: { ALL: 'ALL' },
};
NativeModules.RNAppleAuthModule = iosModule;
NativeModules.RNAppleAuthModuleAndroid = androidModule;
const { createAppleSignIn } = require('@/platform/native/appleSignIn');

const CREDENTIAL = {
  identityToken: 'jwt',
  authorizationCode: 'code',
  nonce: 'raw',
};

function createAdapter(os) {
  jest.replaceProperty(Platform, 'OS', os);
  return createAppleSignIn({
    appleServicesId: 'services.id',
    appleRedirectUri: 'https://api.test/apple',
  });
}

function createNativeError(message, code) {
  return Object.assign(new Error(message), { code });
}

test('iOS returns the credential and no other personal data', async () => {
  iosModule.performRequest.mockResolvedValue({
    ...CREDENTIAL,
    user: 'id',
    fullName: {},
  });

  expect(await createAdapter('ios').requestCredential()).toEqual(CREDENTIAL);
  expect(iosModule.performRequest).toHaveBeenLastCalledWith({
    requestedOperation: 1,
    requestedScopes: [0],
    nonceEnabled: true,
  });
});

test('iOS returns null when the sheet is closed', async () => {
  iosModule.performRequest.mockRejectedValue(
    createNativeError('Canceled.', '1001'),
  );

  expect(await createAdapter('ios').requestCredential()).toBeNull();
});

test('iOS rejects for any other failure', async () => {
  iosModule.performRequest.mockRejectedValue(
    createNativeError('Failed.', '1004'),
  );

  await expect(createAdapter('ios').requestCredential()).rejects.toThrow(
    'Failed.',
  );
});

test('Android runs the web flow with the Services ID', async () => {
  androidModule.signIn.mockResolvedValue({
    id_token: 'jwt',
    code: 'code',
    nonce: 'raw',
  });

  expect(await createAdapter('android').requestCredential()).toEqual(
    CREDENTIAL,
  );
  expect(androidModule.configure).toHaveBeenLastCalledWith({
    clientId: 'services.id',
    redirectUri: 'https://api.test/apple',
    responseType: 'ALL',
    scope: 'EMAIL',
    fullScreen: false,
  });
});

test('Android returns null when the page is closed', async () => {
  androidModule.signIn.mockRejectedValue(
    createNativeError('E_SIGNIN_CANCELLED_ERROR', 'EUNSPECIFIED'),
  );

  expect(await createAdapter('android').requestCredential()).toBeNull();
});

test("only iOS has Apple's own button", () => {
  expect(createAdapter('ios').SystemButton).not.toBeNull();
  expect(createAdapter('android').SystemButton).toBeNull();
});
