import { removeUnusedPhotos } from '@/storage/photoStorage';
import { findCursor } from '@/storage/syncStateRepository';

import { applySnapshot, findMergeQuestion } from './firstSync';
import { type CloudSnapshot, FullDownload } from './FullDownload';
import { downloadMissingPhotos } from './photoTransfer';
import {
  isCursorInvalid,
  pullChanges,
  recoverUnreadableRecords,
} from './pullChanges';
import { pushChanges } from './pushChanges';
import { type SyncScope, writeInScope } from './syncScope';
import type {
  DownloadProgress,
  MergeChoice,
  SyncStatus,
  SyncStatusStore,
} from './syncStatus';

/**
 * The steps of a sync with one account, until `scope.signal` aborts. The engine
 * decides when they run, and runs one method at a time.
 */
export class SyncSession {
  private readonly download = new FullDownload();

  constructor(
    readonly scope: SyncScope,
    private readonly statusStore: SyncStatusStore,
  ) {}

  /** Returns false if the merge question must be answered first. */
  async runSync(): Promise<boolean> {
    const { database, userId } = this.scope;
    const cursor = await database.read(connection =>
      findCursor(connection, userId),
    );
    if (cursor === null && !(await this.runFirstSync())) {
      return false;
    }
    try {
      await this.exchangeChanges();
    } catch (error) {
      if (!isCursorInvalid(error)) {
        throw error;
      }
      await this.storeSnapshot(await this.fetchSnapshot(), 'merge');
      await this.exchangeChanges();
    }
    return true;
  }

  /** Applies the download that the question was about. It needs no network. */
  answerQuestion(choice: MergeChoice): Promise<void> {
    return this.storeSnapshot(this.download.getSnapshot(), choice);
  }

  updateStatus(change: Partial<SyncStatus>): void {
    if (!this.scope.signal.aborted) {
      this.statusStore.setState(change);
    }
  }

  /** Returns false after asking the merge question. */
  private async runFirstSync(): Promise<boolean> {
    const { userId } = this.scope;
    this.updateStatus({ lastPulledAt: null });
    const snapshot = await this.fetchSnapshot();
    // One transaction, so that no save lands between the decision and the merge.
    const question = await writeInScope(this.scope, async transaction => {
      const { connection } = transaction;
      const result = await findMergeQuestion(connection, userId, snapshot);
      if (result === null) {
        await applySnapshot(transaction, userId, snapshot, 'merge');
      }
      return result;
    });
    this.updateStatus({ download: null, question });
    if (question !== null) {
      return false;
    }
    this.download.clearRecords();
    return true;
  }

  private fetchSnapshot(): Promise<CloudSnapshot> {
    const { download } = this.statusStore.getState();
    this.reportProgress(download ?? { receivedCount: 0, totalCount: 0 });
    return this.download.fetchSnapshot(this.scope, {
      onProgress: progress => this.reportProgress(progress),
      // An answer would apply an incomplete download.
      onRestart: () => this.updateStatus({ question: null }),
    });
  }

  /** With an open question the download is complete, and only gains the changes since. */
  private reportProgress(download: DownloadProgress): void {
    if (this.statusStore.getState().question === null) {
      this.updateStatus({ download });
    }
  }

  private async storeSnapshot(
    snapshot: CloudSnapshot,
    choice: MergeChoice,
  ): Promise<void> {
    await writeInScope(this.scope, transaction =>
      applySnapshot(transaction, this.scope.userId, snapshot, choice),
    );
    this.download.clearRecords();
    this.updateStatus({ download: null, question: null });
  }

  /** Pushes first, so that the pull brings the winner of each conflict. */
  private async exchangeChanges(): Promise<void> {
    const { scope } = this;
    await recoverUnreadableRecords(scope);
    const { rejections, errors } = await pushChanges(scope);
    this.updateStatus({ rejections });
    await pullChanges(scope);
    await removeUnusedPhotos(scope.database, scope.files);
    const missingPhotoCount = await downloadMissingPhotos(scope);
    this.updateStatus({ missingPhotoCount });
    if (errors.length > 0) {
      throw errors[0];
    }
  }
}
