import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatPlatformNotes } from '../../formatters/overview';
import { formatPlatformNames } from '../../formatters/platforms';
import {
  getPlatformCondition,
  sortPlatformsByProblem,
  type PlatformOverview,
} from '../../model/overview';
import { Column } from '../../theme/layout';
import { ListPanel } from '../common/ListPanel';
import { PlatformStatusRow } from '../common/PlatformStatusRow';
import { Notice } from '../common/ResultMessage';
import { Section } from '../common/Section';
import { PLATFORM_CONDITION_STYLES } from './platformConditionStyles';

interface PlatformStatusListProps {
  artistId: string;
  platforms: readonly PlatformOverview[];
}

export function PlatformStatusList({
  artistId,
  platforms,
}: PlatformStatusListProps): ReactElement {
  const navigation = useNavigation();
  const unscannedPlatforms = platforms
    .filter(
      ({ hasProfile, unknownReason }) =>
        !hasProfile && unknownReason !== 'not_configured',
    )
    .map(({ platform }) => platform);

  function openProfilesPage(): void {
    navigation.navigate('Website', { page: 'profiles', artistId });
  }

  return (
    <Section title="Platforms">
      {unscannedPlatforms.length > 0 && (
        <Notice
          tone="neutral"
          icon="account-search-outline"
          title={`Your profile isn't scanned on ${formatPlatformNames(unscannedPlatforms)}`}
          detail="Without its link, we can't spot other people's tracks there."
          actions={[
            { label: 'Add links on the website', onPress: openProfilesPage },
          ]}
        />
      )}
      <ListPanel>
        {sortPlatformsByProblem(platforms).map(overview => (
          <PlatformItem key={overview.platform} overview={overview} />
        ))}
      </ListPanel>
    </Section>
  );
}

function PlatformItem({
  overview,
}: {
  overview: PlatformOverview;
}): ReactElement {
  const { state } = PLATFORM_CONDITION_STYLES[getPlatformCondition(overview)];
  return (
    <Column accessible>
      <PlatformStatusRow
        platform={overview.platform}
        state={state}
        notes={formatPlatformNotes(overview)}
      />
    </Column>
  );
}
