import type { FeedbackItem } from '@/domain/feedback';
import type { RecordsByType, RecordType } from '@/domain/records';
import type { Settings } from '@/domain/settings';

export const BACKUP_FORMAT = 1;
export const MANIFEST_ENTRY = 'manifest.json';
export const DATA_ENTRY = 'data.json';

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_FILE_BYTES = 64 * BYTES_PER_MEGABYTE;
export const MAX_EXPANDED_BYTES = 96 * BYTES_PER_MEGABYTE;
export const MAX_ENTRY_COUNT = 2000;
/** Applies to the sum of the five record types. A game counts once, with its lines. */
export const MAX_RECORD_COUNT = 100_000;

/** The arrays of `data.json`, which are also the keys of the manifest's `counts`. */
export const COLLECTION_NAMES = [
  'players',
  'teams',
  'schedules',
  'games',
  'battingLines',
  'pitchingLines',
  'practices',
  'settings',
  'feedbackItems',
] as const;
export type CollectionName = (typeof COLLECTION_NAMES)[number];

export const COLLECTION_BY_TYPE = {
  player: 'players',
  team: 'teams',
  schedule: 'schedules',
  game: 'games',
  practice: 'practices',
} as const satisfies Record<RecordType, CollectionName>;

export type RecordLists = { [Type in RecordType]: RecordsByType[Type][] };

export interface BackupData {
  /** Live records only. */
  records: RecordLists;
  settings: Pick<Settings, 'language' | 'theme' | 'lastBackupAt'> | null;
  feedbackItems: FeedbackItem[];
}

/** A backup file that has been read and validated in full. */
export interface Backup extends BackupData {
  exportedAt: string;
  /** By `photoUri`. A player's photo can be absent. */
  photos: Map<string, Uint8Array>;
}
