import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSession } from '../contexts/SessionContext';
import type { AlertFilter, AlertGroup } from '../model/alert';
import { createGroupReadMark, createListReadMarks } from '../model/readMarks';

/** Marks a displayed group as read, and again when a newer alert joins it. */
export function useMarkGroupRead(group: AlertGroup): void {
  const { writeQueue } = useSession();
  const isFocused = useIsFocused();
  const markRead = useEffectEvent(() => {
    if (isFocused && !group.readAt) {
      writeQueue.enqueue(createGroupReadMark(group, new Date().toISOString()));
    }
  });
  // `readAt` is no dependency, because a rejected mark would then be enqueued endlessly.
  useEffect(() => markRead(), [group.id, group.detectedAt, isFocused]);
}

/** Returns a function that marks the groups listed under `filter` as read. */
export function useMarkListRead(
  filter: AlertFilter,
): (groups: readonly AlertGroup[]) => void {
  const { writeQueue } = useSession();
  return groups => {
    createListReadMarks(groups, filter, new Date().toISOString()).forEach(
      write => writeQueue.enqueue(write),
    );
    AccessibilityInfo.announceForAccessibility('Marked as read');
  };
}
