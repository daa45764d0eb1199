import type { ReactElement } from 'react';
import { useReportSyncState, type SyncState } from '../../hooks/useReports';
import { hasUnsavedEdits, type DraftState } from '../../reducers/reportDraft';
import { StateLabel, type StateLabelProps } from '../common/StateLabel';

export const SAVE_STATE_LABELS: Record<SyncState | 'edited', StateLabelProps> =
  {
    edited: {
      label: 'Editing',
      icon: 'pencil-outline',
      color: 'textSecondary',
    },
    syncing: {
      label: 'Saving…',
      icon: 'cloud-upload-outline',
      color: 'textSecondary',
    },
    synced: {
      label: 'Draft saved',
      icon: 'cloud-check-outline',
      color: 'textSecondary',
    },
    queued: {
      label: 'Waiting to sync',
      icon: 'cloud-clock-outline',
      color: 'warning',
    },
    rejected: {
      label: 'Not synced',
      icon: 'cloud-alert-outline',
      color: 'danger',
    },
  };

/** Renders nothing before the draft's first save. */
export function SaveStatus({
  draft,
}: {
  draft: DraftState;
}): ReactElement | null {
  const syncState = useReportSyncState(draft.report.id);
  if (!draft.savedReport) {
    return null;
  }
  return (
    <StateLabel
      {...SAVE_STATE_LABELS[hasUnsavedEdits(draft) ? 'edited' : syncState]}
    />
  );
}
