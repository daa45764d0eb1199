import {
  REPORT_STEPS,
  type Report,
  type ReportDelivery,
  type ReportFacts,
  type ReportScope,
  type ReportText,
} from '../model/report';
import { changeScope } from '../model/drafts/reportCreation';
import type { ReportCatalog } from '../model/drafts/reportSources';

export interface DraftState {
  report: Report;
  /** The version that was last handed to the write queue. Undefined before the first save. */
  savedReport: Report | undefined;
}

export type DraftEdit =
  | {
      type: 'changeScope';
      changes: Partial<ReportScope>;
      catalog: ReportCatalog;
    }
  | { type: 'changeFacts'; changes: ReportFacts }
  | { type: 'changeDelivery'; changes: Partial<ReportDelivery> }
  | { type: 'editText'; changes: Partial<ReportText> };

type DraftAction = DraftEdit | { type: 'markSaved'; report: Report };

export function reduceDraft(
  state: DraftState,
  action: DraftAction,
): DraftState {
  return action.type === 'markSaved'
    ? { report: action.report, savedReport: action.report }
    : { ...state, report: applyEdit(state.report, action) };
}

/** A report that was never saved holds no typed text, so closing it leaves no draft. */
export function hasUnsavedEdits({ report, savedReport }: DraftState): boolean {
  return savedReport !== undefined && savedReport !== report;
}

/** Entering the review step takes `generatedText`, unless the user has edited the text. */
export function moveToStep(
  report: Report,
  step: number,
  generatedText: ReportText,
): Report {
  const shouldRegenerate =
    step === REPORT_STEPS.review && report.step < step && !report.isBodyEdited;
  return {
    ...report,
    ...(shouldRegenerate ? generatedText : {}),
    step,
    state: step === REPORT_STEPS.send ? 'ready' : 'draft',
  };
}

function applyEdit(report: Report, edit: DraftEdit): Report {
  switch (edit.type) {
    case 'changeScope':
      return changeScope(report, edit.changes, edit.catalog);
    case 'changeFacts':
      return { ...report, facts: { ...report.facts, ...edit.changes } };
    case 'changeDelivery':
      return { ...report, ...edit.changes };
    case 'editText':
      return { ...report, ...edit.changes, isBodyEdited: true };
  }
}
