import {
  includesAllOpenAlerts,
  sortGroupsNewestFirst,
  type AlertFilter,
  type AlertGroup,
} from './alert';
import type { QueuedWrite } from './queuedWrite';

export function createGroupReadMark(
  { id, artistId, state }: AlertGroup,
  readAt: string,
): QueuedWrite {
  return { type: 'markGroupRead', group: { id, artistId, state }, readAt };
}

/** The writes of "Mark all read". An open alert that `filter` hides stays unread. */
export function createListReadMarks(
  groups: readonly AlertGroup[],
  filter: AlertFilter,
  readAt: string,
): QueuedWrite[] {
  const [newestGroup] = sortGroupsNewestFirst(groups);
  if (newestGroup && includesAllOpenAlerts(filter)) {
    const mark = {
      artistId: filter.artistId,
      readAt,
      detectedUntil: newestGroup.detectedAt,
    };
    return [{ type: 'markAllRead', mark }];
  }
  return groups
    .filter(group => !group.readAt)
    .map(group => createGroupReadMark(group, readAt));
}
