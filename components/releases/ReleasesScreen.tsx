import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCurrentArtist } from '../../contexts/WorkspaceContext';
import { useReleases } from '../../hooks/useReleases';
import { EmptyState } from '../common/EmptyState';
import { QueryFallback } from '../common/QueryFallback';
import { ScrollContent } from '../common/ScrollContent';
import { SkeletonBlock, SkeletonRows } from '../common/Skeleton';
import { TabScreen } from '../layout/TabScreen';
import { ReleaseList } from './ReleaseList';
import { RELEASE_COVER_SIZE } from './ReleaseRow';

const SKELETON = (
  <>
    <SkeletonBlock $height={112} />
    <SkeletonRows tileSize={RELEASE_COVER_SIZE} />
  </>
);

export function ReleasesScreen(): ReactElement {
  const artist = useCurrentArtist();
  const query = useReleases(artist.id);
  const releases = query.data;

  if (!releases) {
    return (
      <TabScreen>
        <QueryFallback
          query={query}
          subject="your releases"
          skeleton={SKELETON}
        />
      </TabScreen>
    );
  }
  return (
    <TabScreen query={query}>
      {releases.length === 0 ? (
        <NoReleases artistId={artist.id} />
      ) : (
        <ReleaseList key={artist.id} releases={releases} />
      )}
    </TabScreen>
  );
}

function NoReleases({ artistId }: { artistId: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <ScrollContent isRefreshable>
      <EmptyState
        icon="album"
        title="No releases imported yet"
        message="Paste a link or upload your distributor's file, and we'll start watching."
        action={{
          variant: 'filled',
          icon: 'open-in-new',
          label: 'Import on the website',
          onPress: () =>
            navigation.navigate('Website', { page: 'import', artistId }),
        }}
      />
    </ScrollContent>
  );
}
