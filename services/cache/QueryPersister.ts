import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';
import type { KeyValueStorage, Unsubscribe } from '../types';

const FORMAT_VERSION = 1;
/** Android cannot read back a storage row of more than about 2 MB. */
const MAX_ENTRY_BYTE_COUNT = 1_900_000;
const MAX_TOTAL_BYTE_COUNT = 8_000_000;

// Hermes provides TextEncoder, but React Native's types omit it.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

interface StoredQuery {
  version: number;
  queryKey: QueryKey;
  updatedAt: number;
  data: unknown;
}

/** Keeps each query's data in its own storage row, without expiry and within a total size. */
export class QueryPersister {
  /** By storage key, least recently written first. */
  private readonly byteCounts = new Map<string, number>();

  constructor(
    private readonly queryClient: QueryClient,
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
  ) {}

  async restoreQueries(): Promise<void> {
    const allKeys = await this.storage.getAllKeys();
    const rows = await this.storage.getMany(
      allKeys.filter(key => key.startsWith(this.keyPrefix)),
    );
    const entries = Object.entries(rows)
      .flatMap(([key, text]) =>
        text ? { key, text, query: JSON.parse(text) as StoredQuery } : [],
      )
      .sort((a, b) => a.query.updatedAt - b.query.updatedAt);

    for (const { key, text, query } of entries) {
      this.byteCounts.set(key, countBytes(text));
      if (query.version === FORMAT_VERSION) {
        this.queryClient.setQueryData(query.queryKey, query.data, {
          updatedAt: query.updatedAt,
        });
      }
    }
    // Live updates were missed while the app was closed.
    await this.queryClient.invalidateQueries();
  }

  start(onError: (error: unknown) => void): Unsubscribe {
    return this.queryClient.getQueryCache().subscribe(event => {
      if (event.type === 'updated' && event.action.type === 'success') {
        this.persistQuery(event.query).catch(onError);
      }
    });
  }

  private async persistQuery({
    queryHash,
    queryKey,
    state,
  }: Query): Promise<void> {
    const key = this.keyPrefix + queryHash;
    const stored: StoredQuery = {
      version: FORMAT_VERSION,
      queryKey,
      updatedAt: state.dataUpdatedAt,
      data: state.data,
    };
    const text = JSON.stringify(stored);
    const byteCount = countBytes(text);

    this.byteCounts.delete(key);
    if (byteCount > MAX_ENTRY_BYTE_COUNT) {
      await this.storage.removeItem(key);
      return;
    }
    this.byteCounts.set(key, byteCount);
    await this.storage.setItem(key, text);
    await this.evictOldestEntries();
  }

  private async evictOldestEntries(): Promise<void> {
    let totalByteCount = [...this.byteCounts.values()].reduce(
      (sum, byteCount) => sum + byteCount,
      0,
    );
    for (const [key, byteCount] of this.byteCounts) {
      if (totalByteCount <= MAX_TOTAL_BYTE_COUNT) {
        return;
      }
      totalByteCount -= byteCount;
      this.byteCounts.delete(key);
      await this.storage.removeItem(key);
    }
  }
}

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
