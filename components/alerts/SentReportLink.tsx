import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatDayAndTime } from '../../formatters/dates';
import { useReports } from '../../hooks/useReports';
import type { AlertGroup } from '../../model/alert';
import { Tile } from '../../theme/layout';
import { Icon } from '../common/Icon';
import { ListPanel } from '../common/ListPanel';
import { PressableRow } from '../common/ListRow';

/** Opens the report that the user has sent about the group, if there is one. */
export function SentReportLink({
  group,
}: {
  group: AlertGroup;
}): ReactElement | null {
  const navigation = useNavigation();
  const report = useReports(group.artistId).data?.find(
    ({ alertGroupId, state }) =>
      alertGroupId === group.id && state === 'sent_by_user',
  );

  if (!report) {
    return null;
  }
  return (
    <ListPanel>
      <PressableRow
        title="You reported this"
        isTitleStrong
        subtitle={`Sent ${formatDayAndTime(report.sentAt ?? report.updatedAt)}`}
        leading={
          <Tile $size={48}>
            <Icon name="send-check-outline" color="link" />
          </Tile>
        }
        onPress={() =>
          navigation.navigate('SentReport', { reportId: report.id })
        }
      />
    </ListPanel>
  );
}
