import { useState } from 'react';
import { draftReport } from '../formatters/drafts/report';
import { REPORT_STEPS, type Report } from '../model/report';
import type {
  ReportCatalog,
  ReportSources,
} from '../model/drafts/reportSources';
import {
  validateStep,
  type ReportErrors,
} from '../model/drafts/reportValidation';
import {
  moveToStep,
  type DraftEdit,
  type DraftState,
} from '../reducers/reportDraft';
import { useReportDraft } from './useReportDraft';
import { useReportEvidence } from './useReportSources';

export interface StepProps {
  report: Report;
  sources: ReportSources;
  /** Empty until the user tries to continue. */
  errors: ReportErrors;
  onEdit(edit: DraftEdit): void;
}

interface ReportWizard {
  draft: DraftState;
  stepProps: StepProps;
  /** The draft cannot be written yet, because the evidence that it quotes is loading. */
  isWaitingForEvidence: boolean;
  /** The user entered the review step with edited text, which is kept until they answer. */
  isRewriteOffered: boolean;
  /** Checks saw the problem of the saved draft end. */
  hasProblemEnded: boolean;
  goToNextStep(): void;
  goToPreviousStep(): void;
  rewriteText(): void;
  dismissRewriteOffer(): void;
  markSent(): void;
}

export function useReportWizard(
  initialDraft: DraftState,
  catalog: ReportCatalog,
): ReportWizard {
  const { draft, editDraft, saveDraft } = useReportDraft(initialDraft);
  const { report } = draft;
  const { evidence, isLoading } = useReportEvidence(report);
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const [isRewriteOffered, setIsRewriteOffered] = useState(false);
  const sources = { ...catalog, ...evidence };
  const errors = validateStep(report, sources);
  const storedReport = catalog.reports.find(({ id }) => id === report.id);

  function goToStep(step: number): void {
    setAreErrorsShown(false);
    saveDraft(moveToStep(report, step, draftReport(report, sources)));
  }

  function goToNextStep(): void {
    if (Object.keys(errors).length > 0) {
      setAreErrorsShown(true);
      return;
    }
    setIsRewriteOffered(
      report.step === REPORT_STEPS.facts && report.isBodyEdited,
    );
    goToStep(report.step + 1);
  }

  return {
    draft,
    stepProps: {
      report,
      sources,
      errors: areErrorsShown ? errors : {},
      onEdit: editDraft,
    },
    isWaitingForEvidence: isLoading && report.step === REPORT_STEPS.facts,
    isRewriteOffered,
    // On the first step, the user can choose a scope that the server has not evaluated.
    hasProblemEnded:
      storedReport?.problemState === 'ended' &&
      report.step !== REPORT_STEPS.scope,
    goToNextStep,
    goToPreviousStep: () => goToStep(report.step - 1),
    rewriteText: () =>
      saveDraft({
        ...report,
        ...draftReport(report, sources),
        isBodyEdited: false,
      }),
    dismissRewriteOffer: () => setIsRewriteOffered(false),
    markSent: () =>
      saveDraft({
        ...report,
        state: 'sent_by_user',
        sentAt: new Date().toISOString(),
      }),
  };
}
