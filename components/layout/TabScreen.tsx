import type { PropsWithChildren, ReactElement } from 'react';
import { ArtistSwitcher } from '../artists/ArtistSwitcher';
import { HeaderBar, ScreenContainer } from './ScreenContainer';
import { StatusBanners, type StatusBannersProps } from './StatusBanners';

/** The frame of a tab: the artist switcher, the banners, then the body. */
export function TabScreen({
  query,
  children,
}: PropsWithChildren<StatusBannersProps>): ReactElement {
  return (
    <ScreenContainer hasTabBar>
      <HeaderBar>
        <ArtistSwitcher />
      </HeaderBar>
      <StatusBanners query={query} />
      {children}
    </ScreenContainer>
  );
}
