import pLimit from 'p-limit';

import type { AppContext } from '@/appContext';
import { FORMATTERS } from '@/i18n/formatters';
import type { LocalNotification } from '@/platform/notificationService';

import { listReminders } from './listReminders';

async function listExpectedReminders({
  platform,
  database,
  settingsStore,
  i18n,
}: AppContext): Promise<LocalNotification[]> {
  const { areRemindersEnabled, reminderLeadMinutes, language } =
    settingsStore.getState();
  if (!areRemindersEnabled || !(await platform.notifications.hasPermission())) {
    return [];
  }
  return database.read(connection =>
    listReminders(connection, {
      now: new Date(platform.clock.getTime()).toISOString(),
      leadMinutes: reminderLeadMinutes,
      t: i18n.getFixedT(language),
      formatters: FORMATTERS[language],
    }),
  );
}

/**
 * Keeps the pending notifications equal to the expected reminders: at once, and
 * after each commit, settings change and return to the foreground. Returns a
 * function that stops it.
 */
export function startReminderScheduler(context: AppContext): () => void {
  const { platform, database, settingsStore, i18n } = context;
  const enqueueTask = pLimit(1);
  let appliedJson: string | null = null;

  async function updateReminders(): Promise<void> {
    const reminders = await listExpectedReminders(context);
    const json = JSON.stringify(reminders);
    // Most commits change no reminder, and each reminder costs a native call.
    if (json === appliedJson) {
      return;
    }
    // A failure can leave part of the list scheduled.
    appliedJson = null;
    await platform.notifications.replaceScheduled(
      reminders,
      i18n.t('reminders.title'),
    );
    appliedJson = json;
  }

  function requestUpdate(): void {
    // An update that has not started yet will see this change too.
    if (enqueueTask.pendingCount === 0) {
      // After a failure, the next change or foreground event retries.
      enqueueTask(updateReminders).catch(() => undefined);
    }
  }

  const unsubscribers = [
    database.subscribeToCommits(requestUpdate),
    settingsStore.subscribe(requestUpdate),
    platform.lifecycle.subscribeToForeground(requestUpdate),
  ];
  requestUpdate();
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}
