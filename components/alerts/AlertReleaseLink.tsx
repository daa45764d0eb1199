import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatRemainingCoverage } from '../../formatters/alerts';
import { useReleases } from '../../hooks/useReleases';
import type { AlertGroup } from '../../model/alert';
import { CoverArt } from '../common/CoverArt';
import { ListPanel } from '../common/ListPanel';
import { PressableRow } from '../common/ListRow';

/** Opens the release of a group that concerns only one. */
export function AlertReleaseLink({
  group,
}: {
  group: AlertGroup;
}): ReactElement | null {
  const navigation = useNavigation();
  const { releaseId, releaseTitle, coverUrl } = group.firstAlert;
  const release = useReleases(group.artistId).data?.find(
    ({ id }) => id === releaseId,
  );

  if (!releaseId || !releaseTitle) {
    return null;
  }
  return (
    <ListPanel>
      <PressableRow
        title={releaseTitle}
        titleLineCount={2}
        isTitleStrong
        subtitle={release && formatRemainingCoverage(group, release)}
        leading={<CoverArt coverUrl={coverUrl} size={48} />}
        onPress={() => navigation.navigate('ReleaseDetail', { releaseId })}
      />
    </ListPanel>
  );
}
