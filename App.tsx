import type { ReactElement } from 'react';

import { createAppContext } from '@/appContext';
import { PhoneRoot } from '@/PhoneRoot';
import { createNativePlatformServices } from '@/platform/native/createNativePlatformServices';

// Created once per process: Android can remount the root when it recreates the
// activity, and two contexts must not share the SQLite connection.
const context = createAppContext(createNativePlatformServices());

export function App(): ReactElement {
  return <PhoneRoot context={context} />;
}
