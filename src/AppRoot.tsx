import { type ReactElement, useState } from 'react';

import { createAppContext } from '@/appContext';
import { AppShell } from '@/AppShell';
import type { PlatformServices } from '@/platform/PlatformServices';

export function AppRoot({
  platform,
}: {
  platform: PlatformServices;
}): ReactElement {
  const [context] = useState(() => createAppContext(platform));
  return <AppShell context={context} />;
}
