import { createStore, type Mutate, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language, Settings } from '@/domain/settings';
import type { KeyValueStorage } from '@/platform/storageServices';

export type SettingsStore = Mutate<
  StoreApi<Settings>,
  [['zustand/persist', unknown]]
>;

/** Holds the defaults until `persist.rehydrate()` has loaded the stored values. */
export function createSettingsStore(
  storage: KeyValueStorage,
  defaultLanguage: Language,
): SettingsStore {
  return createStore(
    persist(
      (): Settings => ({
        language: defaultLanguage,
        theme: 'classic',
        lastBackupAt: null,
        backupReminderDismissedAt: null,
        areRemindersEnabled: false,
        reminderLeadMinutes: 120,
      }),
      {
        name: 'settings',
        storage: createJSONStorage(() => storage),
        skipHydration: true,
      },
    ),
  );
}
