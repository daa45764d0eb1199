import { onlineManager } from '@tanstack/react-query';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { startRuntime, type Runtime } from '../runtime';
import { ConnectivityMonitor } from './ConnectivityMonitor';

describe('after an unanswered request', () => {
  let runtime: Runtime;

  afterEach(() => runtime.stop());

  async function timeOutRequest({ isServerDown }: { isServerDown: boolean }) {
    const services = createFakeServices();
    services.api.respondWithTimeout('get', '/workspace');
    if (isServerDown) {
      services.api.respondWithTimeout('get', '/healthz');
    }
    runtime = await startRuntime(services);
    const { session } = runtime.sessionManager.store.getState();
    await session?.api.get('/workspace').catch(() => {});
    await jest.advanceTimersByTimeAsync(0);
    return services;
  }

  it('stays online when the server answers the probe', async () => {
    await timeOutRequest({ isServerDown: false });

    expect(onlineManager.isOnline()).toBe(true);
  });

  it('goes offline when the server is unreachable', async () => {
    await timeOutRequest({ isServerDown: true });

    expect(onlineManager.isOnline()).toBe(false);
  });

  it('goes online again when the server returns', async () => {
    const services = await timeOutRequest({ isServerDown: true });

    services.api.respond('get', '/healthz');
    await jest.advanceTimersByTimeAsync(5_000);

    expect(onlineManager.isOnline()).toBe(true);
  });
});

describe('ConnectivityMonitor', () => {
  it('ignores a probe that fails after the monitor has stopped', async () => {
    const services = createFakeServices();
    services.api.respondWithTimeout('get', '/healthz');
    const monitor = new ConnectivityMonitor(services);
    const stopMonitor = monitor.start();

    const probe = monitor.probeServer();
    stopMonitor();
    await probe;

    expect(onlineManager.isOnline()).toBe(true);
  });
});
