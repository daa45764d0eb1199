import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import type { Report } from '../model/report';
import { useReportWrites } from './useReports';

interface DraftDeletion {
  /** The last deleted draft, until the user restores it or leaves the screen. */
  deletedDraft: Report | undefined;
  deleteDraft(report: Report): void;
  restoreDraft(report: Report): void;
}

export function useDraftDeletion(): DraftDeletion {
  const { saveReport, deleteReport } = useReportWrites();
  const [deletedDraft, setDeletedDraft] = useState<Report>();
  useFocusEffect(useCallback(() => () => setDeletedDraft(undefined), []));

  function deleteDraft(report: Report): void {
    deleteReport(report.id);
    setDeletedDraft(report);
  }

  // The server never accepts a deleted ID again.
  function restoreDraft(report: Report): void {
    saveReport({ ...report, id: createUuid() });
    setDeletedDraft(undefined);
  }

  return { deletedDraft, deleteDraft, restoreDraft };
}
