import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';
import type { KeyValueStorage, Unsubscribe } from '../types';
import type { ResourceName } from './queryKeys';

const FORMAT_VERSION = 1;
const MAX_TOTAL_CHARACTER_COUNT = 16_000_000;
/** Never evicted, because no screen or draft opens offline without them. */
const PINNED_RESOURCES: ResourceName[] = [
  'workspace',
  'distributors',
  'platforms',
];

interface StoredQuery {
  version: number;
  queryKey: QueryKey;
  updatedAt: number;
  data: unknown;
}

/** Keeps each query's data under its own storage key, without expiry and within a total size. */
export class QueryPersister {
  /** Of the entries that can be evicted, by storage key, least recently written first. */
  private readonly characterCounts = new Map<string, number>();

  constructor(
    private readonly queryClient: QueryClient,
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
    private readonly onError: (error: unknown) => void,
  ) {}

  async restoreQueries(): Promise<void> {
    const allKeys = await this.storage.getAllKeys();
    const rows = await this.storage.getMany(
      allKeys.filter(key => key.startsWith(this.keyPrefix)),
    );
    const entries = Object.entries(rows)
      .flatMap(([key, text]) => {
        const query = text && this.parseQuery(text);
        return query ? { key, text, query } : [];
      })
      .sort((a, b) => a.query.updatedAt - b.query.updatedAt);

    for (const { key, text, query } of entries) {
      this.recordEntry(key, query.queryKey, text);
      if (query.version === FORMAT_VERSION) {
        this.queryClient.setQueryData(query.queryKey, query.data, {
          updatedAt: query.updatedAt,
        });
      }
    }
    // Live updates were missed while the app was closed.
    await this.queryClient.invalidateQueries();
  }

  start(): Unsubscribe {
    return this.queryClient.getQueryCache().subscribe(event => {
      if (event.type === 'updated' && event.action.type === 'success') {
        this.persistQuery(event.query).catch(this.onError);
      }
    });
  }

  private parseQuery(text: string): StoredQuery | undefined {
    try {
      return JSON.parse(text);
    } catch (error) {
      this.onError(error);
      return undefined;
    }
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

    if (text.length > MAX_TOTAL_CHARACTER_COUNT) {
      this.characterCounts.delete(key);
      await this.storage.removeItem(key);
      return;
    }
    this.recordEntry(key, queryKey, text);
    await this.storage.setItem(key, text);
    await this.evictOldestEntries();
  }

  private recordEntry(key: string, [resource]: QueryKey, text: string): void {
    this.characterCounts.delete(key);
    if (!PINNED_RESOURCES.includes(resource)) {
      this.characterCounts.set(key, text.length);
    }
  }

  private async evictOldestEntries(): Promise<void> {
    let totalCharacterCount = [...this.characterCounts.values()].reduce(
      (sum, characterCount) => sum + characterCount,
      0,
    );
    const evictedKeys: string[] = [];
    for (const [key, characterCount] of this.characterCounts) {
      if (totalCharacterCount <= MAX_TOTAL_CHARACTER_COUNT) {
        break;
      }
      totalCharacterCount -= characterCount;
      this.characterCounts.delete(key);
      evictedKeys.push(key);
    }
    await Promise.all(evictedKeys.map(key => this.storage.removeItem(key)));
  }
}
