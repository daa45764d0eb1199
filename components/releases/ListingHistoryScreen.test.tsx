import { screen } from '@testing-library/react-native';
import type { Listing, ListingEvent } from '../../model/release';
import {
  createFakeServices,
  type FakeServices,
} from '../../test/fakes/createFakeServices';
import { buildPage } from '../../test/fixtures/page';
import { buildRelease } from '../../test/fixtures/releases';
import { advanceTime, renderApp } from '../../test/renderApp';

const LISTING_ROUTE = '/releases/{id}/listings/{platform}';
const NEVER_LIVE: Partial<Listing> = {
  state: 'missing',
  hasBeenLive: false,
  lastSeenAt: undefined,
};
const NOT_DELIVERED: Partial<Listing> = {
  ...NEVER_LIVE,
  state: 'not_delivered',
};

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

function respondWithListing(listing: Partial<Listing>) {
  const release = buildRelease({ listingOverrides: { pandora: listing } });
  services.api.respond('get', '/releases/{id}', release);
  services.api.respond('get', '/artists/{id}/releases', buildPage([release]));
  services.api.respond('patch', LISTING_ROUTE, release);
}

async function openHistory(
  listing: Partial<Listing>,
  events: ListingEvent[] = [],
) {
  respondWithListing(listing);
  services.api.respond('get', `${LISTING_ROUTE}/history`, buildPage(events));
  const user = await renderApp(services, 'releases/release-1');
  await user.press(await screen.findByLabelText(/^Pandora/));
  await advanceTime();
  return user;
}

it("lists the listing's transitions with their details", async () => {
  await openHistory({}, [
    {
      id: 'event-3',
      type: 'track_unplayable',
      occurredAt: '2027-01-08T09:00:00Z',
      recordings: [{ title: 'Night Ferry', isrc: '' }],
    },
    {
      id: 'event-2',
      type: 'changed',
      occurredAt: '2027-01-07T09:00:00Z',
      changes: [{ field: 'title', before: 'Low Tide', after: 'High Tide' }],
    },
    { id: 'event-1', type: 'first_seen', occurredAt: '2026-09-18T09:00:00Z' },
  ]);

  expect(screen.getByText('“Night Ferry”')).toBeOnTheScreen();
  expect(screen.getByText('High Tide')).toBeOnTheScreen();
  expect(screen.getByText('18 Sep 2026, 09:00')).toBeOnTheScreen();
});

it('does not offer "Not delivered here" for a listing that has been live', async () => {
  await openHistory({ state: 'missing' });

  expect(screen.getByText('Timeline')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Not delivered here')).toBeNull();
});

it('marks a listing that was never live as not delivered', async () => {
  const user = await openHistory(NEVER_LIVE);
  respondWithListing(NOT_DELIVERED);

  await user.press(screen.getByLabelText('Not delivered here'));

  expect(await screen.findByText('Marked by you')).toBeOnTheScreen();
  expect(services.api.getRequests('patch', LISTING_ROUTE)).toMatchObject([
    {
      path: { id: 'release-1', platform: 'pandora' },
      body: { isNotDelivered: true },
    },
  ]);
});

it('undoes the mark', async () => {
  const user = await openHistory(NOT_DELIVERED);
  respondWithListing(NEVER_LIVE);

  await user.press(screen.getByLabelText('Undo'));

  expect(await screen.findByText('Never seen here')).toBeOnTheScreen();
  expect(services.api.getRequests('patch', LISTING_ROUTE)).toMatchObject([
    { body: { isNotDelivered: false } },
  ]);
});

it('says that nothing was changed when the mark fails', async () => {
  const user = await openHistory(NEVER_LIVE);
  services.api.respondWithError('patch', LISTING_ROUTE);

  await user.press(screen.getByLabelText('Not delivered here'));

  expect(
    await screen.findByText(
      "Couldn't mark it as not delivered. Nothing was changed. Try again.",
    ),
  ).toBeOnTheScreen();
});
