import { goOffline } from '../e2e/support/app';
import type { Schemas } from '../../model/schemas';
import { captureScreen } from './support/captureScreen';
import {
  serveExtremeReleases,
  serveLargeAlbum,
  serveLargeRoster,
} from './support/extremeData';
import {
  changeResponses,
  failRequests,
  stallRequests,
} from './support/responses';
import {
  createContentStates,
  createFallbackStates,
  fillField,
  pressControl,
  runScenario,
  signInAsArtist,
  signInAsLabel,
  UNKNOWN_ID,
  visitPath,
  visitRelease,
  waitForText,
} from './support/steps';

const RELEASES_GLOB = '/artists/*/releases*';
const openReleases = visitPath('/releases');
const openDetail = visitRelease('Low Tide Radio');
const startCheck = pressControl('Check now');
const historySteps = [
  visitRelease('Second Moon'),
  pressControl(/^Apple Music/),
];

captureScreen('releases', {
  ...createContentStates({ steps: [openReleases], text: 'Low Tide Radio' }),
  ...createFallbackStates(RELEASES_GLOB, [openReleases]),
  empty: {
    steps: [
      signInAsArtist,
      changeResponses<Schemas['ReleaseList']>(RELEASES_GLOB, () => ({
        items: [],
      })),
      openReleases,
    ],
    text: 'No releases imported yet',
  },
  'offline-uncached': {
    steps: [
      signInAsLabel,
      stallRequests(RELEASES_GLOB),
      openReleases,
      waitForText('Harbor Lanterns'),
      goOffline,
    ],
    text: "You're offline",
  },
  'no-match': {
    steps: [
      signInAsLabel,
      openReleases,
      fillField('Search title, track, UPC, ISRC', 'zzz'),
    ],
    text: 'No matching releases',
  },
  'checks-failing': {
    steps: [signInAsArtist, runScenario('outage', 'Glasshouse'), openReleases],
    text: "couldn't check any platform",
  },
  'none-missing': {
    steps: [
      signInAsArtist,
      openReleases,
      pressControl('Missing somewhere', 'radio'),
    ],
    text: 'None known to be missing',
  },
  'sort-sheet': {
    steps: [signInAsLabel, openReleases, pressControl('Sort by')],
    text: 'Close sheet',
  },
  extreme: {
    steps: [
      signInAsLabel,
      serveLargeRoster,
      serveExtremeReleases,
      openReleases,
    ],
    text: 'Lighthouse Keeper',
  },
});

captureScreen('release-detail', {
  ...createContentStates({ steps: [openDetail], text: 'Last seen' }),
  ...createFallbackStates('/{artists,releases}/**', [openDetail]),
  upcoming: { steps: [signInAsLabel, visitRelease('Thaw')], text: 'Upcoming' },
  'not-found': {
    steps: [signInAsLabel, visitPath(`/releases/${UNKNOWN_ID}`)],
    text: 'It was removed',
  },
  'unplayable-track': {
    steps: [
      signInAsLabel,
      visitRelease('Half Light'),
      startCheck,
      pressControl('About UPCs'),
    ],
    text: 'Check finished',
    isLong: true,
  },
  checking: {
    steps: [
      signInAsLabel,
      openDetail,
      waitForText('Last seen'),
      stallRequests('/{checks,releases}/*'),
      startCheck,
    ],
    text: 'platforms checked',
  },
  checked: {
    steps: [signInAsLabel, openDetail, startCheck],
    text: 'Check finished',
  },
  'checked-recently': {
    steps: [
      signInAsLabel,
      openDetail,
      startCheck,
      waitForText('Check finished'),
      startCheck,
    ],
    text: 'Checked recently',
  },
  'check-failed': {
    steps: [
      signInAsLabel,
      runScenario('outage', 'Low Tide Radio'),
      openDetail,
      startCheck,
    ],
    text: 'The check failed',
  },
  'write-error': {
    steps: [
      signInAsLabel,
      failRequests('/releases/*/checks'),
      openDetail,
      startCheck,
    ],
    text: "Couldn't start the check",
  },
  extreme: {
    steps: [signInAsLabel, serveLargeRoster, serveLargeAlbum, openDetail],
    text: 'Variation 60',
    isLong: true,
  },
});

captureScreen('listing-history', {
  ...createContentStates({ steps: historySteps, text: 'First seen' }),
  ...createFallbackStates('/releases/*/listings/**', historySteps),
  empty: {
    steps: [
      signInAsLabel,
      visitRelease('Cabin Demos'),
      pressControl(/^Pandora/),
    ],
    text: 'Nothing yet',
  },
});
