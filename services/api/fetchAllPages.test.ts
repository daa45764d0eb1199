import { fetchAllPages } from './fetchAllPages';

describe('fetchAllPages', () => {
  it('joins the items of every page', async () => {
    const items = await fetchAllPages(async ({ cursor }) =>
      cursor === 'page-2'
        ? { items: [3], nextCursor: null }
        : { items: [1, 2], nextCursor: 'page-2' },
    );

    expect(items).toEqual([1, 2, 3]);
  });
});
