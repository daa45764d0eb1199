import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { formatPlanSummary } from '../../formatters/plan';
import { formatCount } from '../../formatters/text';
import { usePlan } from '../../hooks/usePlan';
import { useDistributor } from '../../hooks/useReferenceData';
import { SETUP_STEPS, type SetupStep } from '../../model/setup';
import { countReleases } from '../../model/workspace';
import { spacing } from '../../theme/metrics';
import { Icon } from '../common/Icon';
import { ListPanel } from '../common/ListPanel';
import { ListRow, PressableRow } from '../common/ListRow';

const STEP_TEXTS: Record<SetupStep, { title: string; purpose: string }> = {
  plan: { title: 'Start your plan', purpose: 'checks need a plan' },
  artists: { title: 'Add an artist', purpose: 'your artist name' },
  distributor: {
    title: 'Choose your distributor',
    purpose: 'for your reports',
  },
  import: {
    title: 'Import your releases',
    purpose: 'by link or file',
  },
};

interface SetupChecklistProps {
  pendingSteps: SetupStep[];
  onOpenStep(step: SetupStep): void;
}

export function SetupChecklist({
  pendingSteps,
  onOpenStep,
}: SetupChecklistProps): ReactElement {
  const workspace = useWorkspace();
  const { artists } = workspace;
  const plan = usePlan();
  const distributor = useDistributor(
    artists.find(artist => artist.distributorId)?.distributorId,
  );
  const resultsByStep: Record<SetupStep, string | undefined> = {
    plan: formatPlanSummary(plan),
    artists:
      artists.length === 1
        ? artists[0]?.name
        : formatCount(artists.length, 'artist'),
    distributor: distributor?.name,
    import: formatCount(countReleases(workspace), 'release'),
  };

  return (
    <ListPanel>
      {SETUP_STEPS.map(step => (
        <RowMargin key={step}>
          {pendingSteps.includes(step) ? (
            <PressableRow
              role="link"
              title={
                step === 'plan' && plan.planStatus === 'canceled'
                  ? 'Renew your plan'
                  : STEP_TEXTS[step].title
              }
              isTitleStrong
              subtitle={`Pending · ${STEP_TEXTS[step].purpose}`}
              leading={
                <Icon name="circle-outline" color="warningFill" size={26} />
              }
              trailing={<Icon name="open-in-new" color="link" size={20} />}
              onPress={() => onOpenStep(step)}
            />
          ) : (
            <ListRow
              title={STEP_TEXTS[step].title}
              isTitleStrong
              subtitle={resultsByStep[step]}
              value="Done"
              leading={<Icon name="check-circle" color="success" size={26} />}
            />
          )}
        </RowMargin>
      ))}
    </ListPanel>
  );
}

const RowMargin = styled.View`
  padding: ${spacing.xs}px 0;
`;
