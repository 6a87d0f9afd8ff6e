export const LANGUAGES = ['ko', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const THEME_NAMES = ['classic', 'stadium'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

export interface Settings {
  language: Language;
  theme: ThemeName;
  lastBackupAt: string | null;
}
