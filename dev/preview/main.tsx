import { createRoot } from 'react-dom/client';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

import { createAppContext } from '@/appContext';
import { AppShell } from '@/AppShell';

import { ControlPanel } from './ControlPanel';
import { createBrowserPlatform } from './createBrowserPlatform';
import { createPreviewControls } from './previewControls';

const PHONE_FRAME = {
  x: 0,
  y: 0,
  width: Math.min(390, window.innerWidth),
  height: Math.min(844, window.innerHeight),
};
const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

const platform = createBrowserPlatform();
const context = createAppContext(platform);
const controls = createPreviewControls(context, platform);
window.previewControls = controls;

createRoot(document.getElementById('root')!).render(
  <>
    <main className="phone">
      <SafeAreaFrameContext value={PHONE_FRAME}>
        <SafeAreaInsetsContext value={PHONE_INSETS}>
          <AppShell context={context} />
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    </main>
    <ControlPanel controls={controls} sessionStore={context.sessionStore} />
  </>,
);
