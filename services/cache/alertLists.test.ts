import type { AlertFilter, AlertGroupPage } from '../../model/alert';
import { buildAlertGroup } from '../../test/fixtures/alerts';
import { buildPage } from '../../test/fixtures/page';
import { listCachedGroups } from './alertLists';
import { createQueryClient } from './queryClient';
import { queryKeys } from './queryKeys';

const FIRST_GROUP = buildAlertGroup();
const SECOND_GROUP = buildAlertGroup({ id: 'group-2', artistId: 'artist-2' });

/** @param lists Oldest first. */
function listOpenGroupIds(...lists: [AlertFilter, AlertGroupPage][]) {
  const queryClient = createQueryClient();
  lists.forEach(([filter, page], index) =>
    queryClient.setQueryData(
      queryKeys.alertGroups(filter),
      { pages: [page], pageParams: [''] },
      { updatedAt: index + 1 },
    ),
  );
  return listCachedGroups(queryClient, { state: 'open' }).map(({ id }) => id);
}

describe('listCachedGroups', () => {
  it('joins the lists of several artists', () => {
    const groupIds = listOpenGroupIds(
      [{ artistId: 'artist-1' }, buildPage([FIRST_GROUP])],
      [{ artistId: 'artist-2' }, buildPage([SECOND_GROUP])],
    );

    expect(groupIds).toEqual(['group-1', 'group-2']);
  });

  it.each([
    { nextCursor: null, expectedIds: [] },
    { nextCursor: 'page-2', expectedIds: ['group-1'] },
  ])(
    'lists $expectedIds when a newer list with cursor $nextCursor omits the group',
    ({ nextCursor, expectedIds }) => {
      const groupIds = listOpenGroupIds(
        [{}, buildPage([FIRST_GROUP])],
        [{ artistId: 'artist-1', state: 'open' }, buildPage([], nextCursor)],
      );

      expect(groupIds).toEqual(expectedIds);
    },
  );
});
