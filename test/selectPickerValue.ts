import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton } from './pressButton';
import { advanceTime } from './renderApp';

/** Chooses `value` in the system picker labelled `label`, as each platform presents it. */
export async function selectPickerValue(label: string, value: string) {
  if (Platform.OS === 'ios') {
    await pressButton(label);
    fireEvent(screen.getByTestId('picker-wheel'), 'valueChange', value);
    await pressButton('Done');
  } else {
    fireEvent(await screen.findByLabelText(label), 'valueChange', value);
    await advanceTime();
  }
}
