import type { Move, MovePlatform } from '../../model/move';
import { goOffline } from '../e2e/support/app';
import { captureScreen, type Step } from './support/captureScreen';
import { serveLargeRoster, serveLongMove } from './support/extremeData';
import { changeResponses, failRequests } from './support/responses';
import {
  UNKNOWN_ID,
  createContentStates,
  createFallbackStates,
  pressControl,
  signInAsArtist,
  signInAsLabel,
  visitPath,
  visitRelease,
  waitForText,
} from './support/steps';

const openMoves = visitPath('/tools/moves');
const startMove = pressControl('Start move');
const openMove = pressControl('Rooms We Rented');
const formSteps = [
  signInAsArtist,
  visitRelease('Glasshouse'),
  startMove,
  waitForText('Expected date'),
];
const chooseDistributor: Step = page =>
  page.getByLabel('New distributor').selectOption('CD Baby');
const detailSteps = [signInAsLabel, openMoves, openMove];

function serveMatchedMove(
  verdict: Move['verdict'],
  spotifyChanges: Partial<MovePlatform> = {},
): Step {
  return changeResponses<Move>('/moves/*', ({ platforms }) => ({
    state: 'matched',
    verdict,
    platforms: platforms.map(row => ({
      ...row,
      state: 'matched',
      ...(row.platform === 'spotify' && spotifyChanges),
    })),
  }));
}

captureScreen('moves', {
  ...createContentStates({ steps: [openMoves], text: 'DistroKid to CD Baby' }),
  ...createFallbackStates('/artists/*/moves*', [openMoves]),
  empty: { steps: [signInAsArtist, openMoves], text: 'No moves yet' },
});

captureScreen('move-form', {
  ...createFallbackStates('/distributors*', [openMoves, startMove]),
  content: { steps: formSteps, text: 'Start a move' },
  invalid: {
    steps: [
      signInAsArtist,
      openMoves,
      startMove,
      waitForText('Expected date'),
      startMove,
    ],
    text: 'Start a move',
  },
  conflict: {
    steps: [
      signInAsLabel,
      openMoves,
      startMove,
      pressControl('Choose a release'),
      pressControl('Rooms We Rented', 'radio'),
    ],
    text: 'Open that move',
  },
  'write-error': {
    steps: [failRequests('/moves'), ...formSteps, chooseDistributor, startMove],
    text: "Couldn't start the move",
  },
  'date-sheet': {
    steps: [...formSteps, pressControl('Expected date')],
    text: 'Done',
  },
  offline: {
    steps: [...formSteps, goOffline],
    text: 'Go online to start a move',
  },
});

captureScreen('move-detail', {
  ...createContentStates({ steps: [openMoves, openMove], text: 'Move kit' }),
  ...createFallbackStates('/moves/*', [visitPath(`/moves/${UNKNOWN_ID}`)]),
  started: {
    steps: [...formSteps, chooseDistributor, startMove],
    text: 'Move kit',
  },
  ready: {
    steps: [serveMatchedMove('ready'), ...detailSteps],
    text: 'Ready to take the old version down.',
  },
  'isrc-warning': {
    steps: [
      serveMatchedMove('isrc_warning', { hasIsrcWarning: true }),
      ...detailSteps,
    ],
    text: 'Play counts may be lost.',
  },
  canceled: {
    steps: [
      ...detailSteps,
      pressControl('Cancel move'),
      pressControl('Stop watching'),
    ],
    text: 'You canceled this move',
  },
  'mismatch-sheet': {
    steps: [...detailSteps, pressControl('TIDAL')],
    text: 'Open on TIDAL',
  },
  'found-sheet': {
    steps: [...detailSteps, pressControl('YouTube Music')],
    text: 'I see the new version',
  },
  'finish-sheet': {
    steps: [...detailSteps, pressControl('Finish move')],
    text: 'Finish anyway',
  },
  'cancel-sheet': {
    steps: [...detailSteps, pressControl('Cancel move')],
    text: 'Cancel this move?',
  },
  finished: {
    steps: [
      ...detailSteps,
      pressControl('Finish move'),
      pressControl('Finish anyway'),
    ],
    text: 'You finished this move',
  },
  extreme: {
    steps: [
      serveLargeRoster,
      serveLongMove,
      ...detailSteps,
      pressControl('9 tracks'),
      pressControl('The order of steps'),
    ],
    text: 'Lighthouse Keeper',
    isLong: true,
  },
});
