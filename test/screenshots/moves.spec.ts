import { goOffline } from '../e2e/support/app';
import { captureScreen } from './support/captureScreen';
import { serveLargeRoster, serveLongMove } from './support/extremeData';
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
const detailSteps = [signInAsLabel, openMoves, openMove];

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
