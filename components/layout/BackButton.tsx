import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconButton } from '../common/IconButton';

export function BackButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton icon="arrow-left" label="Go back" onPress={navigation.goBack} />
  );
}
