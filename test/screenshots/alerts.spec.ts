import type { AlertGroup } from '../../model/alert';
import { switchArtist } from '../e2e/support/app';
import { captureScreen, type Step } from './support/captureScreen';
import {
  serveExtremeAlerts,
  serveLargeRoster,
  serveLongAlert,
} from './support/extremeData';
import {
  changeArtists,
  changeResponses,
  failRequests,
} from './support/responses';
import {
  UNKNOWN_ID,
  createContentStates,
  createFallbackStates,
  pressControl,
  runScenario,
  signInAsArtist,
  signInAsLabel,
  takeDownArtistCatalog,
  visitPath,
} from './support/steps';

const openAlerts = visitPath('/alerts');
const openRosterAlerts = visitPath('/alert-groups');
const openUnknownAlert = visitPath(`/alert-groups/${UNKNOWN_ID}`);

function createAlertSteps(title: string): Step[] {
  return [signInAsLabel, openAlerts, pressControl(title)];
}

captureScreen('alerts', {
  ...createContentStates({ steps: [openAlerts], text: 'Midnight Drive' }),
  ...createFallbackStates('/alert-groups*', [openAlerts]),
  empty: { steps: [signInAsArtist, openAlerts], text: 'See past alerts' },
  'monitoring-off': {
    steps: [
      signInAsArtist,
      changeArtists({ monitoringOn: false, status: 'grey' }),
      openAlerts,
    ],
    text: "Checks aren't running",
  },
  'no-match': {
    steps: [
      signInAsArtist,
      openAlerts,
      pressControl('Type:'),
      pressControl('Move mismatch', 'radio'),
    ],
    text: 'No matching alerts',
  },
  'filter-sheet': {
    steps: [signInAsLabel, openAlerts, pressControl('Type:')],
    text: 'Close sheet',
  },
  extreme: {
    steps: [signInAsLabel, serveExtremeAlerts, openAlerts],
    text: 'Lighthouse Keeper',
  },
});

captureScreen('roster-alerts', {
  ...createContentStates({ steps: [openRosterAlerts], text: 'Rain Sounds' }),
  ...createFallbackStates('/alert-groups*', [openRosterAlerts]),
});

captureScreen('alert-detail', {
  ...createContentStates({
    steps: [openAlerts, pressControl('Low Tide Radio')],
    text: 'Not found again',
  }),
  ...createFallbackStates('/alert-groups/*', [openUnknownAlert]),
  'not-found': {
    steps: [signInAsLabel, openUnknownAlert],
    text: 'It was removed',
  },
  'wrong-credit': {
    steps: createAlertSteps('Midnight Drive'),
    text: 'This is mine',
  },
  'claim-sheet': {
    steps: [
      ...createAlertSteps('Midnight Drive'),
      pressControl('This is mine'),
    ],
    text: 'Stop alerts',
  },
  'detail-change': { steps: createAlertSteps('Second Moon'), text: 'Evidence' },
  'unplayable-track': {
    steps: createAlertSteps('Half Light'),
    text: 'Evidence',
  },
  'move-mismatch': {
    steps: createAlertSteps('Rooms We Rented'),
    text: 'Evidence',
  },
  'namesake-profile': {
    steps: [
      signInAsLabel,
      openAlerts,
      page => switchArtist(page, 'Velvet Atlas'),
      pressControl('Night Bus'),
    ],
    text: 'Evidence',
  },
  'mass-takedown': {
    steps: [
      signInAsArtist,
      takeDownArtistCatalog,
      openAlerts,
      pressControl('20 releases'),
    ],
    text: 'Show 17 more',
  },
  dismissed: {
    steps: [...createAlertSteps('Low Tide Radio'), pressControl('Dismiss')],
    text: '· Dismissed',
  },
  ended: {
    steps: [
      signInAsArtist,
      runScenario('takedown', 'Glasshouse', 'deezer'),
      runScenario('restore', 'Glasshouse', 'deezer'),
      openAlerts,
      pressControl('See past alerts'),
      pressControl('Glasshouse'),
    ],
    text: 'Problem ended',
  },
  'still-open': {
    steps: [
      changeResponses<AlertGroup>('/alert-groups/*', () => ({ state: 'open' })),
      ...createAlertSteps('Second Moon'),
      pressControl('Dismiss'),
    ],
    text: 'this alert stays open',
  },
  'write-error': {
    steps: [
      ...createAlertSteps('Second Moon'),
      failRequests('/alert-groups/*'),
      pressControl('Dismiss'),
    ],
    text: "Couldn't close the alert",
  },
  extreme: {
    steps: [
      serveLargeRoster,
      serveLongAlert,
      ...createAlertSteps('Low Tide Radio'),
    ],
    text: 'Lighthouse Keeper',
  },
});
