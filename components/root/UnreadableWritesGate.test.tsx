import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { serveReports } from '../../test/fakes/serveReports';
import { buildReport } from '../../test/fixtures/reports';
import { pressButton } from '../../test/pressButton';
import { renderApp, restartApp } from '../../test/renderApp';

const QUEUE_KEY = 'account/account-1/writes';
const TITLE = "Couldn't read your offline changes";
const TRUNCATED_QUEUE = serializeQueue(1).slice(0, -1);

function serializeQueue(version: number) {
  const report = buildReport({ body: 'Written offline' });
  return JSON.stringify({
    state: {
      pendingWrites: [{ type: 'saveReport', report }],
      rejectedWrites: [],
    },
    version,
  });
}

function createServicesWithQueue(storedQueue: string) {
  const services = createFakeServices();
  services.keyValueStorage.values.set(QUEUE_KEY, storedQueue);
  return services;
}

function createServicesWithFailingReads() {
  const services = createServicesWithQueue(serializeQueue(1));
  const getItem = jest
    .spyOn(services.keyValueStorage, 'getItem')
    .mockRejectedValue(new Error('disk I/O error'));
  return { services, getItem };
}

async function eraseUnreadableWrites() {
  await pressButton('Continue without them');
  await pressButton('Erase');
}

describe.each([
  { name: 'truncated JSON', storedQueue: TRUNCATED_QUEUE },
  { name: 'an unknown format version', storedQueue: serializeQueue(99) },
])('a stored queue with $name', ({ storedQueue }) => {
  it('is shown as unreadable', async () => {
    await renderApp(createServicesWithQueue(storedQueue));

    expect(screen.getByRole('heading', { name: TITLE })).toBeOnTheScreen();
  });

  it('survives a launch by a link whose screen enqueues a write', async () => {
    const services = createServicesWithQueue(storedQueue);

    await renderApp(services, 'releases/release-1');

    expect(services.keyValueStorage.values.get(QUEUE_KEY)).toBe(storedQueue);
  });
});

describe('UnreadableWritesGate', () => {
  it('reports the read error', async () => {
    const { services } = createServicesWithFailingReads();

    await renderApp(services);

    expect(services.crashReporter.reportError).toHaveBeenCalledWith(
      new Error('disk I/O error'),
    );
  });

  it('syncs the stored draft after a successful retry', async () => {
    const { services, getItem } = createServicesWithFailingReads();
    const listStoredReports = serveReports(services.api);
    await renderApp(services);
    getItem.mockRestore();

    await pressButton('Try again');

    expect(listStoredReports()).toMatchObject([{ body: 'Written offline' }]);
  });

  it('says when a retry fails', async () => {
    await renderApp(createServicesWithFailingReads().services);

    await pressButton('Try again');

    expect(screen.getByText(/Still couldn't read them/)).toBeOnTheScreen();
  });

  it('opens the app after an erase while reads keep failing', async () => {
    await renderApp(createServicesWithFailingReads().services);

    await eraseUnreadableWrites();

    expect(await screen.findByText('Monitoring is on')).toBeOnTheScreen();
  });

  it('opens the app on the launch after an erase', async () => {
    const services = createServicesWithQueue(TRUNCATED_QUEUE);
    await renderApp(services);
    await eraseUnreadableWrites();

    await restartApp(services);

    expect(await screen.findByText('Monitoring is on')).toBeOnTheScreen();
  });
});
