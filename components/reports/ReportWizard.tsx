import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { REPORT_KIND_LABELS } from '../../formatters/reports';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useReportSyncState } from '../../hooks/useReports';
import { useReportWizard } from '../../hooks/useReportWizard';
import { REPORT_STEPS } from '../../model/report';
import type { ReportCatalog } from '../../model/drafts/reportSources';
import type { AccountScreenProps } from '../../navigation/routes';
import type { DraftState } from '../../reducers/reportDraft';
import { Column } from '../../theme/layout';
import { SCREEN_MARGIN, spacing } from '../../theme/metrics';
import { Caption, Heading } from '../../theme/typography';
import { Button, ButtonRow } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Notice, ResultMessage } from '../common/ResultMessage';
import { ScrollContent } from '../common/ScrollContent';
import { ProgressBar } from '../common/SegmentBar';
import { FormErrorSummary } from '../fields/FormErrorSummary';
import { ModalScreen } from '../layout/ModalScreen';
import { ScreenFooter } from '../layout/ScreenContainer';
import { FactsStep } from './FactsStep';
import { ReviewStep } from './ReviewStep';
import { SaveStatus } from './SaveStatus';
import { ScopeStep } from './ScopeStep';
import { SendStep } from './SendStep';

const STEPS = [
  { title: 'Release and platforms', Content: ScopeStep },
  { title: 'Confirm the facts', Content: FactsStep },
  { title: 'Review your draft', Content: ReviewStep },
  { title: 'Send it yourself', Content: SendStep },
] as const;

interface ReportWizardProps {
  initialDraft: DraftState;
  catalog: ReportCatalog;
  /** Offered on the first step until the report is saved, which fixes its kind. */
  onChangeKind?(): void;
}

export function ReportWizard({
  initialDraft,
  catalog,
  onChangeKind,
}: ReportWizardProps): ReactElement {
  const navigation =
    useNavigation<AccountScreenProps<'ReportWizard'>['navigation']>();
  const wizard = useReportWizard(initialDraft, catalog);
  const { report, savedReport } = wizard.draft;
  const syncState = useReportSyncState(report.id);
  const { title, Content } = STEPS[report.step - 1] ?? STEPS[0];
  const isLastStep = report.step === REPORT_STEPS.send;
  const leaveFirstStep = savedReport ? undefined : onChangeKind;
  const goBack =
    report.step === REPORT_STEPS.scope
      ? leaveFirstStep
      : wizard.goToPreviousStep;
  useAnnouncement(title);
  useAndroidBack(goBack !== undefined, () => goBack?.());

  function finishReport(): void {
    wizard.markSent();
    navigation.replace('SentReport', { reportId: report.id });
  }

  return (
    <ModalScreen
      title={REPORT_KIND_LABELS[report.kind]}
      accessory={<SaveStatus draft={wizard.draft} />}
    >
      <ProgressMargin>
        <ProgressBar completedCount={report.step} totalCount={STEPS.length} />
      </ProgressMargin>
      <ScrollContent key={report.step}>
        <Column>
          <Caption>{`Step ${report.step} of ${STEPS.length}`}</Caption>
          <Heading>{title}</Heading>
        </Column>
        {syncState === 'rejected' && (
          <ResultMessage
            tone="danger"
            title="Couldn't sync this draft. Your text is kept on this phone."
          />
        )}
        {wizard.hasProblemEnded && (
          <Notice
            tone="success"
            title="The problem has ended."
            detail="Our checks no longer see it, so you may not need to send this."
          />
        )}
        <Content {...wizard.stepProps} />
      </ScrollContent>
      <ScreenFooter>
        <FormErrorSummary errors={wizard.stepProps.errors} />
        {/* Sending cannot be undone, so a second tap on Continue must not reach this button. */}
        {isLastStep && (
          <Button icon="check" label="I've sent it" onPress={finishReport} />
        )}
        <ButtonRow>
          {goBack && <Button variant="subtle" label="Back" onPress={goBack} />}
          {isLastStep ? (
            <Button
              variant="subtle"
              label="Send later"
              onPress={navigation.goBack}
            />
          ) : (
            <Button
              variant="filled"
              label="Continue"
              isBusy={wizard.isWaitingForEvidence}
              onPress={wizard.goToNextStep}
            />
          )}
        </ButtonRow>
      </ScreenFooter>
      <ConfirmSheet
        isVisible={wizard.isRewriteOffered}
        title="Rewrite the draft?"
        message="You edited this draft. A rewrite uses the facts you just confirmed and replaces your edits."
        cancelLabel="Keep my text"
        confirmLabel="Rewrite"
        isDestructive
        onConfirm={wizard.rewriteText}
        onClose={wizard.dismissRewriteOffer}
      />
    </ModalScreen>
  );
}

const ProgressMargin = styled.View`
  padding: 0 ${SCREEN_MARGIN}px ${spacing.md}px;
`;
