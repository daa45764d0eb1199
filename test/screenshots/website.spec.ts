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

const ROSTER_ARTIST_COUNT = 200;
const ALBUM_TRACK_COUNT = 60;
const FILE_WITH_PROBLEMS = `UPC,Release Title,Artist,Track Title,ISRC
036000291452,Lost Property,Saffron Transit,Umbrella,USABC2600001
4006381333931,夜行列車,Velvet Atlas,Sleeper,USABC2600002
8.10122E+11,Night Service,Saffron Transit,Depot,USABC2600003`;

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

const addRoster: Step = async page => {
  for (let number = 1; number <= ROSTER_ARTIST_COUNT; number++) {
    await page.request.post('/web/artists', {
      form: { name: `House Band ${number}` },
      maxRedirects: 0,
    });
  }
};

/** Replaces the open release's title and tracks. */
const saveLongAlbum: Step = async page => {
  const form: Record<string, string> = {
    title: LONG_TITLE,
    type: 'album',
    upc: await page.getByLabel('UPC').inputValue(),
    originalDate: '2026',
  };
  for (let number = 1; number <= ALBUM_TRACK_COUNT; number++) {
    form[`track-title-${number}`] = `${RIGHT_TO_LEFT_NAME} ${number}`;
  }
  await page.request.post(page.url(), { form });
  await page.reload();
};

const uploadFileWithProblems: Step = async page => {
  await page.getByLabel(/XLSX file/).setInputFiles({
    name: 'catalog.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(FILE_WITH_PROBLEMS),
  });
  await pressControl('Find releases')(page);
};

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
const problemSteps = [
  ...importSteps,
  followLink('File'),
  uploadFileWithProblems,
];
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
  'no-match': {
    steps: [
      visitWebPage(LABEL_EMAIL, 'artists'),
      visitPath('/web/artists?q=zither'),
    ],
    text: 'No artists match',
  },
  roster: {
    steps: [
      visitWebPage(LABEL_EMAIL, 'artists'),
      addRoster,
      visitPath('/web/artists'),
      followLink('Next page'),
      followLink('New artist'),
    ],
    text: 'First page',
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
  'no-match': {
    steps: [
      visitWebPage(LABEL_EMAIL, 'releases'),
      fillField('Search releases', 'zither'),
      page => page.keyboard.press('Enter'),
    ],
    text: 'No releases match',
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
  'long-album': {
    steps: [...releaseSteps, saveLongAlbum],
    text: 'Track 60',
    isLong: true,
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
  problems: {
    steps: [...problemSteps, page => page.getByText('2 problems').click()],
    text: 'Add it by hand',
    isLong: true,
  },
  invalid: {
    steps: [...problemSteps, pressControl('Import ticked releases')],
    text: 'Nothing was imported yet',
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
  'move-mismatch': {
    steps: [visitWebPage(LABEL_EMAIL, 'alerts'), followLink('Rooms We Rented')],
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
