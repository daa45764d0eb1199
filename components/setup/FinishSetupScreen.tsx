import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useSession } from '../../contexts/SessionContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { usePlan } from '../../hooks/usePlan';
import { listPendingSteps, SETUP_STEPS } from '../../model/setup';
import { hasReleases, type WebPage } from '../../model/workspace';
import type { AccountScreenProps } from '../../navigation/routes';
import { CenteredRow, Fill } from '../../theme/layout';
import { SCREEN_MARGIN, spacing } from '../../theme/metrics';
import { Body, Caption, Heading } from '../../theme/typography';
import { Button } from '../common/Button';
import { ScrollContent } from '../common/ScrollContent';
import { ProgressBar } from '../common/SegmentBar';
import { TextLink } from '../common/TextLink';
import { ScreenContainer } from '../layout/ScreenContainer';
import { DataAgeBanner } from '../layout/StatusBanners';
import { SignOutControl } from '../settings/SignOutControl';
import { SetupChecklist } from './SetupChecklist';

const STEP_COUNT_PHRASES = [
  'One more step',
  'Two more steps',
  'Three more steps',
  'Four quick steps',
];

export function FinishSetupScreen({
  navigation,
}: AccountScreenProps<'Home'>): ReactElement {
  const { uiStore } = useSession();
  const workspace = useWorkspace();
  const pendingSteps = listPendingSteps(workspace, usePlan());
  // With a catalog, this screen shows only because the plan has ended.
  const hasPlanEnded = hasReleases(workspace);
  const openWebsite = (page: WebPage): void =>
    navigation.navigate('Website', { page });

  return (
    <ScreenContainer>
      <ScreenHeading>Finish setup</ScreenHeading>
      <DataAgeBanner />
      <ScrollContent isRefreshable>
        <Body $color="textSecondary">
          {hasPlanEnded
            ? "Your plan has ended, so we've stopped watching your music. Your history is safe."
            : `${STEP_COUNT_PHRASES[pendingSteps.length - 1]} on the website and we'll start watching your music.`}
        </Body>
        <ProgressBar
          completedCount={SETUP_STEPS.length - pendingSteps.length}
          totalCount={SETUP_STEPS.length}
        />
        <SetupChecklist pendingSteps={pendingSteps} onOpenStep={openWebsite} />
        <Button
          variant="filled"
          icon="open-in-new"
          label={hasPlanEnded ? 'Renew on website' : 'Continue on the website'}
          onPress={() => openWebsite(pendingSteps[0] ?? 'setup')}
        />
        {hasPlanEnded && (
          <Button
            label="View my releases read-only"
            onPress={() => uiStore.setState({ hasChosenReadOnly: true })}
          />
        )}
        <Caption $isCentered>Already done? Pull down to refresh.</Caption>
        <Fill />
        <CenteredRow $gap="xl">
          <SignOutControl variant="link" />
          <TextLink
            label="Delete my account"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </CenteredRow>
      </ScrollContent>
    </ScreenContainer>
  );
}

const ScreenHeading = styled(Heading)`
  flex-shrink: 0;
  padding: ${spacing.xxl}px ${SCREEN_MARGIN}px ${spacing.sm}px;
`;
