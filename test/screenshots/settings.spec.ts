import moment from 'moment';
import {
  addVirtualAuthenticator,
  denyNotifications,
  goOffline,
} from '../e2e/support/app';
import { captureScreen } from './support/captureScreen';
import { serveLargeRoster } from './support/extremeData';
import { changeAccount, failRequests } from './support/responses';
import {
  createContentStates,
  createFallbackStates,
  fillField,
  pressControl,
  signInAsLabel,
  visitPath,
  waitForText,
} from './support/steps';

const openSettings = visitPath('/settings');
const openPlan = visitPath('/plan');
const settingsSteps = [signInAsLabel, openSettings, waitForText('DistroKid')];
const platformsSteps = [openSettings, pressControl('Monitored platforms')];
const passkeysSteps = [openSettings, pressControl('Passkeys')];
const addedPasskeySteps = [
  signInAsLabel,
  addVirtualAuthenticator,
  ...passkeysSteps,
  pressControl('Add a passkey'),
  waitForText('not used yet'),
];
const deletionSteps = [
  signInAsLabel,
  openPlan,
  pressControl('Delete my account'),
];
const typeConfirmation = fillField('Type DELETE to confirm', 'DELETE');

captureScreen('settings', {
  ...createContentStates({ steps: [openSettings], text: 'DistroKid' }),
  saved: {
    steps: [
      ...settingsSteps,
      page => page.getByLabel('Distributor').selectOption('CD Baby'),
    ],
    text: 'Saved.',
  },
  'push-denied': {
    steps: [
      ...settingsSteps,
      denyNotifications,
      pressControl('Email alerts', 'switch'),
      pressControl('Push alerts', 'switch'),
    ],
    text: 'Allow notifications in system settings',
  },
  'sign-out-sheet': {
    steps: [
      ...settingsSteps,
      goOffline,
      pressControl('Email alerts', 'switch'),
      pressControl('Sign out'),
    ],
    text: 'Sign out anyway',
  },
  extreme: {
    steps: [serveLargeRoster, ...settingsSteps],
    text: 'Philharmonic',
  },
});

captureScreen('platforms', {
  ...createContentStates({
    steps: platformsSteps,
    text: 'Its history is kept',
  }),
  'write-error': {
    steps: [
      signInAsLabel,
      failRequests('/artists/*'),
      ...platformsSteps,
      pressControl('Pandora', 'switch'),
    ],
    text: "Couldn't change the platforms",
  },
});

captureScreen('passkeys', {
  ...createFallbackStates('/passkeys*', passkeysSteps),
  empty: { steps: [signInAsLabel, ...passkeysSteps], text: 'No passkeys yet' },
  content: { steps: addedPasskeySteps, text: 'Passkey added.' },
  'remove-sheet': {
    steps: [...addedPasskeySteps, pressControl('Remove')],
    text: 'Remove this passkey?',
  },
  offline: { steps: [...addedPasskeySteps, goOffline], text: 'Offline' },
});

captureScreen('plan', {
  ...createContentStates({ steps: [openPlan], text: 'Manage on website' }),
  trial: {
    steps: [
      signInAsLabel,
      changeAccount({
        planName: 'Trial',
        planStatus: 'trial',
        trialEndsAt: moment().add(9, 'days').toISOString(),
      }),
      openPlan,
    ],
    text: 'Trial ends',
  },
  'past-due': {
    steps: [signInAsLabel, changeAccount({ planStatus: 'past_due' }), openPlan],
    text: 'Manage on website',
  },
});

captureScreen('delete-account', {
  empty: { steps: deletionSteps, text: 'Type DELETE' },
  confirmed: {
    steps: [...deletionSteps, typeConfirmation],
    text: 'That matches.',
  },
  'write-error': {
    steps: [
      failRequests('/account/deletion'),
      ...deletionSteps,
      typeConfirmation,
      pressControl('Delete account'),
    ],
    text: "Couldn't request deletion. Nothing was changed. Try again.",
  },
  offline: {
    steps: [...deletionSteps, goOffline],
    text: 'Go online to delete',
  },
});
