import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../contexts/SessionContext';
import { formatTime } from '../../formatters/dates';
import { getErrorNextStep } from '../../formatters/errors';
import { useHasUnstoredWrites } from '../../hooks/useHasUnstoredWrites';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlan } from '../../hooks/usePlan';
import { useWorkspaceQuery } from '../../hooks/useWorkspaceQuery';
import { isPlanReadOnly } from '../../model/plan';
import type { QueuedWrite } from '../../model/queuedWrite';
import { AnnouncedBanner, Banner } from './Banner';

const REJECTION_TITLES: Record<QueuedWrite['type'], string> = {
  saveReport: "Couldn't sync a report. Your text is kept on this phone.",
  deleteReport: "Couldn't delete a report. Nothing was changed.",
  markGroupRead: "Couldn't mark an alert as read. Nothing was changed.",
  markAllRead: "Couldn't mark your alerts as read. Nothing was changed.",
  updatePrefs: "Couldn't save a setting. Nothing was changed.",
};

export interface StatusBannersProps {
  /** The screen's main query, whose age the banners state. Defaults to the workspace. */
  query?: Pick<UseQueryResult, 'dataUpdatedAt' | 'isRefetchError'>;
}

/** The conditions that apply to a whole screen: old data, the plan and failed writes. */
export function StatusBanners({ query }: StatusBannersProps): ReactElement {
  return (
    <>
      <DataAgeBanner query={query} />
      <PlanBanner />
      <RejectedWriteBanner />
      <UnstoredWritesBanner />
    </>
  );
}

export function DataAgeBanner({
  query,
}: StatusBannersProps): ReactElement | null {
  const { queryClient } = useSession();
  const isOnline = useIsOnline();
  const workspaceQuery = useWorkspaceQuery();
  const mainQuery = query?.dataUpdatedAt ? query : workspaceQuery;
  // The workspace holds the light and the alert counts of every screen.
  const failedQuery = [mainQuery, workspaceQuery].find(
    ({ isRefetchError }) => isRefetchError,
  );

  if (!isOnline) {
    return (
      <AnnouncedBanner
        tone="neutral"
        icon="cloud-off-outline"
        title={`Offline — showing data from ${formatTime(mainQuery.dataUpdatedAt)}`}
      />
    );
  }
  if (failedQuery) {
    return (
      <AnnouncedBanner
        tone="warning"
        title={`Couldn't refresh — showing data from ${formatTime(failedQuery.dataUpdatedAt)}`}
        actions={[
          {
            label: 'Try again',
            onPress: () => queryClient.invalidateQueries(),
          },
        ]}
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

  if (!rejected) {
    return null;
  }
  return (
    <AnnouncedBanner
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

function UnstoredWritesBanner(): ReactElement | null {
  const hasUnstoredWrites = useHasUnstoredWrites();
  return hasUnstoredWrites ? (
    <AnnouncedBanner
      tone="danger"
      title="Couldn't save your changes on this phone."
      detail="Keep Stillspin open until they sync, or free up storage space."
    />
  ) : null;
}
