import type { ReactElement } from 'react';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { formatDay } from '../../formatters/dates';
import {
  PLAN_STATUS_DESCRIPTIONS,
  PLAN_STATUS_LABELS,
} from '../../formatters/plan';
import { usePlan } from '../../hooks/usePlan';
import type { PlanStatus } from '../../model/plan';
import { countReleases } from '../../model/workspace';
import type { AccountScreenProps } from '../../navigation/routes';
import { Column } from '../../theme/layout';
import { Body, Heading } from '../../theme/typography';
import { Button } from '../common/Button';
import { ListPanel } from '../common/ListPanel';
import { ListRow, PressableRow } from '../common/ListRow';
import { ScrollContent } from '../common/ScrollContent';
import { Section } from '../common/Section';
import { StateLabel, type StateLabelProps } from '../common/StateLabel';
import { StackScreen } from '../layout/StackScreen';
import { SignOutControl } from './SignOutControl';

const STATUS_STYLES: Record<PlanStatus, Omit<StateLabelProps, 'label'>> = {
  trial: { icon: 'clock-outline', color: 'link' },
  active: { icon: 'check-circle', color: 'success' },
  past_due: { icon: 'alert-circle', color: 'warning' },
  canceled: { icon: 'close-circle', color: 'danger' },
  none: { icon: 'minus-circle', color: 'neutral' },
};

export function PlanScreen({
  navigation,
}: AccountScreenProps<'Plan'>): ReactElement {
  const workspace = useWorkspace();
  const { planName, planStatus, trialEndsAt } = usePlan();
  const statusLabel = PLAN_STATUS_LABELS[planStatus];

  return (
    <StackScreen title="Plan" hasArtistSwitcher={false}>
      <ScrollContent isRefreshable>
        <Column $gap="sm">
          {statusLabel !== planName && (
            <StateLabel label={statusLabel} {...STATUS_STYLES[planStatus]} />
          )}
          <Heading>{planName || 'No plan yet'}</Heading>
          <Body $color="textSecondary">
            {PLAN_STATUS_DESCRIPTIONS[planStatus]}
          </Body>
        </Column>
        <ListPanel>
          {planStatus === 'trial' && (
            <ListRow title="Trial ends" value={formatDay(trialEndsAt)} />
          )}
          <ListRow title="Artists" value={String(workspace.artists.length)} />
          <ListRow title="Releases" value={String(countReleases(workspace))} />
        </ListPanel>
        <Button
          variant="filled"
          icon="open-in-new"
          label="Manage on website"
          onPress={() => navigation.navigate('Website', { page: 'plan' })}
        />
        <Section title="Account">
          <ListPanel>
            <PressableRow
              title="Delete my account"
              titleColor="danger"
              onPress={() => navigation.navigate('DeleteAccount')}
            />
            <SignOutControl variant="row" />
          </ListPanel>
        </Section>
      </ScrollContent>
    </StackScreen>
  );
}
