import { FakeKeyValueStorage } from '../../test/fakes/FakeStorage';
import { NOW } from '../../test/fixtures/time';
import { createQueryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { QueryPersister } from './QueryPersister';

async function persistReleases(dataByArtistId: Record<string, unknown>) {
  const storage = new FakeKeyValueStorage();
  const queryClient = createQueryClient();
  new QueryPersister(queryClient, storage, 'query/').start(jest.fn());
  for (const [artistId, data] of Object.entries(dataByArtistId)) {
    queryClient.setQueryData(queryKeys.releases(artistId), data);
    await jest.advanceTimersByTimeAsync(0);
  }
  return storage;
}

async function restoreReleases(storage: FakeKeyValueStorage, artistId: string) {
  const queryClient = createQueryClient();
  await new QueryPersister(queryClient, storage, 'query/').restoreQueries();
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

  it("skips a query whose UTF-8 size exceeds Android's row limit", async () => {
    const storage = await persistReleases({ first: '夜'.repeat(700_000) });

    expect(storage.values.size).toBe(0);
  });

  it('evicts the oldest row when the total size exceeds the limit', async () => {
    const data = 'x'.repeat(1_800_000);

    const storage = await persistReleases({
      a: data,
      b: data,
      c: data,
      d: data,
      e: data,
    });

    const artistIds = [...storage.values.values()].map(
      row => JSON.parse(row).queryKey[1].artistId,
    );
    expect(artistIds).toEqual(['b', 'c', 'd', 'e']);
  });
});
