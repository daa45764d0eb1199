import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { PlatformInfo } from '../../model/platform';
import { getHost } from '../../model/url';
import { Footnote } from '../common/Footnote';
import { Icon } from '../common/Icon';
import { ListPanel } from '../common/ListPanel';
import { PressableRow } from '../common/ListRow';
import { PlatformTile } from '../common/PlatformMark';
import { QueryFallback } from '../common/QueryFallback';
import { ScrollContent } from '../common/ScrollContent';
import { SkeletonRows } from '../common/Skeleton';

export function DashboardList({
  query,
}: {
  query: UseQueryResult<PlatformInfo[]>;
}): ReactElement {
  const navigation = useNavigation();

  if (!query.data) {
    return (
      <QueryFallback
        query={query}
        subject="the dashboards"
        skeleton={<SkeletonRows rowCount={8} tileSize={36} />}
      />
    );
  }
  return (
    <ScrollContent isRefreshable>
      <ListPanel>
        {query.data.map(({ code, dashboard }) => (
          <PressableRow
            key={code}
            role="link"
            title={dashboard.label}
            subtitle={getHost(dashboard.url)}
            leading={<PlatformTile platform={code} />}
            trailing={<Icon name="open-in-new" size={20} />}
            onPress={() =>
              navigation.navigate('Browser', { url: dashboard.url })
            }
          />
        ))}
      </ListPanel>
      <Footnote
        icon="lock-outline"
        text="Each opens on the platform's own site. Stillspin never asks for or sees those passwords. To stay signed in between visits, use “Open in browser”."
      />
    </ScrollContent>
  );
}
