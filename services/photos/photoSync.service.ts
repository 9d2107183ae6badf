import { queueOrphanDeletions } from '@/database/photos/cloudPhoto.repository';
import {
  deleteFileDeletion,
  listFileDeletions,
} from '@/database/photos/fileDeletion.repository';
import { calculateRetryDelayMs } from '@/domain/photos/cloudPhoto';
import { useSettingsStore } from '@/stores/settings.store';
import type { AccountScope } from '../accountScope';
import type { Unsubscribe } from '../adapters/listenerSet';
import { AppError } from '../errors';
import { getPhotoUri, RESERVED_QUEUE_TIME } from './photoFile.service';
import { runNextTransfer } from './photoTransfer.service';

/** Longer than a snackbar offers Undo. */
const UNDO_WINDOW_MS = 30_000;

/** Deletes the files queued up to `maxQueuedAt`, and queues the deletion of their cloud copies. */
export async function sweepDeletedPhotos(
  scope: AccountScope,
  maxQueuedAt: number
): Promise<void> {
  const { adapters, database } = scope;
  const deletions = listFileDeletions(database).filter(
    ({ queuedAt }) => queuedAt <= maxQueuedAt
  );
  if (deletions.length === 0) return;

  for (const { path } of deletions)
    await adapters.fileStorage.deleteFile(getPhotoUri(scope, path));
  database.transaction(transaction => {
    for (const { path } of deletions) deleteFileDeletion(transaction, path);
    const canUndo = listFileDeletions(transaction).some(
      ({ queuedAt }) => queuedAt !== RESERVED_QUEUE_TIME
    );
    if (!canUndo) queueOrphanDeletions(transaction);
  });
}

/** Removes the files of deleted photos and works through the cloud queue, one request at a time. */
export class PhotoSyncWorker {
  /** Non-null while the queue is being processed. */
  private abortController: AbortController | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isStopped = false;
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly scope: AccountScope,
    private readonly onQueueChange: () => void
  ) {}

  start(): void {
    const { clock, networkStatus } = this.scope.adapters;
    const sweepTimer = setInterval(
      () => void this.runSweep(clock.getNow().getTime() - UNDO_WINDOW_MS),
      UNDO_WINDOW_MS
    );
    this.subscriptions = [
      () => clearInterval(sweepTimer),
      networkStatus.addChangeListener(() => this.retryNow()),
      clock.addChangeListener(() => this.retryNow()),
      useSettingsStore.subscribe((settings, previousSettings) => {
        if (settings.photoMode !== previousSettings.photoMode)
          this.abortController?.abort();
      }),
    ];
    // No Undo and no unfinished write survives a restart.
    void this.runSweep(RESERVED_QUEUE_TIME);
  }

  stop(): void {
    this.isStopped = true;
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.abortController?.abort();
    clearTimeout(this.retryTimer);
  }

  /** Does nothing while the queue is running, backing off or offline. */
  async processQueue(): Promise<void> {
    const isOnline = this.scope.adapters.networkStatus.isOnline();
    if (this.isStopped || this.abortController || this.retryTimer || !isOnline)
      return;

    this.abortController = new AbortController();
    const { signal } = this.abortController;
    try {
      while (!this.isStopped && (await runNextTransfer(this.scope, signal))) {
        this.failureCount = 0;
        this.onQueueChange();
      }
    } catch (error) {
      if (!signal.aborted) this.reportUnexpectedError(error);
      this.scheduleRetry();
    } finally {
      this.abortController = null;
    }
  }

  private scheduleRetry(): void {
    if (this.isStopped) return;
    this.failureCount += 1;
    this.retryTimer = setTimeout(
      () => this.retryNow(),
      calculateRetryDelayMs(this.failureCount)
    );
  }

  private retryNow(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
    void this.processQueue();
  }

  private async runSweep(maxQueuedAt: number): Promise<void> {
    await sweepDeletedPhotos(this.scope, maxQueuedAt).catch(error =>
      this.reportUnexpectedError(error)
    );
    await this.processQueue();
  }

  private reportUnexpectedError(error: unknown): void {
    if (!this.isStopped && !(error instanceof AppError))
      this.scope.adapters.crashReporter.reportError(error);
  }
}
