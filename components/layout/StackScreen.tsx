import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';
import { Fill } from '../../theme/layout';
import { RowTitle } from '../../theme/typography';
import { ArtistSwitcher } from '../artists/ArtistSwitcher';
import { IconButton } from '../common/IconButton';
import { HeaderBar, ScreenContainer } from './ScreenContainer';
import { StatusBanners, type StatusBannersProps } from './StatusBanners';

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
  const navigation = useNavigation();
  return (
    <ScreenContainer>
      <HeaderBar>
        <IconButton
          icon="arrow-left"
          label="Go back"
          onPress={navigation.goBack}
        />
        {title ? <RowTitle role="heading">{title}</RowTitle> : null}
        {hasArtistSwitcher && (
          <Trailing>
            <ArtistSwitcher isCompact />
          </Trailing>
        )}
      </HeaderBar>
      <StatusBanners query={query} />
      {children}
    </ScreenContainer>
  );
}

const Trailing = styled(Fill)`
  min-width: 96px;
  flex-direction: row;
  justify-content: flex-end;
`;
