import type { PropsWithChildren, ReactElement } from 'react';
import { ArtistSwitcher } from '../artists/ArtistSwitcher';
import { WrappingCell } from '../common/WrappingCell';
import { BackButton } from './BackButton';
import { HeaderBar, ScreenContainer } from './ScreenContainer';
import { StatusBanners, type StatusBannersProps } from './StatusBanners';
import { TitleRow } from './TitleRow';

const MIN_SWITCHER_WIDTH = 112;

interface StackScreenProps extends StatusBannersProps {
  title?: string;
  /** False on screens about the account, which can open before there is an artist. */
  hasArtistSwitcher?: boolean;
}

/** The frame of a pushed screen: back button, title, compact artist switcher and banners. */
export function StackScreen({
  title,
  hasArtistSwitcher = true,
  query,
  children,
}: PropsWithChildren<StackScreenProps>): ReactElement {
  return (
    <ScreenContainer>
      <HeaderBar>
        <BackButton />
        <TitleRow title={title}>
          {hasArtistSwitcher && (
            <WrappingCell minWidth={MIN_SWITCHER_WIDTH}>
              <ArtistSwitcher isCompact />
            </WrappingCell>
          )}
        </TitleRow>
      </HeaderBar>
      <StatusBanners query={query} />
      {children}
    </ScreenContainer>
  );
}
