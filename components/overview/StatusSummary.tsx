import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { STATUS_COLORS, STATUS_LABELS } from '../../formatters/artistStatus';
import { describeOverview } from '../../formatters/overview';
import type { Artist } from '../../model/artist';
import {
  getOverviewCondition,
  getPlatformCondition,
  type OverviewCondition,
  type OverviewFacts,
  type PlatformOverview,
} from '../../model/overview';
import { Column } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { Body, Heading } from '../../theme/typography';
import type { IconName } from '../common/Icon';
import { SkeletonBlock } from '../common/Skeleton';
import { StatusIndicator, type RimArc } from '../common/StatusIndicator';
import { PLATFORM_CONDITION_STYLES } from './platformConditionStyles';

const DISC_PLACEHOLDER_SIZE = 174;

const ICONS_BY_CONDITION: Record<OverviewCondition, IconName> = {
  no_releases: 'music-note',
  monitoring_off: 'pause',
  taken_down: 'exclamation-thick',
  open_alerts: 'exclamation-thick',
  check_failed: 'help',
  check_overdue: 'help',
  not_checked_yet: 'dots-horizontal',
  confirming: 'help',
  missing_somewhere: 'exclamation-thick',
  unplayable_tracks: 'exclamation-thick',
  partly_checked: 'help',
  only_upcoming: 'calendar-clock',
  outdated: 'history',
  all_live: 'check-bold',
};

export function StatusSummary({
  facts,
}: {
  facts: OverviewFacts;
}): ReactElement {
  const { artist, overview, isOutdated } = facts;
  const { title, detail } = describeOverview(facts);
  return (
    <Layout $gap="xs">
      <StatusIndicator
        accessibilityLabel={`Status light: ${artist.status}. ${STATUS_LABELS[artist.status]}`}
        color={STATUS_COLORS[artist.status]}
        icon={ICONS_BY_CONDITION[getOverviewCondition(facts)]}
        arcs={overview.platforms.map(platform => createArc(artist, platform))}
        isRotating={artist.isChecking && !isOutdated}
      />
      <Heading $isCentered>{title}</Heading>
      <Body $color="textSecondary" $isCentered>
        {detail}
      </Body>
    </Layout>
  );
}

function createArc(artist: Artist, overview: PlatformOverview): RimArc {
  const condition =
    artist.status === 'grey' ? 'paused' : getPlatformCondition(overview);
  const { arcColor } = PLATFORM_CONDITION_STYLES[condition];
  return {
    color: arcColor,
    mark: {
      platform: overview.platform,
      color: condition === 'live' ? 'textSecondary' : arcColor,
    },
  };
}

export function StatusSummarySkeleton(): ReactElement {
  return (
    <Layout $gap="md">
      <DiscPlaceholder $height={DISC_PLACEHOLDER_SIZE} />
      <SkeletonBlock $height={28} $widthPercent={60} />
      <SkeletonBlock $height={16} $widthPercent={70} />
    </Layout>
  );
}

const Layout = styled(Column)`
  align-items: center;
  padding-bottom: ${spacing.xs}px;
`;

const DiscPlaceholder = styled(SkeletonBlock)`
  width: ${DISC_PLACEHOLDER_SIZE}px;
  margin: ${spacing.xl}px 0;
  border-radius: ${DISC_PLACEHOLDER_SIZE / 2}px;
`;
