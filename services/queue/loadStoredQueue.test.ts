import { createFakeServices } from '../../test/fakes/createFakeServices';
import { loadStoredQueue } from './loadStoredQueue';

async function loadQueueWithFailedSave() {
  const services = createFakeServices();
  const queue = await loadStoredQueue(services, 'writes');
  jest
    .spyOn(services.keyValueStorage, 'setItem')
    .mockRejectedValueOnce(new Error('disk full'));
  queue.store.setState({
    pendingWrites: [{ type: 'deleteReport', reportId: 'report-1' }],
  });
  await jest.advanceTimersByTimeAsync(0);
  return queue;
}

describe('loadStoredQueue', () => {
  it('records a failed save', async () => {
    const { storageStatus } = await loadQueueWithFailedSave();

    expect(storageStatus.getState().hasSaveFailed).toBe(true);
  });

  it('clears the failure after a successful save', async () => {
    const { store, storageStatus } = await loadQueueWithFailedSave();

    store.setState({ pendingWrites: [] });
    await jest.advanceTimersByTimeAsync(0);

    expect(storageStatus.getState().hasSaveFailed).toBe(false);
  });
});
