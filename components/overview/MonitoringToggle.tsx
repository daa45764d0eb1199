import type { ReactElement } from 'react';
import { formatCheckSchedule } from '../../formatters/overview';
import { useUpdateArtist } from '../../hooks/useArtist';
import { useWriteRestriction } from '../../hooks/usePlan';
import type { Artist } from '../../model/artist';
import { Icon } from '../common/Icon';
import { ListPanel } from '../common/ListPanel';
import { RestrictionNote } from '../common/RestrictionNote';
import { WriteError } from '../common/ResultMessage';
import { ToggleRow } from '../fields/ToggleRow';

export function MonitoringToggle({ artist }: { artist: Artist }): ReactElement {
  const updateArtist = useUpdateArtist(artist.id);
  const restriction = useWriteRestriction();
  const isOn = artist.monitoringOn && restriction !== 'read_only';
  const action = `turn monitoring ${isOn ? 'off' : 'on'}`;

  return (
    <>
      <ListPanel>
        <ToggleRow
          title={isOn ? 'Monitoring is on' : 'Monitoring is off'}
          isTitleStrong
          subtitle={
            updateArtist.isPending ? 'Saving…' : formatCheckSchedule(artist)
          }
          leading={<Icon name="radar" color={isOn ? 'link' : 'neutral'} />}
          isOn={isOn}
          isDisabled={restriction !== undefined || updateArtist.isPending}
          onChange={monitoringOn => updateArtist.mutate({ monitoringOn })}
        />
      </ListPanel>
      <RestrictionNote restriction={restriction} action={action} />
      <WriteError action={action} error={updateArtist.error} />
    </>
  );
}
