import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { COUNTRY_NAMES } from '../../formatters/markets';
import { useUpdateArtist } from '../../hooks/useArtist';
import { useWriteRestriction } from '../../hooks/usePlan';
import { useDistributors } from '../../hooks/useReferenceData';
import type { Artist } from '../../model/artist';
import { PLATFORM_CODES } from '../../model/platform';
import { Icon } from '../common/Icon';
import { ListPanel } from '../common/ListPanel';
import { ListRow, PressableRow } from '../common/ListRow';
import { RestrictionNote } from '../common/RestrictionNote';
import { ResultMessage, WriteError } from '../common/ResultMessage';
import { Section } from '../common/Section';
import {
  PickerTrigger,
  type PickerTriggerProps,
} from '../fields/PickerTrigger';

const MARKET_OPTIONS = Object.entries(COUNTRY_NAMES)
  .map(([value, label]) => ({ value, label }))
  .sort((a, b) => (a.label < b.label ? -1 : 1));

export function ArtistSettings({ artist }: { artist: Artist }): ReactElement {
  const navigation = useNavigation();
  const distributors = useDistributors().data ?? [];
  const restriction = useWriteRestriction();
  const update = useUpdateArtist(artist.id);
  const pendingChanges = update.isPending ? update.variables : {};
  const isEditable = restriction === undefined;

  return (
    <Section title="Artist">
      <ListPanel>
        <ListRow title="Name" value={artist.name} />
        <PickerRow
          label="Distributor"
          options={distributors.map(({ id, name }) => ({
            value: id,
            label: name,
          }))}
          value={pendingChanges.distributorId ?? artist.distributorId}
          isEditable={isEditable}
          isDisabled={update.isPending}
          onChange={distributorId => update.mutate({ distributorId })}
        />
        <PressableRow
          title="Monitored platforms"
          value={`${artist.monitoredPlatforms.length} of ${PLATFORM_CODES.length}`}
          onPress={() => navigation.navigate('MonitoredPlatforms')}
        />
        <PickerRow
          label="Market"
          options={MARKET_OPTIONS}
          value={pendingChanges.market ?? artist.market}
          isEditable={isEditable}
          isDisabled={update.isPending}
          onChange={market => update.mutate({ market })}
        />
      </ListPanel>
      {update.isSuccess && (
        <ResultMessage
          tone="success"
          title={
            update.variables.market
              ? "Saved. We'll check that your music plays in this country."
              : 'Saved. New reports go to this distributor.'
          }
        />
      )}
      <WriteError action="save the setting" error={update.error} />
      <RestrictionNote
        restriction={restriction}
        action="change artist settings"
      />
    </Section>
  );
}

function PickerRow({
  isEditable,
  ...pickerProps
}: PickerTriggerProps & { isEditable: boolean }): ReactElement {
  const { label, options, value } = pickerProps;
  const valueLabel = value
    ? options.find(option => option.value === value)?.label
    : 'Not set';

  // A disabled picker is dimmed, which would make its value hard to read.
  if (!isEditable) {
    return <ListRow title={label} value={valueLabel} />;
  }
  return (
    <PickerTrigger {...pickerProps}>
      <ListRow
        title={label}
        value={valueLabel}
        trailing={<Icon name="chevron-right" />}
      />
    </PickerTrigger>
  );
}
