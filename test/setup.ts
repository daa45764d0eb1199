import { onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { NOW } from './fixtures/time';

// Without this mock, SafeAreaProvider renders no children.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// In fake time; longer than the delay before a failed query is retried.
configure({ asyncUtilTimeout: 5_000 });

beforeEach(() => {
  // Not enabled in the config: React's scheduler keeps the timer functions that it finds on import.
  jest.useFakeTimers({ now: new Date(NOW) });
  onlineManager.setOnline(true);
});
