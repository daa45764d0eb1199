import { switchArtist } from '../e2e/support/app';
import { captureScreen, type Step } from './support/captureScreen';
import { serveExtremeReleases, serveLargeRoster } from './support/extremeData';
import { changeAccount } from './support/responses';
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
} from './support/steps';

const openOverview = visitPath('/overview');
const openSwitcher = pressControl('Switch artist');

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
    text: 'Checks are failing',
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
