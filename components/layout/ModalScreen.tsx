import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { WrappingRow } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { RowTitle } from '../../theme/typography';
import { IconButton } from '../common/IconButton';
import { HeaderBar, ScreenContainer } from './ScreenContainer';

interface ModalScreenProps extends PropsWithChildren {
  title: string;
  /** Shown at the end of the header. */
  accessory?: ReactNode;
}

/** The frame of a wizard or the in-app browser. */
export function ModalScreen({
  title,
  accessory,
  children,
}: ModalScreenProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenContainer>
      <HeaderBar>
        <IconButton icon="close" label="Close" onPress={navigation.goBack} />
        <TitleRow>
          <RowTitle role="heading">{title}</RowTitle>
          {accessory}
        </TitleRow>
      </HeaderBar>
      {children}
    </ScreenContainer>
  );
}

const TitleRow = styled(WrappingRow)`
  flex: 1;
  justify-content: space-between;
  column-gap: ${spacing.sm}px;
`;
