import { onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand';
import type { QueuedWrite } from '../../model/queuedWrite';
import type { Report } from '../../model/report';
import { ApiError, type ErrorCode } from '../api/ApiError';
import { EMPTY_QUEUE_STATE, WriteQueue } from './WriteQueue';

const THEME_WRITE: QueuedWrite = {
  type: 'updatePrefs',
  changes: { theme: 'dark' },
};
const LONGER_THAN_ANY_RETRY_DELAY_MS = 60_000;

let stopQueue: () => void;

afterEach(() => stopQueue());

function startQueue(send = jest.fn().mockResolvedValue(undefined)) {
  const store = createStore(() => EMPTY_QUEUE_STATE);
  const queue = new WriteQueue(store, {
    send,
    onEnqueued: jest.fn(),
    onSettled: jest.fn(),
  });
  stopQueue = queue.start();
  return { queue, send };
}

function startQueueWithFirstFailure(status?: number, code?: ErrorCode) {
  const error = new ApiError(
    'patch /reports/{id}',
    status,
    code && { code, message: code },
  );
  return startQueue(
    jest.fn().mockRejectedValueOnce(error).mockResolvedValue(undefined),
  );
}

function buildDraftWrite(body: string): QueuedWrite {
  return { type: 'saveReport', report: { id: 'report-1', body } as Report };
}

async function enqueueAndWait(queue: WriteQueue, ...writes: QueuedWrite[]) {
  writes.forEach(write => queue.enqueue(write));
  await jest.advanceTimersByTimeAsync(LONGER_THAN_ANY_RETRY_DELAY_MS);
}

describe('WriteQueue', () => {
  it('sends nothing while offline', async () => {
    onlineManager.setOnline(false);
    const { queue, send } = startQueue();

    await enqueueAndWait(queue, THEME_WRITE);

    expect(send).not.toHaveBeenCalled();
  });

  it('replays in order after a reconnect', async () => {
    onlineManager.setOnline(false);
    const { queue, send } = startQueue();
    await enqueueAndWait(queue, buildDraftWrite('First'), THEME_WRITE);

    onlineManager.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(send.mock.calls.flat()).toEqual([
      buildDraftWrite('First'),
      THEME_WRITE,
    ]);
  });

  it.each([
    { status: undefined, code: undefined },
    { status: 429, code: 'too_many_requests' },
    { status: 500, code: 'internal_error' },
  ] as const)(
    'retries before later writes after status $status',
    async ({ status, code }) => {
      const { queue, send } = startQueueWithFirstFailure(status, code);

      await enqueueAndWait(queue, buildDraftWrite('First'), THEME_WRITE);

      expect(send.mock.calls.flat()).toEqual([
        buildDraftWrite('First'),
        buildDraftWrite('First'),
        THEME_WRITE,
      ]);
    },
  );

  it('keeps every write pending after a 401', async () => {
    const { queue } = startQueueWithFirstFailure(401, 'unauthorized');

    await enqueueAndWait(queue, buildDraftWrite('First'), THEME_WRITE);

    expect(queue.store.getState().pendingWrites).toEqual([
      buildDraftWrite('First'),
      THEME_WRITE,
    ]);
  });

  it.each([
    { sender: 'the API', status: 403, code: 'read_only' },
    { sender: 'a proxy', status: 413, code: undefined },
  ] as const)(
    'sends later writes after a rejection by $sender',
    async ({ status, code }) => {
      const { queue, send } = startQueueWithFirstFailure(status, code);

      await enqueueAndWait(queue, buildDraftWrite('First'), THEME_WRITE);

      expect(send.mock.calls.flat()).toEqual([
        buildDraftWrite('First'),
        THEME_WRITE,
      ]);
    },
  );

  it('keeps the text of a rejected draft', async () => {
    const { queue } = startQueueWithFirstFailure(403, 'read_only');

    await enqueueAndWait(queue, buildDraftWrite('First'));

    expect(queue.getUnsyncedWrites()).toEqual([buildDraftWrite('First')]);
  });

  it('records no rejection for a draft that has a newer pending write', async () => {
    const { queue } = startQueueWithFirstFailure(422, 'report_incomplete');

    await enqueueAndWait(
      queue,
      buildDraftWrite('First'),
      buildDraftWrite('Second'),
    );

    expect(queue.store.getState().rejectedWrites).toEqual([]);
  });

  it('drops a rejected draft when the user saves it again', async () => {
    const { queue } = startQueueWithFirstFailure(422, 'report_incomplete');
    await enqueueAndWait(queue, buildDraftWrite('First'));

    await enqueueAndWait(queue, buildDraftWrite('Second'));

    expect(queue.store.getState().rejectedWrites).toEqual([]);
  });
});
