import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { useAndroidBack } from './useAndroidBack';

let mockIsFocused = true;
jest.mock('@react-navigation/native', () => ({
  useIsFocused: () => mockIsFocused,
}));

function renderBackListeners(
  { isEnabled = true, isFocused = true },
  onBack = jest.fn(),
) {
  mockIsFocused = isFocused;
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest
    .spyOn(BackHandler, 'addEventListener')
    .mockClear();
  renderHook(() => useAndroidBack(isEnabled, onBack));
  return addEventListener.mock.calls.map(
    ([, listener]) => listener as () => boolean,
  );
}

it('handles the back action instead of the navigator', () => {
  const onBack = jest.fn();
  const [listener] = renderBackListeners({}, onBack);

  const isHandled = listener?.();

  expect(isHandled).toBe(true);
  expect(onBack).toHaveBeenCalledTimes(1);
});

it.each([{ isEnabled: false }, { isFocused: false }])(
  'leaves the back action to the navigator with %j',
  options => {
    expect(renderBackListeners(options)).toEqual([]);
  },
);
