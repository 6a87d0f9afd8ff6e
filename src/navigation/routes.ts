import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { GameFilter } from '@/storage/gameRepository';

export type TabParamList = {
  Home: undefined;
  Records: undefined;
  /** `date` is the selected day. Without it the selection follows today. */
  Schedule: { date?: string } | undefined;
  Stats: undefined;
  More: undefined;
};

/** The screen that a finished sign-in returns to. */
export type SignInOrigin = 'Account' | 'Subscription';

export type RootStackParamList = {
  /** The tabs, or the welcome screen while there is no player. */
  Main: NavigatorScreenParams<TabParamList> | undefined;
  FirstPlayer: undefined;
  /** Edits `gameId`, or creates a game, prefilled from `scheduleId` if given. */
  GameEditor: { gameId?: string; scheduleId?: string } | undefined;
  GameDetail: { gameId: string };
  /** Edits `practiceId`, or creates a practice, prefilled from `scheduleId` if given. */
  PracticeEditor: { practiceId?: string; scheduleId?: string } | undefined;
  PracticeDetail: { practiceId: string };
  /** Edits `scheduleId`, or creates a schedule on `date`, by default today. */
  ScheduleEditor: { scheduleId?: string; date?: string } | undefined;
  RecentForm: GameFilter;
  Splits: GameFilter;
  Bests: GameFilter;
  /** Without `season` it opens on the career. */
  PracticeTotals: { season?: number };
  Reminders: undefined;
  Account: { origin: SignInOrigin } | undefined;
  EmailCode: { email: string; origin: SignInOrigin };
  DeleteAccount: undefined;
  Subscription: undefined;
  SyncStatus: undefined;
  Feedback: undefined;
  Backup: undefined;
  Restore: undefined;
  Spreadsheet: undefined;
  PlayerList: undefined;
  PlayerCard: { playerId: string };
  /** Edits `playerId`, or creates a player. */
  PlayerEditor: { playerId: string } | undefined;
  ShareGame: { gameId: string };
  ShareStats: { filter: GameFilter };
  SharePlayer: { playerId: string };
  TeamList: undefined;
  /** Edits `teamId`, or creates a team, with the id `newTeamId` if given. */
  TeamEditor: { teamId?: string; newTeamId?: string } | undefined;
  About: undefined;
  LicenseList: undefined;
  License: { index: number };
  Terms: undefined;
  Privacy: undefined;
  Language: undefined;
  Theme: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
