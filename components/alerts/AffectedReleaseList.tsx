import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { formatPlatformSummary } from '../../formatters/platforms';
import { listAffectedReleases, type Alert } from '../../model/alert';
import { Button } from '../common/Button';
import { CoverArt } from '../common/CoverArt';
import { ListPanel } from '../common/ListPanel';
import { PressableRow } from '../common/ListRow';

const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_STEP = 50;

export function AffectedReleaseList({
  alerts,
}: {
  alerts: readonly Alert[];
}): ReactElement {
  const navigation = useNavigation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const releases = listAffectedReleases(alerts);
  const nextRowCount = Math.min(releases.length, rowCount + ROW_COUNT_STEP);

  return (
    <ListPanel>
      {releases.slice(0, rowCount).map(release => (
        <PressableRow
          key={release.id}
          title={release.title}
          isTitleStrong
          subtitle={formatPlatformSummary(release.platforms)}
          leading={<CoverArt coverUrl={release.coverUrl} size={40} />}
          onPress={() =>
            navigation.navigate('ReleaseDetail', { releaseId: release.id })
          }
        />
      ))}
      {nextRowCount > rowCount && (
        <Button
          variant="text"
          label={`Show ${nextRowCount - rowCount} more`}
          onPress={() => setRowCount(nextRowCount)}
        />
      )}
    </ListPanel>
  );
}
