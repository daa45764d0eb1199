import type { ReactElement } from 'react';
import { useCurrentArtist } from '../../contexts/WorkspaceContext';
import { useOpenMusicLink } from '../../hooks/useOpenMusicLink';
import type { Alert } from '../../model/alert';
import { Icon } from '../common/Icon';
import { ListPanel } from '../common/ListPanel';
import { ListRow, PressableRow, type ListRowProps } from '../common/ListRow';

/** The profile that a release is filed under, above the one where it belongs. */
export function ProfileComparison({
  evidence,
}: Pick<Alert, 'evidence'>): ReactElement {
  const artist = useCurrentArtist();
  return (
    <ListPanel>
      <ProfileRow
        title={evidence.foundArtistName ?? 'Another artist'}
        subtitle="The profile it's on"
        subtitleColor="warning"
        leading={<Icon name="account-question" color="warning" size={20} />}
        url={evidence.foundProfileUrl}
      />
      <ProfileRow
        title={artist.name}
        subtitle="Your profile"
        leading={<Icon name="account-check" color="success" size={20} />}
        url={evidence.profileUrl}
      />
    </ListPanel>
  );
}

function ProfileRow({
  url,
  ...rowProps
}: ListRowProps & { url: string | undefined }): ReactElement {
  const openMusicLink = useOpenMusicLink();
  if (!url) {
    return <ListRow {...rowProps} />;
  }
  return (
    <PressableRow
      {...rowProps}
      role="link"
      trailing={<Icon name="open-in-new" size={20} />}
      onPress={() => openMusicLink(url)}
    />
  );
}
