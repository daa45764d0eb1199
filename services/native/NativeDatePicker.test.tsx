import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { Platform } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { darkTheme } from '../../theme/themes';
import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKED_DATE = new Date(2027, 2, 9, 23, 30);
const CHANGE_EVENT = {
  nativeEvent: { timestamp: PICKED_DATE.getTime(), utcOffset: 0 },
};

function DarkThemeProvider({ children }: PropsWithChildren) {
  return <ThemeProvider theme={darkTheme}>{children}</ThemeProvider>;
}

async function renderPicker(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  const props = {
    label: 'Switch date',
    value: '2027-02-01',
    minimumDate: '2027-01-15',
    onSelect: jest.fn(),
    onDismiss: jest.fn(),
  };
  render(<NativeDatePicker {...props} />, { wrapper: DarkThemeProvider });
  await act(() => jest.runOnlyPendingTimersAsync());
  return props;
}

beforeEach(() => jest.clearAllMocks());

describe('NativeDatePicker on Android', () => {
  it('opens the dialog with the value and the minimum date', async () => {
    await renderPicker('android');

    expect(DateTimePickerAndroid.open).toHaveBeenCalledWith(
      expect.objectContaining({
        value: new Date(2027, 1, 1),
        minimumDate: new Date(2027, 0, 15),
      }),
    );
  });

  it('selects the date that the dialog confirms', async () => {
    const { onSelect } = await renderPicker('android');
    const dialog = jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];

    dialog?.onValueChange?.(CHANGE_EVENT, PICKED_DATE);

    expect(onSelect).toHaveBeenCalledWith('2027-03-09');
  });

  it('does not open the dialog again when its parent renders', async () => {
    const props = await renderPicker('android');

    screen.rerender(<NativeDatePicker {...props} onSelect={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});

describe('NativeDatePicker on iOS', () => {
  it.each([
    { button: 'Done', expectedCalls: [['2027-03-09']] },
    { button: 'Close sheet', expectedCalls: [] },
  ])(
    'selects $expectedCalls.length dates after $button',
    async ({ button, expectedCalls }) => {
      const { onSelect } = await renderPicker('ios');
      const calendar = jest.mocked(DateTimePicker).mock.lastCall?.[0];
      act(() => calendar?.onValueChange?.(CHANGE_EVENT, PICKED_DATE));

      fireEvent.press(screen.getByRole('button', { name: button }));

      expect(onSelect.mock.calls).toEqual(expectedCalls);
    },
  );
});
