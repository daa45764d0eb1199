import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../types';

/** At up to three bytes each, this many UTF-16 code units fit in one row. */
const MAX_CHUNK_LENGTH = 500_000;
/** Before Android 12, SQLite accepts 999 parameters in one statement. */
const MAX_BATCH_SIZE = 900;
const CHUNK_KEY_PREFIX = 'chunk/';
const LOW_SURROGATE_PATTERN = /[\uDC00-\uDFFF]/;

type RowStorage = Pick<
  AsyncStorage,
  'getItem' | 'getMany' | 'setMany' | 'removeMany' | 'getAllKeys'
>;

/**
 * Stores values of any size, although Android cannot read back a row of more than about 2 MB.
 * A key's own row holds the number of its chunks.
 */
export class ChunkedStorage implements KeyValueStorage {
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(private readonly rows: RowStorage) {}

  async getItem(key: string): Promise<string | null> {
    return (await this.getMany([key]))[key] ?? null;
  }

  getMany(keys: string[]): Promise<Record<string, string | null>> {
    return this.runInOrder(async () => {
      const chunkCounts = await this.readRows(keys);
      const chunks = await this.readRows(
        keys.flatMap(key => listChunkKeys(key, chunkCounts[key])),
      );
      const joinChunks = (key: string): string =>
        listChunkKeys(key, chunkCounts[key])
          .map(chunkKey => chunks[chunkKey])
          .join('');
      return Object.fromEntries(
        keys.map(key => [key, chunkCounts[key] ? joinChunks(key) : null]),
      );
    });
  }

  setItem(key: string, value: string): Promise<void> {
    return this.runInOrder(async () => {
      const previousChunkKeys = listChunkKeys(
        key,
        await this.rows.getItem(key),
      );
      const chunks = splitIntoChunks(value);
      // One transaction, so that an interrupted write leaves the previous value whole.
      await this.rows.setMany({
        [key]: String(chunks.length),
        ...Object.fromEntries(
          chunks.map((chunk, index) => [getChunkKey(key, index), chunk]),
        ),
      });
      await this.removeRows(previousChunkKeys.slice(chunks.length));
    });
  }

  removeItem(key: string): Promise<void> {
    return this.removeMany([key]);
  }

  removeMany(keys: string[]): Promise<void> {
    return this.runInOrder(async () => {
      const chunkCounts = await this.readRows(keys);
      await this.removeRows(
        keys.flatMap(key => [key, ...listChunkKeys(key, chunkCounts[key])]),
      );
    });
  }

  async getAllKeys(): Promise<string[]> {
    const rowKeys = await this.runInOrder(() => this.rows.getAllKeys());
    return rowKeys.filter(key => !key.startsWith(CHUNK_KEY_PREFIX));
  }

  private async readRows(
    rowKeys: string[],
  ): Promise<Record<string, string | null>> {
    const batches = await Promise.all(
      splitIntoBatches(rowKeys).map(batch => this.rows.getMany(batch)),
    );
    return Object.assign({}, ...batches);
  }

  private async removeRows(rowKeys: string[]): Promise<void> {
    for (const batch of splitIntoBatches(rowKeys)) {
      await this.rows.removeMany(batch);
    }
  }

  /** AsyncStorage runs concurrent calls in any order, so an older write could replace a newer one. */
  private runInOrder<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const result = this.lastOperation.then(operation, operation);
    this.lastOperation = result;
    return result;
  }
}

function getChunkKey(key: string, index: number): string {
  return `${CHUNK_KEY_PREFIX}${index}/${key}`;
}

function listChunkKeys(key: string, chunkCount?: string | null): string[] {
  return Array.from({ length: Number(chunkCount ?? 0) }, (_, index) =>
    getChunkKey(key, index),
  );
}

function splitIntoBatches(keys: string[]): string[][] {
  return Array.from(
    { length: Math.ceil(keys.length / MAX_BATCH_SIZE) },
    (_, index) =>
      keys.slice(index * MAX_BATCH_SIZE, (index + 1) * MAX_BATCH_SIZE),
  );
}

function splitIntoChunks(text: string): string[] {
  if (text.length <= MAX_CHUNK_LENGTH) {
    return [text];
  }
  // Half of a surrogate pair does not survive the conversion to UTF-8.
  const endIndex = LOW_SURROGATE_PATTERN.test(text.charAt(MAX_CHUNK_LENGTH))
    ? MAX_CHUNK_LENGTH - 1
    : MAX_CHUNK_LENGTH;
  return [text.slice(0, endIndex), ...splitIntoChunks(text.slice(endIndex))];
}
