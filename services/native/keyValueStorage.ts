import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { ChunkedStorage } from './ChunkedStorage';

export const keyValueStorage = new ChunkedStorage(
  createAsyncStorage('stillspin'),
);
