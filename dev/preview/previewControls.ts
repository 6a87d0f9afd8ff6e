import type { ApiSchemas, SubscriptionStatus } from '@/api/apiTypes';
import type { AppContext } from '@/appContext';
import type { Settings } from '@/domain/settings';
import type { ShareOutcome } from '@/platform/sharingServices';

import type { PurchaseOutcome } from '../fakes/FakeBilling';
import { type RecordInputs, seedRecords } from '../fakes/seedRecords';
import { loadSampleData } from '../sampleData/loadSampleData';
import type { BrowserPlatform } from './createBrowserPlatform';

/** Used by the control panel and, through `window`, by the end-to-end tests. */
export interface PreviewControls {
  loadSampleData(): Promise<void>;
  seedRecords(records: RecordInputs): Promise<void>;
  setSettings(settings: Partial<Settings>): void;
  startSession(credentials: ApiSchemas['SignInResponse']): Promise<void>;
  setOffline(isOffline: boolean): void;
  /** Has no effect while signed out. */
  setBillingStatus(status: SubscriptionStatus): void;
  setPurchaseOutcome(outcome: PurchaseOutcome): void;
  setShareOutcome(outcome: ShareOutcome): void;
  setPermissionsDenied(isDenied: boolean): void;
  /** Makes every SQL statement fail, to show the error states. */
  setDatabaseFailing(isFailing: boolean): void;
}

declare global {
  interface Window {
    previewControls: PreviewControls;
  }
}

export function createPreviewControls(
  context: AppContext,
  platform: BrowserPlatform,
): PreviewControls {
  return {
    loadSampleData: () => loadSampleData(context),
    seedRecords: records => seedRecords(context.database, records),
    setSettings: settings => context.settingsStore.setState(settings),
    startSession: context.accountSession.startSession,
    setOffline: isOffline => platform.network.setOnline(!isOffline),
    setBillingStatus(status) {
      const { account } = context.sessionStore.getState();
      if (account) {
        platform.billing.setStatus(account.userId, status);
      }
    },
    setPurchaseOutcome(outcome) {
      platform.billing.purchaseOutcome = outcome;
    },
    setShareOutcome(outcome) {
      platform.shareSheet.outcome = outcome;
    },
    setPermissionsDenied(isDenied) {
      platform.photoPicker.isPermissionDenied = isDenied;
      platform.notifications.isPermissionDenied = isDenied;
    },
    setDatabaseFailing(isFailing) {
      platform.sqlDriver.isFailing = isFailing;
    },
  };
}
