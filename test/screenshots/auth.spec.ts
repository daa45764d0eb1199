import { getText, goOffline, submitEmail } from '../e2e/support/app';
import { ARTIST_EMAIL, LAPSED_EMAIL, NEW_EMAIL } from '../e2e/support/session';
import { resetServer } from '../e2e/support/devConsole';
import { captureScreen, type Step } from './support/captureScreen';
import {
  changeAccount,
  failRequests,
  stallRequests,
} from './support/responses';
import {
  fillField,
  pressControl,
  signInAs,
  signInAsLabel,
  visitPath,
  waitForText,
} from './support/steps';

const launchApp = visitPath('/');
const codeEntrySteps: Step[] = [
  launchApp,
  page => submitEmail(page, ARTIST_EMAIL),
  waitForText('Check your email'),
];
const enterWrongCode = fillField('Sign-in code', '482913');
const setupSteps = [
  signInAs(NEW_EMAIL),
  launchApp,
  waitForText('Finish setup'),
];

const exhaustAttempts: Step = async page => {
  for (const text of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await getText(page, text).waitFor();
    await pressControl('Sign in')(page);
  }
};

captureScreen('sign-in', {
  empty: { steps: [launchApp], text: 'Email me a code' },
  invalid: {
    steps: [launchApp, page => submitEmail(page, 'juniper')],
    text: 'Enter your email address',
  },
  'unknown-account': {
    steps: [launchApp, page => submitEmail(page, 'unknown@example.com')],
    text: 'No account found',
  },
  error: {
    steps: [
      failRequests('/auth/code/request'),
      launchApp,
      page => submitEmail(page, ARTIST_EMAIL),
    ],
    text: "Couldn't send the code",
  },
  offline: { steps: [launchApp, goOffline], text: 'Offline' },
  'session-ended': {
    steps: [signInAsLabel, resetServer, launchApp],
    text: 'Your session ended',
  },
});

captureScreen('code-entry', {
  empty: { steps: codeEntrySteps, text: 'Send a new code' },
  'wrong-code': {
    steps: [...codeEntrySteps, enterWrongCode],
    text: "Code didn't match",
  },
  resent: {
    steps: [...codeEntrySteps, pressControl('Send a new code')],
    text: 'We sent a new code',
  },
  locked: {
    steps: [...codeEntrySteps, enterWrongCode, exhaustAttempts],
    text: 'No tries left until',
  },
  offline: { steps: [...codeEntrySteps, goOffline], text: 'Offline' },
});

captureScreen('workspace', {
  loading: {
    steps: [signInAsLabel, stallRequests('/workspace'), launchApp],
    text: 'Loading',
  },
  error: {
    steps: [signInAsLabel, failRequests('/workspace'), launchApp],
    text: "Couldn't load",
  },
});

captureScreen('finish-setup', {
  empty: { steps: setupSteps, text: 'Four quick steps' },
  partial: {
    steps: [
      changeAccount({ planName: 'Artist', planStatus: 'active' }),
      ...setupSteps,
    ],
    text: 'Three more steps',
  },
  'plan-ended': { steps: [signInAs(LAPSED_EMAIL), launchApp], text: 'CD Baby' },
  offline: { steps: [...setupSteps, goOffline], text: 'Offline' },
});
