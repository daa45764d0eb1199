import type { ReactElement } from 'react';
import type { Alert } from '../../model/alert';
import { Icon } from '../common/Icon';
import { ListPanel } from '../common/ListPanel';
import { ListRow } from '../common/ListRow';
import { AlertArtwork } from './AlertArtwork';

/** The artist's unplayable tracks, or a foreign release with its tracks. */
export function EvidenceTracks({
  alert: { kind, evidence },
}: {
  alert: Alert;
}): ReactElement | null {
  const { recordings = [], foundTitle, foundArtistName, foundUpc } = evidence;
  if (recordings.length === 0) {
    return null;
  }

  const releaseFacts = [
    foundArtistName && `Credited to ${foundArtistName}`,
    foundUpc && `UPC ${foundUpc}`,
  ];
  const trackIcon =
    kind === 'track_unplayable' ? (
      <Icon name="music-note-off" color="danger" size={20} />
    ) : (
      <Icon name="music-note" size={20} />
    );
  return (
    <ListPanel>
      {foundTitle ? (
        <ListRow
          title={foundTitle}
          isTitleStrong
          subtitle={releaseFacts.filter(Boolean).join('\n')}
          leading={<AlertArtwork kind={kind} coverUrl={undefined} size={48} />}
        />
      ) : null}
      {recordings.map(({ title, isrc }, index) => (
        <ListRow
          key={index}
          title={title}
          subtitle={isrc && `ISRC ${isrc}`}
          leading={trackIcon}
        />
      ))}
    </ListPanel>
  );
}
