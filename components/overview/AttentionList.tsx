import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  formatAlertProblem,
  formatAlertSubject,
  SEVERITY_COLORS,
} from '../../formatters/alerts';
import { formatCoverage } from '../../formatters/releases';
import { useAlertGroups } from '../../hooks/useAlerts';
import {
  DEFAULT_ALERT_SELECTION,
  sortGroupsBySeverity,
  type AlertGroup,
} from '../../model/alert';
import { listUnalertedReleases } from '../../model/overview';
import type { Release } from '../../model/release';
import { AlertArtwork } from '../alerts/AlertArtwork';
import { CoverArt } from '../common/CoverArt';
import { ListPanel } from '../common/ListPanel';
import { PressableRow } from '../common/ListRow';
import { Section } from '../common/Section';

const MAX_ROW_COUNT = 4;
const COVER_SIZE = 40;

interface AttentionListProps {
  artistId: string;
  releases: readonly Release[];
}

/** The most severe open alerts, then the releases that have a problem without one. */
export function AttentionList({
  artistId,
  releases,
}: AttentionListProps): ReactElement | null {
  const navigation = useNavigation();
  const { data: groups } = useAlertGroups({ artistId, state: 'open' });
  if (!groups) {
    return null;
  }

  const unalertedReleases = listUnalertedReleases(releases, groups);
  const itemCount = groups.length + unalertedReleases.length;
  if (itemCount === 0) {
    return null;
  }

  const shownGroups = sortGroupsBySeverity(groups).slice(0, MAX_ROW_COUNT);
  const shownReleases = unalertedReleases.slice(
    0,
    MAX_ROW_COUNT - shownGroups.length,
  );
  const seeAllAction = {
    label: 'See all',
    onPress: () =>
      navigation.navigate(
        'Home',
        groups.length > MAX_ROW_COUNT
          ? { screen: 'Alerts', params: DEFAULT_ALERT_SELECTION }
          : { screen: 'Releases' },
      ),
  };
  return (
    <Section
      title="Needs attention"
      action={itemCount > MAX_ROW_COUNT ? seeAllAction : undefined}
    >
      <ListPanel>
        {shownGroups.map(group => (
          <GroupItem key={group.id} group={group} />
        ))}
        {shownReleases.map(release => (
          <ReleaseItem key={release.id} release={release} />
        ))}
      </ListPanel>
    </Section>
  );
}

function GroupItem({ group }: { group: AlertGroup }): ReactElement {
  const navigation = useNavigation();
  return (
    <PressableRow
      title={formatAlertSubject(group)}
      isTitleStrong
      subtitle={formatAlertProblem(group)}
      subtitleColor={SEVERITY_COLORS[group.severity]}
      leading={
        <AlertArtwork
          kind={group.kind}
          coverUrl={group.firstAlert.coverUrl}
          size={COVER_SIZE}
        />
      }
      onPress={() => navigation.navigate('AlertDetail', { groupId: group.id })}
    />
  );
}

function ReleaseItem({ release }: { release: Release }): ReactElement {
  const navigation = useNavigation();
  return (
    <PressableRow
      title={release.title}
      isTitleStrong
      subtitle={formatCoverage(release)}
      subtitleColor="warning"
      leading={<CoverArt coverUrl={release.coverUrl} size={COVER_SIZE} />}
      onPress={() =>
        navigation.navigate('ReleaseDetail', { releaseId: release.id })
      }
    />
  );
}
