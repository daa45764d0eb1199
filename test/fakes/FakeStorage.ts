import type {
  Credentials,
  KeyValueStorage,
  TokenStorage,
} from '../../services/types';

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly values: Map<string, string>;

  constructor(initialValues: Record<string, string> = {}) {
    this.values = new Map(Object.entries(initialValues));
  }

  async getItem(key: string) {
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    this.values.set(key, value);
  }

  async removeItem(key: string) {
    this.values.delete(key);
  }

  async getMany(keys: string[]) {
    return Object.fromEntries(
      keys.map(key => [key, this.values.get(key) ?? null]),
    );
  }

  async removeMany(keys: string[]) {
    keys.forEach(key => this.values.delete(key));
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }
}

/** The AsyncStorage under a `ChunkedStorage`. */
export class FakeRowStorage extends FakeKeyValueStorage {
  async setMany(entries: Record<string, string>) {
    Object.entries(entries).forEach(([key, row]) => this.values.set(key, row));
  }
}

export class FakeTokenStorage implements TokenStorage {
  constructor(public credentials: Credentials | null) {}

  async load() {
    return this.credentials;
  }

  async save(credentials: Credentials) {
    this.credentials = credentials;
  }

  async clear() {
    this.credentials = null;
  }
}
