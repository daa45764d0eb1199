import { useEffect, useEffectEvent, useReducer } from 'react';
import { AppState } from 'react-native';
import type { Report } from '../model/report';
import {
  hasUnsavedEdits,
  reduceDraft,
  type DraftEdit,
  type DraftState,
} from '../reducers/reportDraft';
import { useReportWrites } from './useReports';

interface ReportDraft {
  draft: DraftState;
  editDraft(edit: DraftEdit): void;
  saveDraft(report: Report): void;
}

/** Holds a report while it is edited. Edits are also saved on unmount and when the app is left. */
export function useReportDraft(initialDraft: DraftState): ReportDraft {
  const { saveReport } = useReportWrites();
  const [draft, dispatch] = useReducer(reduceDraft, initialDraft);

  function saveDraft(report: Report): void {
    saveReport(report);
    dispatch({ type: 'markSaved', report });
  }

  const saveEdits = useEffectEvent(() => {
    if (hasUnsavedEdits(draft)) {
      saveDraft(draft.report);
    }
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => saveEdits());
    return () => {
      subscription.remove();
      saveEdits();
    };
  }, []);

  return { draft, editDraft: dispatch, saveDraft };
}
