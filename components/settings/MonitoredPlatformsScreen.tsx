import type { ReactElement } from 'react';
import { useCurrentArtist } from '../../contexts/WorkspaceContext';
import {
  PLATFORM_NAMES,
  UNKNOWN_REASON_LABELS,
} from '../../formatters/platforms';
import { useUpdateArtist } from '../../hooks/useArtist';
import { useWriteRestriction } from '../../hooks/usePlan';
import { usePlatforms } from '../../hooks/useReferenceData';
import {
  PLATFORM_CODES,
  togglePlatform,
  type PlatformCode,
} from '../../model/platform';
import type { AccountScreenProps } from '../../navigation/routes';
import { Button } from '../common/Button';
import { Footnote } from '../common/Footnote';
import { ListPanel } from '../common/ListPanel';
import { PlatformTile } from '../common/PlatformMark';
import { RestrictionNote } from '../common/RestrictionNote';
import { WriteError } from '../common/ResultMessage';
import { ScrollContent } from '../common/ScrollContent';
import { ToggleRow } from '../fields/ToggleRow';
import { ScreenFooter } from '../layout/ScreenContainer';
import { StackScreen } from '../layout/StackScreen';

export function MonitoredPlatformsScreen({
  navigation,
}: AccountScreenProps<'MonitoredPlatforms'>): ReactElement {
  const artist = useCurrentArtist();
  const platforms = usePlatforms().data;
  const restriction = useWriteRestriction();
  const update = useUpdateArtist(artist.id);
  const { monitoredPlatforms } = update.isPending
    ? { ...artist, ...update.variables }
    : artist;

  function isLastMonitored(platform: PlatformCode): boolean {
    return (
      monitoredPlatforms.length === 1 && monitoredPlatforms.includes(platform)
    );
  }

  function getSubtitle(platform: PlatformCode): string | undefined {
    if (isLastMonitored(platform)) {
      return 'At least one platform stays on';
    }
    const isNotConfigured = platforms?.some(
      ({ code, isEnabled }) => code === platform && !isEnabled,
    );
    return isNotConfigured ? UNKNOWN_REASON_LABELS.not_configured : undefined;
  }

  return (
    <StackScreen title="Platforms">
      <ScrollContent isRefreshable>
        <RestrictionNote
          restriction={restriction}
          action="change the platforms"
        />
        <ListPanel>
          {PLATFORM_CODES.map(platform => (
            <ToggleRow
              key={platform}
              title={PLATFORM_NAMES[platform]}
              subtitle={getSubtitle(platform)}
              leading={<PlatformTile platform={platform} />}
              isOn={monitoredPlatforms.includes(platform)}
              isDisabled={
                restriction !== undefined ||
                update.isPending ||
                isLastMonitored(platform)
              }
              onChange={() =>
                update.mutate({
                  monitoredPlatforms: togglePlatform(
                    monitoredPlatforms,
                    platform,
                  ),
                })
              }
            />
          ))}
        </ListPanel>
        <Footnote text="Turning a platform off hides its listings and stops its alerts. Its history is kept." />
        <Button
          variant="text"
          icon="open-in-new"
          label="Edit profile links on the website"
          onPress={() =>
            navigation.navigate('Website', {
              page: 'profiles',
              artistId: artist.id,
            })
          }
        />
      </ScrollContent>
      {update.isError && (
        <ScreenFooter>
          <WriteError action="change the platforms" error={update.error} />
        </ScreenFooter>
      )}
    </StackScreen>
  );
}
