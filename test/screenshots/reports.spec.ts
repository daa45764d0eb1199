import type { Report } from '../../model/report';
import { goOffline, switchArtist } from '../e2e/support/app';
import {
  continueToStep,
  draftMissingReleaseReport,
  fillCopyFacts,
  startCopyNotice,
} from '../e2e/support/reports';
import { captureScreen, type Step } from './support/captureScreen';
import { LONG_TITLE, serveExtremeReports } from './support/extremeData';
import { changeListItems } from './support/responses';
import {
  createContentStates,
  createFallbackStates,
  fillField,
  pressControl,
  runScenario,
  signInAsArtist,
  signInAsLabel,
  signInReadOnly,
  visitPath,
  visitRelease,
} from './support/steps';

const REPORTS_GLOB = '/artists/*/reports*';
const openReports = visitPath('/tools/reports');
const pressContinue = pressControl('Continue');
const kindSteps = [signInAsArtist, openReports, pressControl('Start report')];
const reviewSteps = [
  signInAsArtist,
  visitRelease('Glasshouse'),
  draftMissingReleaseReport,
];
const copySteps = [signInAsArtist, visitRelease('Glasshouse'), startCopyNotice];
const sentReportSteps = [openReports, pressControl('Half Light')];

/** Starts a report from one of the label's alerts and continues to `lastStep`. */
function createAlertReportSteps(alertTitle: string, lastStep: number): Step[] {
  const continueWizard: Step = async page => {
    for (let step = 2; step <= lastStep; step++) {
      await continueToStep(page, step);
    }
  };
  return [
    signInAsLabel,
    visitPath('/alerts'),
    pressControl(alertTitle),
    pressControl('Start report'),
    continueWizard,
  ];
}

captureScreen('reports', {
  ...createContentStates({ steps: [openReports], text: 'Half Light' }),
  ...createFallbackStates(REPORTS_GLOB, [openReports]),
  empty: { steps: [signInAsArtist, openReports], text: 'No reports yet' },
  deleted: {
    steps: [signInAsLabel, openReports, pressControl('Delete draft')],
    text: 'Draft deleted.',
  },
  extreme: {
    steps: [signInAsLabel, serveExtremeReports, openReports],
    text: 'Lighthouse Keeper',
  },
});

captureScreen('report-wizard', {
  ...createFallbackStates(REPORTS_GLOB, [
    visitRelease('Undertow'),
    pressControl('Start report'),
  ]),
  kind: { steps: kindSteps, text: 'What went wrong?' },
  scope: { steps: createAlertReportSteps('3 releases', 1), text: 'Step 1' },
  'scope-invalid': {
    steps: [...kindSteps, pressControl('Missing release'), pressContinue],
    text: 'to continue',
  },
  'scope-wrong-profile': {
    steps: createAlertReportSteps('Midnight Drive', 1),
    text: 'Step 1',
  },
  'release-sheet': {
    steps: [
      ...kindSteps,
      pressControl('Missing release'),
      pressControl('Choose a release'),
    ],
    text: 'Slow Comet',
  },
  'facts-missing-release': {
    steps: createAlertReportSteps('Half Light', 2),
    text: 'Draft saved',
  },
  'facts-wrong-profile': {
    steps: createAlertReportSteps('Midnight Drive', 2),
    text: 'Draft saved',
  },
  'facts-wrong-details': {
    steps: createAlertReportSteps('Second Moon', 2),
    text: 'Draft saved',
  },
  'facts-copy': {
    steps: [...copySteps, fillCopyFacts],
    text: 'Sworn statements',
    isLong: true,
  },
  'facts-invalid': {
    steps: [...copySteps, pressContinue],
    text: 'to continue',
    isLong: true,
  },
  review: { steps: reviewSteps, text: 'Draft saved' },
  'review-form': {
    steps: createAlertReportSteps('Second Moon', 3),
    text: 'Draft saved',
  },
  'review-takedown': {
    steps: createAlertReportSteps('3 releases', 3),
    text: 'Draft saved',
    isLong: true,
  },
  'review-wrong-profile': {
    steps: createAlertReportSteps('Midnight Drive', 3),
    text: 'Draft saved',
  },
  'review-copy': {
    steps: [...copySteps, fillCopyFacts, pressContinue],
    text: 'Step 3',
    isLong: true,
  },
  'rewrite-sheet': {
    steps: [
      ...reviewSteps,
      fillField('Message', 'Please restore Glasshouse.'),
      pressControl(/^Back$/),
      pressContinue,
    ],
    text: 'Rewrite the draft?',
  },
  'problem-ended': {
    steps: [
      signInAsLabel,
      runScenario('restore', 'Low Tide Radio', 'deezer'),
      openReports,
      pressControl('Low Tide Radio'),
    ],
    text: 'The problem has ended.',
  },
  'review-invalid': {
    steps: [...reviewSteps, fillField('To', 'support'), pressContinue],
    text: 'to continue',
  },
  send: { steps: [...reviewSteps, pressContinue], text: 'Open in mail app' },
  'send-form': {
    steps: createAlertReportSteps('Second Moon', 4),
    text: 'Draft saved',
  },
  offline: {
    steps: [...reviewSteps, goOffline, pressContinue],
    text: 'Waiting to sync',
  },
  'read-only': {
    steps: [signInReadOnly, openReports, pressControl('Low Tide Radio')],
    text: 'work on this report',
  },
});

captureScreen('sent-report', {
  ...createContentStates({
    steps: sentReportSteps,
    text: 'Time to follow up.',
  }),
  waiting: {
    steps: [signInAsLabel, openReports, pressControl('3 releases')],
    text: 'What you sent',
  },
  fixed: {
    steps: [
      signInAsLabel,
      openReports,
      page => switchArtist(page, 'North of June'),
      pressControl('Field Notes'),
    ],
    text: 'The problem has ended.',
  },
  'follow-up': {
    steps: [
      signInAsLabel,
      ...sentReportSteps,
      pressControl('Draft a follow-up'),
    ],
    text: 'Send a follow-up',
  },
  closed: {
    steps: [
      signInAsLabel,
      ...sentReportSteps,
      pressControl('Close report'),
      pressControl('Close it'),
    ],
    text: 'You closed this report.',
  },
  extreme: {
    steps: [
      signInAsLabel,
      changeListItems<Report>(REPORTS_GLOB, () => ({
        releaseTitle: LONG_TITLE,
        coverUrl: undefined,
      })),
      openReports,
      pressControl('Follow up'),
    ],
    text: 'Time to follow up.',
  },
  'close-sheet': {
    steps: [signInAsLabel, ...sentReportSteps, pressControl('Close report')],
    text: 'Close this report?',
  },
});
