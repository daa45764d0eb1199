import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import {
  formatArtistStatus,
  STATUS_COLORS,
} from '../../formatters/artistStatus';
import { describeOverview } from '../../formatters/overview';
import { getCheckProblem, type Artist } from '../../model/artist';
import {
  getOverviewCondition,
  getPlatformCondition,
  isAllClear,
  type OverviewCondition,
  type OverviewFacts,
  type PlatformOverview,
} from '../../model/overview';
import { Column } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import type { ColorName } from '../../theme/palettes';
import { Body, Heading } from '../../theme/typography';
import type { IconName } from '../common/Icon';
import { SkeletonBlock } from '../common/Skeleton';
import { StatusIndicator, type RimArc } from '../common/StatusIndicator';
import { PLATFORM_CONDITION_STYLES } from './platformConditionStyles';

const DISC_PLACEHOLDER_SIZE = 174;

const ICONS_BY_CONDITION: Record<
  OverviewCondition,
  { name: IconName; color: ColorName }
> = {
  no_releases: { name: 'music-note', color: 'neutral' },
  monitoring_off: { name: 'pause', color: 'neutral' },
  taken_down: { name: 'exclamation-thick', color: 'danger' },
  open_alerts: { name: 'exclamation-thick', color: 'warningFill' },
  check_failed: { name: 'alert', color: 'warningFill' },
  check_overdue: { name: 'timer-sand', color: 'warningFill' },
  not_checked_yet: { name: 'dots-horizontal', color: 'neutral' },
  confirming: { name: 'help', color: 'warningFill' },
  missing_somewhere: { name: 'exclamation-thick', color: 'warningFill' },
  unplayable_tracks: { name: 'exclamation-thick', color: 'danger' },
  partly_checked: { name: 'help', color: 'neutral' },
  only_upcoming: { name: 'calendar-clock', color: 'neutral' },
  outdated: { name: 'history', color: 'neutral' },
  all_live: { name: 'check-bold', color: 'success' },
};

export function StatusSummary({
  facts,
}: {
  facts: OverviewFacts;
}): ReactElement {
  const { artist, overview, isOutdated } = facts;
  const { title, detail } = describeOverview(facts);
  const condition = getOverviewCondition(facts);
  const icon = ICONS_BY_CONDITION[condition];
  const isHollow = artist.status === 'green' && !isAllClear(condition);
  return (
    <Layout $gap="xs">
      <StatusIndicator
        accessibilityLabel={`Status light: ${artist.status}. ${formatArtistStatus(artist)}`}
        color={STATUS_COLORS[artist.status]}
        icon={icon.name}
        iconColor={isHollow ? icon.color : 'onAccent'}
        isHollow={isHollow}
        arcs={overview.platforms.map(platform => createArc(artist, platform))}
        isRotating={artist.isChecking && !artist.isCheckOverdue && !isOutdated}
      />
      <Heading $isCentered>{title}</Heading>
      <Body
        $color={getCheckProblem(artist) ? 'warning' : 'textSecondary'}
        $isCentered
      >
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
