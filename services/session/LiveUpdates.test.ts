import { focusManager, QueryObserver } from '@tanstack/react-query';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { createQueryClient } from '../cache/queryClient';
import { queryKeys } from '../cache/queryKeys';
import { LiveUpdates } from './LiveUpdates';

let stopLiveUpdates: () => void;

afterEach(() => {
  stopLiveUpdates();
  focusManager.setFocused(true);
});

function startLiveUpdates() {
  const services = createFakeServices();
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKeys.releases('artist-1'), []);
  stopLiveUpdates = new LiveUpdates(
    services,
    'token-1',
    queryClient,
    () => 'artist-1',
  ).start();
  const areReleasesStale = () =>
    queryClient.getQueryState(queryKeys.releases('artist-1'))?.isInvalidated;
  return { socket: services.eventSocket, queryClient, areReleasesStale };
}

describe('LiveUpdates', () => {
  it('passes the token apart from the URL', () => {
    const { socket } = startLiveUpdates();

    expect(socket.open).toHaveBeenCalledWith(
      'wss://api.example.test/events',
      'token-1',
      expect.anything(),
    );
  });

  it.each([
    { event: { topic: 'check', artistId: 'artist-1' }, expected: true },
    { event: { topic: 'workspace' }, expected: true },
    { event: { topic: 'check', artistId: 'artist-2' }, expected: false },
    { event: { topic: 'reports', artistId: 'artist-1' }, expected: false },
  ] as const)(
    "invalidates the first artist's releases on $event: $expected",
    ({ event, expected }) => {
      const { socket, areReleasesStale } = startLiveUpdates();

      socket.sendEvent(event);
      jest.runOnlyPendingTimers();

      expect(areReleasesStale()).toBe(expected);
    },
  );

  it.each([
    { artistId: 'artist-1', expectedCount: 5 },
    { artistId: 'artist-2', expectedCount: 1 },
  ])(
    'makes $expectedCount workspace requests for five seconds of check events of $artistId',
    async ({ artistId, expectedCount }) => {
      const { socket, queryClient } = startLiveUpdates();
      const queryFn = jest.fn().mockResolvedValue('fetched');
      new QueryObserver(queryClient, {
        queryKey: queryKeys.workspace(),
        queryFn,
        initialData: 'cached',
      }).subscribe(jest.fn());

      for (let second = 0; second < 5; second++) {
        socket.sendEvent({ topic: 'check', artistId });
        await jest.advanceTimersByTimeAsync(1_000);
      }

      expect(queryFn).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it('invalidates queries when the socket opens', () => {
    const { socket, areReleasesStale } = startLiveUpdates();

    socket.listeners?.onOpen();

    expect(areReleasesStale()).toBe(true);
  });

  it('reconnects one second after the socket closes', () => {
    const { socket } = startLiveUpdates();

    socket.listeners?.onClose();
    jest.advanceTimersByTime(1_000);

    expect(socket.open).toHaveBeenCalledTimes(2);
  });

  it('holds no socket in the background', () => {
    const { socket } = startLiveUpdates();

    focusManager.setFocused(false);

    expect(socket.listeners).toBeUndefined();
  });

  it('reconnects in the foreground', () => {
    const { socket } = startLiveUpdates();
    focusManager.setFocused(false);

    focusManager.setFocused(true);

    expect(socket.open).toHaveBeenCalledTimes(2);
  });
});
