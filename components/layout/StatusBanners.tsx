import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { useSession } from '../../contexts/SessionContext';
import { formatTime } from '../../formatters/dates';
import { getErrorNextStep } from '../../formatters/errors';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlan } from '../../hooks/usePlan';
import { useWorkspaceQuery } from '../../hooks/useWorkspaceQuery';
import { isPlanReadOnly } from '../../model/plan';
import type { QueuedWrite } from '../../model/queuedWrite';
import { SCREEN_MARGIN, spacing } from '../../theme/metrics';
import { Notice, type MessageProps } from '../common/ResultMessage';

const REJECTION_TITLES: Record<QueuedWrite['type'], string> = {
  saveReport: "Couldn't sync a report. Your text is kept on this phone.",
  deleteReport: "Couldn't delete a report. Nothing was changed.",
  markGroupRead: "Couldn't mark an alert as read. Nothing was changed.",
  markAllRead: "Couldn't mark your alerts as read. Nothing was changed.",
  updatePrefs: "Couldn't save a setting. Nothing was changed.",
};

export interface StatusBannersProps {
  /** The screen's main query, whose age the banners state. Defaults to the workspace. */
  query?: Pick<UseQueryResult, 'dataUpdatedAt' | 'isRefetchError'> & {
    refetch(): unknown;
  };
}

/** The conditions that apply to a whole screen: old data, the plan and rejected writes. */
export function StatusBanners({ query }: StatusBannersProps): ReactElement {
  return (
    <>
      <DataAgeBanner query={query} />
      <PlanBanner />
      <RejectedWriteBanner />
    </>
  );
}

export function DataAgeBanner({
  query,
}: StatusBannersProps): ReactElement | null {
  const isOnline = useIsOnline();
  const workspaceQuery = useWorkspaceQuery();
  const { dataUpdatedAt, isRefetchError, refetch } = query?.dataUpdatedAt
    ? query
    : workspaceQuery;
  const dataAge = `showing data from ${formatTime(dataUpdatedAt)}`;

  if (!isOnline) {
    return (
      <Banner
        tone="neutral"
        icon="cloud-off-outline"
        title={`Offline — ${dataAge}`}
      />
    );
  }
  if (isRefetchError) {
    return (
      <Banner
        tone="warning"
        title={`Couldn't refresh — ${dataAge}`}
        actions={[{ label: 'Try again', onPress: refetch }]}
      />
    );
  }
  return null;
}

function PlanBanner(): ReactElement | null {
  const navigation = useNavigation();
  const plan = usePlan();
  const openPlanPage = (): void =>
    navigation.navigate('Website', { page: 'plan' });

  if (isPlanReadOnly(plan)) {
    return (
      <Banner
        tone="warning"
        icon="lock-outline"
        title="Your plan has ended. Checks have stopped and the app is read-only."
        actions={[{ label: 'Renew on website', onPress: openPlanPage }]}
      />
    );
  }
  if (plan.planStatus === 'past_due') {
    return (
      <Banner
        tone="warning"
        title="Your payment is past due. Checks continue for now."
        actions={[{ label: 'Review on website', onPress: openPlanPage }]}
      />
    );
  }
  return null;
}

function RejectedWriteBanner(): ReactElement | null {
  const { writeQueue } = useSession();
  const rejected = useStore(writeQueue.store, state => state.rejectedWrites[0]);
  // `aria-live` has no effect on iOS. Every mounted screen has this banner.
  const isFocused = useIsFocused();
  useAnnouncement(
    rejected && isFocused ? REJECTION_TITLES[rejected.write.type] : undefined,
  );

  if (!rejected) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      title={REJECTION_TITLES[rejected.write.type]}
      detail={getErrorNextStep(rejected.errorCode)}
      actions={[
        {
          label: 'Try again',
          onPress: () => writeQueue.retryRejectedWrite(rejected),
        },
        {
          label: 'Discard my change',
          onPress: () => writeQueue.discardRejectedWrite(rejected),
        },
      ]}
    />
  );
}

function Banner(props: MessageProps): ReactElement {
  return (
    <BannerMargin aria-live="polite">
      <Notice {...props} />
    </BannerMargin>
  );
}

const BannerMargin = styled.View`
  padding: 0 ${SCREEN_MARGIN}px ${spacing.md}px;
`;
