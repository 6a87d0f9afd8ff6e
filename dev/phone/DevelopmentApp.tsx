import type { ReactElement } from 'react';
import { DevSettings } from 'react-native';

import { createAppContext } from '@/appContext';
import { PhoneRoot } from '@/PhoneRoot';
import { createNativePlatformServices } from '@/platform/native/createNativePlatformServices';

import { FakeBilling } from '../fakes/FakeBilling';
import { SUBSCRIPTION_STATUSES } from '../fakes/fakeReceipt';

const billing = new FakeBilling();
const context = createAppContext({
  ...createNativePlatformServices(),
  // Android reaches this through `adb reverse tcp:3000 tcp:3000`.
  api: { baseUrl: 'http://127.0.0.1:3000' },
  billing,
});

for (const status of SUBSCRIPTION_STATUSES) {
  DevSettings.addMenuItem(`Subscription: ${status}`, () => {
    const { account } = context.sessionStore.getState();
    if (account) {
      billing.setStatus(account.userId, status);
    }
  });
}

export function DevelopmentApp(): ReactElement {
  return <PhoneRoot context={context} />;
}
