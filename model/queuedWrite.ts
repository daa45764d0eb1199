import type { AlertGroup } from './alert';
import type { Artist } from './artist';
import { isReportUnsent, type Report } from './report';
import type { Schemas } from './schemas';
import type { PrefsUpdate, Workspace } from './workspace';

/** A write that works offline. This type is also the storage format of the queue. */
export type QueuedWrite =
  | {
      type: 'markGroupRead';
      group: Pick<AlertGroup, 'id' | 'artistId' | 'state'>;
      readAt: string;
      /** Absent from writes stored by version 1.0.0. */
      detectedUntil?: string;
    }
  | { type: 'markAllRead'; mark: Schemas['BulkReadMark'] }
  | { type: 'saveReport'; report: Report }
  | { type: 'deleteReport'; reportId: string }
  | { type: 'updatePrefs'; changes: PrefsUpdate };

export function getWrittenReportId(write: QueuedWrite): string | undefined {
  switch (write.type) {
    case 'saveReport':
      return write.report.id;
    case 'deleteReport':
      return write.reportId;
    default:
      return undefined;
  }
}

/**
 * Drops the earlier saves of the same draft, except a first write, which may be in flight.
 * The save of a sent report stays, because the server closes only a sent report.
 */
export function appendWrite(
  pendingWrites: QueuedWrite[],
  write: QueuedWrite,
): QueuedWrite[] {
  const isReplaced = (pending: QueuedWrite): boolean =>
    pending.type === 'saveReport' &&
    pending.report.id === getWrittenReportId(write) &&
    isReportUnsent(pending.report);
  const keptWrites = pendingWrites.filter(
    (pending, index) => index === 0 || !isReplaced(pending),
  );
  return [...keptWrites, write];
}

export function applyWriteToWorkspace(
  workspace: Workspace,
  write: QueuedWrite,
): Workspace {
  if (write.type === 'updatePrefs') {
    return { ...workspace, prefs: { ...workspace.prefs, ...write.changes } };
  }
  return {
    ...workspace,
    artists: workspace.artists.map(artist => applyWriteToArtist(artist, write)),
  };
}

function applyWriteToArtist(artist: Artist, write: QueuedWrite): Artist {
  if (write.type === 'markAllRead' && coversArtist(write.mark, artist.id)) {
    return { ...artist, unreadAlertCount: 0 };
  }
  if (
    write.type === 'markGroupRead' &&
    write.group.artistId === artist.id &&
    write.group.state === 'open'
  ) {
    return {
      ...artist,
      unreadAlertCount: Math.max(0, artist.unreadAlertCount - 1),
    };
  }
  return artist;
}

export function applyWriteToAlertGroup(
  group: AlertGroup,
  write: QueuedWrite,
): AlertGroup {
  if (group.readAt) {
    return group;
  }
  if (write.type === 'markGroupRead' && write.group.id === group.id) {
    return { ...group, readAt: write.readAt };
  }
  if (
    write.type === 'markAllRead' &&
    coversArtist(write.mark, group.artistId) &&
    Date.parse(group.detectedAt) <= Date.parse(write.mark.detectedUntil)
  ) {
    return { ...group, readAt: write.mark.readAt };
  }
  return group;
}

export function applyWriteToReports(
  reports: Report[],
  write: QueuedWrite,
  artistId: string,
): Report[] {
  const otherReports = reports.filter(
    report => report.id !== getWrittenReportId(write),
  );
  if (write.type === 'saveReport' && write.report.artistId === artistId) {
    return [write.report, ...otherReports];
  }
  return otherReports;
}

function coversArtist(
  mark: Schemas['BulkReadMark'],
  artistId: string,
): boolean {
  return mark.artistId === undefined || mark.artistId === artistId;
}
