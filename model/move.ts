import moment from 'moment';
import type { PlatformCode } from './platform';
import type { Schemas } from './schemas';

export type Move = Schemas['Move'];
export type MoveReason = Schemas['MoveReason'];
export type MoveCreation = Schemas['MoveCreation'];
export type MoveKit = Schemas['MoveKit'];
export type MovePlatform = Schemas['MovePlatform'];
export type MovePlatformState = Schemas['MovePlatformState'];

/** Distributors quote up to 14 days for a delivery. */
export const DELIVERY_LEAD_TIME_DAYS = 14;

export function isMoveActive({ state }: Move): boolean {
  return state !== 'canceled' && state !== 'done';
}

/** Whether nothing is left to wait for or correct. */
export function isMoveComplete({ verdict }: Move): boolean {
  return verdict === 'ready' || verdict === 'old_version_removed';
}

export function findActiveMove(
  moves: Move[],
  releaseId: string | undefined,
): Move | undefined {
  return moves.find(move => move.releaseId === releaseId && isMoveActive(move));
}

export function sortActiveMovesFirst(moves: Move[]): Move[] {
  return [...moves].sort(
    (a, b) => Number(isMoveActive(b)) - Number(isMoveActive(a)),
  );
}

export function listMovePlatforms(
  { platforms }: Move,
  predicate: (row: MovePlatform) => boolean,
): PlatformCode[] {
  return platforms.filter(predicate).map(row => row.platform);
}

export function sortPlatformsByState(
  { platforms }: Move,
  stateOrder: MovePlatformState[],
): MovePlatform[] {
  return stateOrder.flatMap(state =>
    platforms.filter(row => row.state === state),
  );
}

export function canConfirmPlatform(
  move: Move,
  { state }: MovePlatform,
): boolean {
  return isMoveActive(move) && (state === 'waiting' || state === 'found');
}

/** Returns a local calendar date in the form YYYY-MM-DD. */
export function getDateFromToday(dayCount: number): string {
  return moment().add(dayCount, 'days').format('YYYY-MM-DD');
}
