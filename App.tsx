import type { ReactElement } from 'react';

import { AppRoot } from '@/AppRoot';
import { createNativePlatformServices } from '@/platform/native/createNativePlatformServices';

const platform = createNativePlatformServices();

export function App(): ReactElement {
  return <AppRoot platform={platform} />;
}
