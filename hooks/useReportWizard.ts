import { useState } from 'react';
import { draftReport } from '../formatters/drafts/report';
import { REPORT_STEPS, type Report } from '../model/report';
import { resolveFacts } from '../model/drafts/reportFacts';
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
  const errors = validateStep(report, resolveFacts(report, sources));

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
