import { onlineManager } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';
import {
  appendWrite,
  getWrittenReportId,
  type QueuedWrite,
} from '../../model/queuedWrite';
import {
  getErrorBody,
  hasErrorCode,
  isRetryable,
  type ErrorCode,
} from '../api/ApiError';
import { getRetryDelayMs } from '../retryDelay';
import type { Unsubscribe } from '../types';

interface RejectedWrite {
  write: QueuedWrite;
  errorCode?: ErrorCode;
}

export interface WriteQueueState {
  pendingWrites: QueuedWrite[];
  /** Kept, with the user's text, until the user retries or discards them. */
  rejectedWrites: RejectedWrite[];
}

export const EMPTY_QUEUE_STATE: WriteQueueState = {
  pendingWrites: [],
  rejectedWrites: [],
};

interface WriteHandlers {
  send(write: QueuedWrite): Promise<unknown>;
  onEnqueued(write: QueuedWrite): void;
  /** Called when the server accepted or rejected the write, or the user discarded it. */
  onSettled(write: QueuedWrite): void;
}

/** Sends writes in order, keeping each in `store` until the server has answered it. */
export class WriteQueue {
  private isStarted = false;
  private isReplaying = false;
  private failureCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(
    readonly store: StoreApi<WriteQueueState>,
    private readonly handlers: WriteHandlers,
  ) {}

  start(): Unsubscribe {
    this.isStarted = true;
    this.replayWrites();
    const unsubscribe = onlineManager.subscribe(() => this.replayWrites());
    return () => {
      this.isStarted = false;
      clearTimeout(this.retryTimer);
      unsubscribe();
    };
  }

  /** A stopped queue stores the write too, because a 401 ends the session before an open draft is saved. */
  enqueue(write: QueuedWrite): void {
    const reportId = getWrittenReportId(write);
    this.store.setState(({ pendingWrites, rejectedWrites }) => ({
      pendingWrites: appendWrite(pendingWrites, write),
      // A newer write of a report replaces its rejected one.
      rejectedWrites: rejectedWrites.filter(
        rejected =>
          !reportId || getWrittenReportId(rejected.write) !== reportId,
      ),
    }));
    this.handlers.onEnqueued(write);
    this.replayWrites();
  }

  retryRejectedWrite(rejected: RejectedWrite): void {
    this.removeRejectedWrite(rejected);
    this.enqueue(rejected.write);
  }

  discardRejectedWrite(rejected: RejectedWrite): void {
    this.removeRejectedWrite(rejected);
    this.handlers.onSettled(rejected.write);
  }

  /** The writes to apply over fetched data, oldest first. */
  getUnsyncedWrites(): QueuedWrite[] {
    const { pendingWrites, rejectedWrites } = this.store.getState();
    const rejectedDrafts = rejectedWrites
      .map(({ write }) => write)
      .filter(write => write.type === 'saveReport');
    return [...rejectedDrafts, ...pendingWrites];
  }

  private removeRejectedWrite(rejected: RejectedWrite): void {
    this.store.setState(({ rejectedWrites }) => ({
      rejectedWrites: rejectedWrites.filter(other => other !== rejected),
    }));
  }

  private async replayWrites(): Promise<void> {
    const [write] = this.store.getState().pendingWrites;
    if (
      !write ||
      !this.isStarted ||
      this.isReplaying ||
      !onlineManager.isOnline()
    ) {
      return;
    }
    clearTimeout(this.retryTimer);
    this.isReplaying = true;
    const error = await this.handlers.send(write).then(
      () => undefined,
      (sendError: unknown) => sendError,
    );
    this.isReplaying = false;

    // After a 401 the write waits for the account's next session.
    if (!this.isStarted || hasErrorCode(error, 'unauthorized')) {
      return;
    }
    if (isRetryable(error)) {
      this.failureCount += 1;
      this.retryTimer = setTimeout(
        () => this.replayWrites(),
        getRetryDelayMs(this.failureCount),
      );
      return;
    }
    this.failureCount = 0;
    this.settleFirstWrite(write, error);
    await this.replayWrites();
  }

  private settleFirstWrite(write: QueuedWrite, error: unknown): void {
    const state = this.store.getState();
    const pendingWrites = state.pendingWrites.slice(1);
    const reportId = getWrittenReportId(write);
    const isSuperseded =
      reportId !== undefined &&
      pendingWrites.some(later => getWrittenReportId(later) === reportId);
    const rejections =
      error && !isSuperseded
        ? [{ write, errorCode: getErrorBody(error)?.code }]
        : [];
    this.store.setState({
      pendingWrites,
      rejectedWrites: [...state.rejectedWrites, ...rejections],
    });
    this.handlers.onSettled(write);
  }
}
