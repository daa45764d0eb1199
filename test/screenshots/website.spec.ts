import assert from 'node:assert';
import type { WebPage } from '../../model/workspace';
import { submitEmail } from '../e2e/support/app';
import { listMail } from '../e2e/support/devConsole';
import { API_URL } from '../e2e/support/environment';
import {
  ARTIST_EMAIL,
  LABEL_EMAIL,
  LAPSED_EMAIL,
  NEW_EMAIL,
  signInOnOtherDevice,
} from '../e2e/support/session';
import { test } from '../e2e/support/test';
import {
  addArtist,
  findImportableReleases,
  openWebsite,
  startTrial,
  verifyEmail,
} from '../e2e/support/website';
import { captureScreen, type Step } from './support/captureScreen';
import {
  LONG_ARTIST_NAME,
  LONG_TITLE,
  RIGHT_TO_LEFT_NAME,
} from './support/extremeData';
import {
  UNKNOWN_ID,
  fillField,
  pressControl,
  runScenario,
  takeDownArtistCatalog,
  visitPath,
} from './support/steps';

test.use({ baseURL: API_URL });

function visitWebPage(email: string, webPage: WebPage): Step {
  return async page =>
    openWebsite(page, await signInOnOtherDevice(email), webPage);
}

function followLink(name: string): Step {
  return pressControl(name, 'link');
}

const openUnsubscribeLink: Step = async page => {
  await runScenario('takedown', 'Glasshouse', 'deezer')(page);
  const [mail] = await listMail(ARTIST_EMAIL);
  const url = mail?.text.match(/http\S+\/unsubscribe\S+/)?.[0];
  assert(url, 'the alert email has no unsubscribe link');
  await page.goto(url);
};

/** Without its Refresh header, the first progress page stays on the screen. */
const freezeImportProgress: Step = page =>
  page.route('**/import/link', async route => {
    const response = await route.fetch();
    await route.fulfill({
      contentType: 'text/html',
      body: await response.body(),
    });
  });

const codeSteps: Step[] = [
  visitPath('/web/sign-in'),
  page => submitEmail(page, ARTIST_EMAIL),
];
const trialSteps = [visitWebPage(NEW_EMAIL, 'plan'), startTrial];
const newArtistSteps: Step[] = [
  ...trialSteps,
  visitPath('/web/artists'),
  page => addArtist(page, 'Saffron Transit'),
];
const importSteps = [...newArtistSteps, visitPath('/web/import')];
const artistSteps = [
  visitWebPage(LABEL_EMAIL, 'artists'),
  followLink('Harbor Lanterns'),
];
const releaseSteps = [
  visitWebPage(LABEL_EMAIL, 'releases'),
  followLink('Second Moon'),
];
const deletionSteps = [
  visitWebPage(ARTIST_EMAIL, 'plan'),
  followLink('Delete my account'),
];

captureScreen('web-sign-in', {
  empty: { steps: [visitPath('/web/sign-in')], text: 'Email me a code' },
  'unknown-account': {
    steps: [
      visitPath('/web/sign-in'),
      page => submitEmail(page, 'unknown@example.com'),
    ],
    text: 'No account',
  },
  'sign-up': {
    steps: [visitPath('/web/sign-up')],
    text: 'Create your account',
  },
  code: { steps: codeSteps, text: 'Check your email' },
  'wrong-code': {
    steps: [...codeSteps, fillField('Code', '482913'), pressControl('Sign in')],
    text: /didn.t match/,
  },
});

captureScreen('web-setup', {
  empty: { steps: [visitWebPage(NEW_EMAIL, 'setup')], text: 'Finish setup' },
  done: { steps: [visitWebPage(ARTIST_EMAIL, 'setup')], text: 'all set' },
  distributor: {
    steps: [...newArtistSteps, visitPath('/web/distributor')],
    text: 'Save and continue',
  },
});

captureScreen('web-plan', {
  empty: { steps: [visitWebPage(NEW_EMAIL, 'plan')], text: 'Start free trial' },
  trial: { steps: [...trialSteps, visitPath('/web/plan')], text: 'days left' },
  content: { steps: [visitWebPage(LABEL_EMAIL, 'plan')], text: 'Active' },
  'read-only': {
    steps: [visitWebPage(LAPSED_EMAIL, 'plan')],
    text: 'Canceled',
  },
  deletion: { steps: deletionSteps, text: 'Type DELETE' },
  'deletion-pending': {
    steps: [
      ...deletionSteps,
      fillField('Type DELETE to confirm', 'DELETE'),
      pressControl('Delete my account'),
      page => verifyEmail(page, ARTIST_EMAIL),
    ],
    text: 'Cancel deletion',
  },
});

captureScreen('web-artists', {
  content: {
    steps: [visitWebPage(LABEL_EMAIL, 'artists')],
    text: 'Harbor Lanterns',
  },
  empty: {
    steps: [...trialSteps, visitPath('/web/artists')],
    text: 'Whose music',
  },
  'read-only': {
    steps: [visitWebPage(LAPSED_EMAIL, 'artists')],
    text: 'read-only',
  },
  detail: { steps: artistSteps, text: 'Profile links', isLong: true },
  remove: {
    steps: [...artistSteps, followLink('Remove artist')],
    text: 'We stop watching',
  },
  'remove-profile': {
    steps: [...artistSteps, followLink('Remove Spotify profile')],
    text: 'We stop watching',
  },
  extreme: {
    steps: [
      visitWebPage(ARTIST_EMAIL, 'artists'),
      page => addArtist(page, LONG_ARTIST_NAME),
      visitPath('/web/artists'),
      page => addArtist(page, RIGHT_TO_LEFT_NAME),
      visitPath('/web/artists'),
    ],
    text: RIGHT_TO_LEFT_NAME,
  },
});

captureScreen('web-releases', {
  content: {
    steps: [visitWebPage(LABEL_EMAIL, 'releases')],
    text: 'Low Tide Radio',
  },
  empty: {
    steps: [...newArtistSteps, visitPath('/web/releases')],
    text: 'No releases imported yet',
  },
  'read-only': {
    steps: [visitWebPage(LAPSED_EMAIL, 'releases')],
    text: 'read-only',
  },
  edit: { steps: releaseSteps, text: 'Save changes', isLong: true },
  invalid: {
    steps: [
      ...releaseSteps,
      fillField('UPC', '123'),
      pressControl('Save changes'),
    ],
    text: 'digits',
  },
  add: {
    steps: [...importSteps, followLink('Add a release by hand')],
    text: 'Release title',
  },
  remove: {
    steps: [...releaseSteps, followLink('Remove release')],
    text: 'We stop watching',
  },
  extreme: {
    steps: [
      ...releaseSteps,
      fillField('Release title', LONG_TITLE),
      pressControl('Save changes'),
    ],
    text: 'Lighthouse Keeper',
  },
});

captureScreen('web-import', {
  link: { steps: importSteps, text: 'Artist or album link' },
  upcs: { steps: [...importSteps, followLink('UPC list')], text: 'barcode' },
  file: {
    steps: [...importSteps, followLink('File')],
    text: 'Download the template',
  },
  loading: {
    steps: [...importSteps, freezeImportProgress, findImportableReleases],
    text: 'Finding your releases',
  },
  preview: {
    steps: [...importSteps, findImportableReleases],
    text: 'Which of these are yours?',
  },
  result: {
    steps: [
      ...importSteps,
      findImportableReleases,
      pressControl('Import ticked releases'),
    ],
    text: '6 releases imported',
  },
  error: {
    steps: [
      runScenario('outage', 'Glasshouse'),
      ...importSteps,
      findImportableReleases,
    ],
    text: 'The import didn’t finish',
  },
});

captureScreen('web-alerts', {
  content: { steps: [visitWebPage(LABEL_EMAIL, 'alerts')], text: 'Unread' },
  empty: {
    steps: [visitWebPage(ARTIST_EMAIL, 'alerts')],
    text: 'No open alerts',
  },
  takedown: {
    steps: [visitWebPage(LABEL_EMAIL, 'alerts'), followLink('Low Tide Radio')],
    text: 'Evidence',
  },
  'detail-change': {
    steps: [visitWebPage(LABEL_EMAIL, 'alerts'), followLink('Second Moon')],
    text: 'Evidence',
  },
  'wrong-credit': {
    steps: [visitWebPage(LABEL_EMAIL, 'alerts'), followLink('Midnight Drive')],
    text: 'Evidence',
  },
  'mass-takedown': {
    steps: [
      takeDownArtistCatalog,
      visitWebPage(ARTIST_EMAIL, 'alerts'),
      followLink('20 releases'),
    ],
    text: 'Evidence',
  },
  'email-link': {
    steps: [visitPath(`/open/alert-groups/${UNKNOWN_ID}`)],
    text: 'Open your alert',
  },
  unsubscribe: { steps: [openUnsubscribeLink], text: 'Turn off email alerts?' },
  unsubscribed: {
    steps: [openUnsubscribeLink, pressControl('Turn off')],
    text: 'Email alerts are off',
  },
});

captureScreen('web-error', {
  'not-found': { steps: [visitPath('/web/unknown')], text: /find|found/ },
});
