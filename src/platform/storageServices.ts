export type SqlValue = string | number | null;

export interface SqlDriver {
  /**
   * Runs one statement and returns its rows as arrays in column order.
   * The first call opens the database; after a failed open, the next call retries.
   */
  executeStatement(sql: string, parameters: SqlValue[]): Promise<unknown[][]>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  /** Resolves also when `key` is absent. */
  removeItem(key: string): Promise<void>;
}

/** Thrown by any service that writes a file when the disk has no free space. */
export class DiskFullError extends Error {
  name = 'DiskFullError';
}

/** The app's private, persistent files. Every path is relative to their root. */
export interface FileStorage {
  readFile(path: string): Promise<Uint8Array>;
  /** Creates the parent directory. A failed write leaves no file at `path`. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Resolves also when `path` is absent. */
  deleteFile(path: string): Promise<void>;
  hasFile(path: string): Promise<boolean>;
  /** Returns the paths of the files in `directory`; none if it is absent. */
  listFiles(directory: string): Promise<string[]>;
  /** Returns a URI for `<Image>`, or null when `path` is absent. */
  getImageUri(path: string): Promise<string | null>;
}
