import { captureScreen, type Step } from './support/captureScreen';
import { pressControl, signInAsArtist, visitPath } from './support/steps';

const corruptStoredQueue: Step = page =>
  page.evaluate(() => {
    const { accountId } = JSON.parse(localStorage.getItem('credentials') ?? '');
    localStorage.setItem(`account/${accountId}/writes`, '{');
  });

// The preview's crash reporter raises a page error, which would fail the test.
const silenceCrashReports: Step = page =>
  page.addInitScript(() => {
    window.reportError = () => {};
  });

const unreadableSteps = [
  silenceCrashReports,
  signInAsArtist,
  visitPath('/'),
  corruptStoredQueue,
  visitPath('/'),
];

captureScreen('unreadable-writes', {
  error: { steps: unreadableSteps, text: "Couldn't read your offline changes" },
  'retry-failed': {
    steps: [...unreadableSteps, pressControl('Try again')],
    text: "Still couldn't read them",
  },
  'erase-warning': {
    steps: [...unreadableSteps, pressControl('Continue without them')],
    text: 'Erase your offline changes?',
  },
});
