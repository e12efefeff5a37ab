import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './keyValueStorage';

/**
 * A named store is SQLite on both systems. The library's default export is
 * its legacy store, whose `setMany` is not atomic on iOS.
 */
export function openDeviceStorage(databaseName: string): KeyValueStorage {
  return createAsyncStorage(databaseName);
}
