import type { Schemas } from '../../../model/schemas';
import { API_URL } from '../../e2e/support/environment';
import type { Step } from './captureScreen';

// Each `pathGlob` is a Playwright glob over the path and query of an API route.

export function stallRequests(pathGlob: string): Step {
  return page => page.route(API_URL + pathGlob, () => {});
}

export function failRequests(pathGlob: string): Step {
  const json = { code: 'internal_error', message: 'injected failure' };
  return page =>
    page.route(API_URL + pathGlob, route =>
      route.fulfill({ status: 500, json }),
    );
}

/** Replaces some properties of the server's own response. */
export function changeResponses<Body>(
  pathGlob: string,
  getChanges: (body: Body) => Partial<Body>,
): Step {
  return page =>
    page.route(API_URL + pathGlob, async route => {
      const response = await route.fetch();
      const body: Body = await response.json();
      await route.fulfill({ response, json: { ...body, ...getChanges(body) } });
    });
}

export function changeListItems<Item>(
  pathGlob: string,
  getChanges: (item: Item, index: number) => Partial<Item> | undefined,
): Step {
  return changeResponses<{ items: Item[] }>(pathGlob, ({ items }) => ({
    items: items.map((item, index) => ({
      ...item,
      ...getChanges(item, index),
    })),
  }));
}

export function changeAccount(changes: Partial<Schemas['Account']>): Step {
  return changeResponses<Schemas['Workspace']>('/workspace', ({ account }) => ({
    account: { ...account, ...changes },
  }));
}

export function changeArtists(changes: Partial<Schemas['Artist']>): Step {
  return changeResponses<Schemas['Workspace']>('/workspace', ({ artists }) => ({
    artists: artists.map(artist => ({ ...artist, ...changes })),
  }));
}

export const serveCanceledPlan = changeResponses<Schemas['Workspace']>(
  '/workspace',
  ({ account, artists }) => ({
    account: { ...account, planStatus: 'canceled' },
    artists: artists.map(artist => ({
      ...artist,
      status: 'grey',
      nextCheckAt: undefined,
    })),
  }),
);
