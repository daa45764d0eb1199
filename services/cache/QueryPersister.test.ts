import { FakeKeyValueStorage } from '../../test/fakes/FakeStorage';
import { NOW } from '../../test/fixtures/time';
import { createQueryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { QueryPersister } from './QueryPersister';

function startPersister() {
  const storage = new FakeKeyValueStorage();
  const queryClient = createQueryClient();
  new QueryPersister(queryClient, storage, 'query/', jest.fn()).start();
  return { storage, queryClient };
}

function listStoredQueryKeys(storage: FakeKeyValueStorage) {
  return [...storage.values.values()].map(row => JSON.parse(row).queryKey);
}

async function persistReleases(
  dataByArtistId: Record<string, unknown>,
  { storage, queryClient } = startPersister(),
) {
  for (const [artistId, data] of Object.entries(dataByArtistId)) {
    queryClient.setQueryData(queryKeys.releases(artistId), data);
    await jest.advanceTimersByTimeAsync(0);
  }
  return storage;
}

async function restoreReleases(storage: FakeKeyValueStorage, artistId: string) {
  const queryClient = createQueryClient();
  await new QueryPersister(
    queryClient,
    storage,
    'query/',
    jest.fn(),
  ).restoreQueries();
  return queryClient.getQueryState(queryKeys.releases(artistId));
}

describe('QueryPersister', () => {
  it('stores each query in its own row', async () => {
    const storage = await persistReleases({
      first: ['Undertow'],
      second: ['Half Light'],
    });

    expect(storage.values.size).toBe(2);
  });

  it('restores data with its fetch time after a month', async () => {
    const storage = await persistReleases({ first: ['Undertow'] });
    jest.setSystemTime(new Date('2027-02-08T00:00:00Z'));

    const state = await restoreReleases(storage, 'first');

    expect(state).toMatchObject({
      data: ['Undertow'],
      dataUpdatedAt: Date.parse(NOW),
    });
  });

  it('marks restored data as stale', async () => {
    const storage = await persistReleases({ first: ['Undertow'] });

    const state = await restoreReleases(storage, 'first');

    expect(state?.isInvalidated).toBe(true);
  });

  it.each([
    { version: 1, expectedData: ['Undertow'] },
    { version: 2, expectedData: undefined },
  ])(
    'restores $expectedData from a row of format $version',
    async ({ version, expectedData }) => {
      const storage = new FakeKeyValueStorage();
      await storage.setItem(
        'query/releases',
        `{"version":${version},"queryKey":["releases",{"artistId":"first"}],"updatedAt":1,"data":["Undertow"]}`,
      );

      const state = await restoreReleases(storage, 'first');

      expect(state?.data).toEqual(expectedData);
    },
  );

  it('restores the other queries when one row is corrupt', async () => {
    const storage = await persistReleases({ first: ['Undertow'] });
    await storage.setItem('query/check', '{"version":1,"que');

    const state = await restoreReleases(storage, 'first');

    expect(state?.data).toEqual(['Undertow']);
  });

  it('restores a catalog of 3 MB', async () => {
    const storage = await persistReleases({ first: 'x'.repeat(3_000_000) });

    const state = await restoreReleases(storage, 'first');

    expect(state?.data).toHaveLength(3_000_000);
  });

  it('skips a query that alone exceeds the total size', async () => {
    const storage = await persistReleases({ a: [], b: 'x'.repeat(16_000_000) });

    expect(listStoredQueryKeys(storage)).toEqual([
      ['releases', { artistId: 'a' }],
    ]);
  });

  describe('when the total size exceeds the limit', () => {
    const data = 'x'.repeat(9_000_000);

    it('evicts the oldest query', async () => {
      const storage = await persistReleases({ a: data, b: data });

      expect(listStoredQueryKeys(storage)).toEqual([
        ['releases', { artistId: 'b' }],
      ]);
    });

    it('keeps the workspace', async () => {
      const persister = startPersister();
      persister.queryClient.setQueryData(queryKeys.workspace(), {});

      const storage = await persistReleases({ a: data, b: data }, persister);

      expect(listStoredQueryKeys(storage)).toContainEqual(['workspace', {}]);
    });
  });
});
