import {
  includesAllOpenAlerts,
  sortGroupsNewestFirst,
  type AlertFilter,
  type AlertGroup,
} from './alert';
import type { QueuedWrite } from './queuedWrite';

/** On a phone whose clock is behind, `phoneTime` can precede the alert. */
export function createGroupReadMark(
  { id, artistId, state, detectedAt }: AlertGroup,
  phoneTime: string,
): QueuedWrite {
  return {
    type: 'markGroupRead',
    group: { id, artistId, state },
    readAt: getLaterTime(phoneTime, detectedAt),
    detectedUntil: detectedAt,
  };
}

/** The writes of "Mark all read". An open alert that `filter` hides stays unread. */
export function createListReadMarks(
  groups: readonly AlertGroup[],
  filter: AlertFilter,
  phoneTime: string,
): QueuedWrite[] {
  const [newestGroup] = sortGroupsNewestFirst(groups);
  if (newestGroup && includesAllOpenAlerts(filter)) {
    const mark = {
      artistId: filter.artistId,
      readAt: getLaterTime(phoneTime, newestGroup.detectedAt),
      detectedUntil: newestGroup.detectedAt,
    };
    return [{ type: 'markAllRead', mark }];
  }
  return groups
    .filter(group => !group.readAt)
    .map(group => createGroupReadMark(group, phoneTime));
}

function getLaterTime(a: string, b: string): string {
  return Date.parse(a) > Date.parse(b) ? a : b;
}
