import type { Schemas } from '../../model/schemas';
import { goOffline, goOnline, switchArtist } from '../e2e/support/app';
import { captureScreen, type Step } from './support/captureScreen';
import { serveExtremeReleases, serveLargeRoster } from './support/extremeData';
import {
  changeAccount,
  changeArtists,
  changeResponses,
  failRequests,
} from './support/responses';
import {
  createContentStates,
  createFallbackStates,
  fillField,
  pressControl,
  runScenario,
  signInAsArtist,
  signInAsLabel,
  takeDownArtistCatalog,
  visitPath,
  waitForText,
} from './support/steps';

const openOverview = visitPath('/overview');
const openSwitcher = pressControl('Switch artist');
const allLiveSteps = [
  signInAsArtist,
  openOverview,
  waitForText('All releases are live'),
];

function serveUnknownPlatforms(unknownReason: Schemas['UnknownReason']): Step {
  return changeResponses<Schemas['Overview']>(
    '/artists/*/overview',
    ({ platforms }) => ({
      platforms: platforms.map(platform => ({
        ...platform,
        status: 'grey',
        unknownReason,
      })),
    }),
  );
}

function createArtistSteps(name: string): Step[] {
  return [signInAsLabel, openOverview, page => switchArtist(page, name)];
}

captureScreen('overview', {
  ...createContentStates({ steps: [openOverview], text: 'Needs attention' }),
  ...createFallbackStates('/{artists/**,alert-groups*}', [openOverview]),
  green: {
    steps: [signInAsArtist, openOverview],
    text: 'All releases are live',
  },
  amber: { steps: createArtistSteps('Velvet Atlas'), text: 'Rain Sounds' },
  grey: {
    steps: createArtistSteps('Static Orchard'),
    text: 'Checks are paused',
  },
  'checks-failing': {
    steps: [signInAsArtist, runScenario('outage', 'Glasshouse'), openOverview],
    text: "We can't confirm",
  },
  'checks-overdue': {
    steps: [
      signInAsArtist,
      changeArtists({ isCheckOverdue: true }),
      serveUnknownPlatforms('overdue'),
      openOverview,
    ],
    text: "We can't confirm",
  },
  'partly-checked': {
    steps: [
      signInAsArtist,
      runScenario('outage', 'Glasshouse', 'tidal'),
      openOverview,
    ],
    text: 'Not fully checked',
    isLong: true,
  },
  'green-offline': {
    steps: [...allLiveSteps, goOffline],
    text: 'Live at the last sync',
  },
  'refresh-error': {
    steps: [
      ...allLiveSteps,
      goOffline,
      waitForText('Offline'),
      failRequests('/workspace'),
      goOnline,
    ],
    text: "Couldn't refresh",
  },
  'mass-takedown': {
    steps: [signInAsArtist, takeDownArtistCatalog, openOverview],
    text: '20 releases are down',
  },
  'past-due': {
    steps: [
      signInAsArtist,
      changeAccount({ planStatus: 'past_due' }),
      openOverview,
    ],
    text: 'All releases are live',
  },
  extreme: {
    steps: [
      signInAsLabel,
      serveLargeRoster,
      serveExtremeReleases,
      openOverview,
      pressControl('What the light means'),
    ],
    text: 'Latest releases',
    isLong: true,
  },
});

captureScreen('artist-switcher', {
  content: {
    steps: [signInAsLabel, openOverview, openSwitcher],
    text: 'Static Orchard',
  },
  'one-artist': {
    steps: [signInAsArtist, openOverview, openSwitcher],
    text: 'Add an artist',
  },
  'checks-failing': {
    steps: [
      signInAsLabel,
      changeArtists({ hasCheckFailed: true }),
      openOverview,
      openSwitcher,
    ],
    text: 'Static Orchard',
  },
  'no-match': {
    steps: [
      signInAsLabel,
      openOverview,
      openSwitcher,
      fillField('Search artists', 'zzz'),
    ],
    text: 'No artist has that name',
  },
  extreme: {
    steps: [signInAsLabel, serveLargeRoster, openOverview, openSwitcher],
    text: 'Портовые огни',
  },
});
