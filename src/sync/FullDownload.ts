import { formatRecordKey } from '@/storage/pendingRecords';
import type { PulledRecords, UnreadableRecord } from '@/storage/pulledRecords';
import type { SyncRecord } from '@/storage/syncRecord';

import { parsePulledRecords } from './parsePulledRecords';
import { isCursorInvalid, pullPages } from './pullChanges';
import type { SyncScope } from './syncScope';
import type { DownloadProgress } from './syncStatus';

export interface CloudSnapshot extends PulledRecords {
  cursor: string;
}

interface DownloadListener {
  onProgress(progress: DownloadProgress): void;
  /** A restore of the server has invalidated the pages received so far. */
  onRestart(): void;
}

/**
 * All of an account's records, held in memory so that they can commit in one
 * transaction. After a failed page, the next `fetchSnapshot` resumes from it.
 */
export class FullDownload {
  private readonly validByKey = new Map<string, SyncRecord>();
  private readonly unreadableByKey = new Map<string, UnreadableRecord>();
  private cursor = '';

  async fetchSnapshot(
    scope: SyncScope,
    listener: DownloadListener,
  ): Promise<CloudSnapshot> {
    try {
      await pullPages(scope, this.cursor || null, page => {
        this.addRecords(page.records);
        this.cursor = page.cursor;
        const receivedCount = this.validByKey.size + this.unreadableByKey.size;
        const totalCount = receivedCount + page.remainingCount;
        listener.onProgress({ receivedCount, totalCount });
      });
    } catch (error) {
      if (this.cursor && isCursorInvalid(error)) {
        this.clearRecords();
        listener.onRestart();
        return this.fetchSnapshot(scope, listener);
      }
      throw error;
    }
    return this.getSnapshot();
  }

  getSnapshot(): CloudSnapshot {
    return {
      valid: [...this.validByKey.values()],
      unreadable: [...this.unreadableByKey.values()],
      cursor: this.cursor,
    };
  }

  clearRecords(): void {
    this.validByKey.clear();
    this.unreadableByKey.clear();
    this.cursor = '';
  }

  /** A record that changes during the download comes again, and replaces itself. */
  private addRecords(values: SyncRecord[]): void {
    const { valid, unreadable } = parsePulledRecords(values);
    for (const record of valid) {
      this.validByKey.set(formatRecordKey(record), record);
      this.unreadableByKey.delete(formatRecordKey(record));
    }
    for (const record of unreadable) {
      this.unreadableByKey.set(formatRecordKey(record), record);
      this.validByKey.delete(formatRecordKey(record));
    }
  }
}
