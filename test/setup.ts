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
  jest.clearAllTimers();
  jest.setSystemTime(new Date(NOW));
  onlineManager.setOnline(true);
});
