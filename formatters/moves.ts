import type { FieldChange } from '../model/alert';
import type { Distributor } from '../model/distributor';
import {
  listMovePlatforms,
  type Move,
  type MoveKit,
  type MovePlatform,
} from '../model/move';
import { formatDistributorName } from './distributors';
import {
  formatFact,
  formatRecordings,
  formatReleaseFacts,
  joinLines,
} from './drafts/parts';
import { PLATFORM_NAMES, UNKNOWN_REASON_LABELS } from './platforms';

const DIFFERENCE_NAMES: Partial<Record<FieldChange['field'], string>> = {
  upc: 'UPC',
  isrcs: 'ISRCs',
};

/** "DistroKid to CD Baby" or "Re-upload with CD Baby" */
export function formatMoveRoute(
  move: Move,
  distributors: Distributor[] = [],
): string {
  const oldDistributor = distributors.find(
    ({ id }) => id === move.oldDistributorId,
  );
  const newDistributor = distributors.find(
    ({ id }) => id === move.newDistributorId,
  );
  if (move.reason === 'reupload') {
    return `Re-upload with ${formatDistributorName(newDistributor, 'your distributor')}`;
  }
  return `${formatDistributorName(oldDistributor, 'Switch')} to ${formatDistributorName(newDistributor, 'a new distributor')}`;
}

export function formatMatchCount(move: Move): string {
  const matchedCount = listMovePlatforms(
    move,
    row => row.state === 'matched',
  ).length;
  return `Matched on ${matchedCount} of ${move.platforms.length}`;
}

export function formatMoveKit(kit: MoveKit): string {
  return joinLines(
    formatFact('Artist', kit.artistName),
    formatReleaseFacts(kit),
    formatFact('Tracks', formatRecordings(kit.recordings)),
  );
}

interface PlatformDescription {
  /** The row's second line. */
  summary?: string;
  explanation: string;
  /** Applies only while the move is active. */
  nextStep?: string;
}

export function describeMovePlatform(row: MovePlatform): PlatformDescription {
  const name = PLATFORM_NAMES[row.platform];
  switch (row.state) {
    case 'waiting':
      return describeWaitingPlatform(row, name);
    case 'found':
      return describeFoundPlatform(row, name);
    case 'matched':
      return describeMatchedPlatform(row, name);
    case 'mismatch':
      return {
        summary: `Different ${row.differences.map(({ field }) => DIFFERENCE_NAMES[field] ?? field).join(', ')}`,
        explanation: `The new version on ${name} doesn't match your move kit, so it may lose its play counts.`,
        nextStep: 'Ask your new distributor to correct it.',
      };
  }
}

function describeWaitingPlatform(
  row: MovePlatform,
  name: string,
): PlatformDescription {
  if (row.unknownReason) {
    return {
      summary: UNKNOWN_REASON_LABELS[row.unknownReason],
      explanation: `We have no current result from ${name}.`,
      nextStep: 'If you can see the new version there yourself, confirm it.',
    };
  }
  return {
    summary: row.isOldVersionLive ? 'Old version only' : 'No new version yet',
    explanation: `We haven't seen the new version on ${name}.`,
    nextStep:
      'A platform can reuse the old page for it, so confirm it if that page already names your new distributor or label.',
  };
}

function describeFoundPlatform(
  row: MovePlatform,
  name: string,
): PlatformDescription {
  if (row.unverifiedReason === 'wrong_profile') {
    return {
      summary: "On another artist's profile",
      explanation: `The new version on ${name} isn't on your profile.`,
      nextStep:
        'Ask your new distributor to move it there before you take the old version down.',
    };
  }
  const explanation =
    row.unverifiedReason === 'never_overlapped'
      ? `${name} replaced the old page with a new one, which platforms also do on their own.`
      : `A new version is on ${name}, which shows no UPC or ISRCs to compare.`;
  return {
    summary: 'Open it and confirm',
    explanation,
    nextStep: "Open it and confirm that it's your new upload.",
  };
}

function describeMatchedPlatform(
  row: MovePlatform,
  name: string,
): PlatformDescription {
  if (row.hasIsrcWarning) {
    return {
      summary: 'Different ISRCs',
      explanation: `The new version on ${name} has your UPC but different ISRCs, so its play counts may be lost.`,
    };
  }
  if (row.isConfirmedByUser) {
    return {
      summary: 'Confirmed by you',
      explanation: `You confirmed that the new version is on ${name}.`,
    };
  }
  if (row.isDateUnverifiable) {
    return {
      summary: "Date can't be verified",
      explanation: `The new version's codes match your move kit. ${name} doesn't show the original date, so we couldn't compare it.`,
    };
  }
  return { explanation: `The new version on ${name} matches your move kit.` };
}
