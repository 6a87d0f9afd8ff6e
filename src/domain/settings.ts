export const LANGUAGES = ['ko', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const THEME_NAMES = ['classic', 'stadium'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

export const REMINDER_LEAD_MINUTES = [30, 60, 120, 1440] as const;
export type ReminderLeadMinutes = (typeof REMINDER_LEAD_MINUTES)[number];

export interface Settings {
  language: Language;
  theme: ThemeName;
  lastBackupAt: string | null;
  backupReminderDismissedAt: string | null;
  areRemindersEnabled: boolean;
  reminderLeadMinutes: ReminderLeadMinutes;
}
