import type { ReactElement } from 'react';
import { PLATFORM_NAMES } from '../../formatters/platforms';
import { useOpenMusicLink } from '../../hooks/useOpenMusicLink';
import type { PlatformCode } from '../../model/platform';
import { Icon } from './Icon';
import { PressableRow } from './ListRow';
import { PlatformMark } from './PlatformMark';

interface PlatformLinkRowProps {
  platform: PlatformCode;
  url: string;
}

/** Opens a release's public page. */
export function PlatformLinkRow({
  platform,
  url,
}: PlatformLinkRowProps): ReactElement {
  const openMusicLink = useOpenMusicLink();
  return (
    <PressableRow
      role="link"
      title={`See the page on ${PLATFORM_NAMES[platform]}`}
      titleColor="link"
      leading={<PlatformMark platform={platform} />}
      trailing={<Icon name="open-in-new" size={20} />}
      onPress={() => openMusicLink(url)}
    />
  );
}
