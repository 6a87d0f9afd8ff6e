import {
  DeviceEventEmitter,
  NativeModules,
  TurboModuleRegistry,
} from 'react-native';

// Only the native module is replaced, so that the library's own probe logic runs.
const nativeNetInfo = {
  configure: jest.fn(),
  getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNCNetInfo = nativeNetInfo;
jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue(nativeNetInfo);
const { createNetwork } = require('@/platform/native/network');

async function createStartedNetwork() {
  const network = createNetwork();
  await new Promise(resolve => setTimeout(resolve));
  return network;
}

function emitConnection(type, isConnected) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
    type,
    isConnected,
  });
}

test('sends no reachability probe', async () => {
  const fetchSpy = jest
    .spyOn(global, 'fetch')
    .mockRejectedValue(new Error('Unexpected request.'));

  const network = await createStartedNetwork();
  emitConnection('cellular', true);

  expect(network.isOnline()).toBe(true);
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('reports a disconnect and a reconnect, but not a change of network type', async () => {
  const network = await createStartedNetwork();
  const listener = jest.fn();
  network.subscribeToChanges(listener);

  emitConnection('cellular', true);
  emitConnection('none', false);
  emitConnection('wifi', true);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
