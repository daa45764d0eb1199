import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { IconButton } from '../common/IconButton';
import { HeaderBar, ScreenContainer } from './ScreenContainer';
import { TitleRow } from './TitleRow';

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
        <TitleRow title={title}>{accessory}</TitleRow>
      </HeaderBar>
      {children}
    </ScreenContainer>
  );
}
