import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType } from 'zod';

/** Entries of another version read as invalid, so an increment needs a migration. */
const FORMAT_VERSION = 1;
/** On a phone, `multiGet` takes quadratic time in its key count, and merges concurrent calls. */
const READ_BATCH_SIZE = 250;

interface StoredEntries<T> {
  values: T[];
  /** The keys of entries that are corrupt, fail the schema or have another format version. */
  invalidKeys: string[];
}

function serializeEntry(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

function parseEntry<T>(json: string | null, schema: ZodType<T>): T | null {
  try {
    const entry = JSON.parse(json ?? 'null');
    return entry?.version === FORMAT_VERSION ? schema.parse(entry.value) : null;
  } catch {
    return null;
  }
}

async function readInBatches(storageKeys: string[]): Promise<[string, string | null][]> {
  const entries: [string, string | null][] = [];
  for (let start = 0; start < storageKeys.length; start += READ_BATCH_SIZE) {
    const batch = await AsyncStorage.multiGet(storageKeys.slice(start, start + READ_BATCH_SIZE));
    entries.push(...batch);
  }
  return entries;
}

/** One user's JSON entries on this device. Every method rejects if the storage itself fails. */
export class UserStorage {
  /** The `FileStore` directory that holds all of this user's files. */
  readonly directory: string;
  private readonly keyPrefix: string;
  private isRemoved = false;

  constructor(userId: string) {
    this.directory = `users/${userId}`;
    this.keyPrefix = `users/${userId}/`;
  }

  /** Returns null if the entry is missing or invalid. */
  async read<T>(key: string, schema: ZodType<T>): Promise<T | null> {
    return parseEntry(await AsyncStorage.getItem(this.keyPrefix + key), schema);
  }

  /** Reads every entry whose key starts with `prefix`, in no particular order. */
  async readAll<T>(prefix: string, schema: ZodType<T>): Promise<StoredEntries<T>> {
    const keys = await this.listKeys(prefix);
    const entries = await readInBatches(keys.map((key) => this.keyPrefix + key));
    const result: StoredEntries<T> = { values: [], invalidKeys: [] };
    for (const [storageKey, json] of entries) {
      const value = parseEntry(json, schema);
      if (value === null) {
        result.invalidKeys.push(storageKey.slice(this.keyPrefix.length));
      } else {
        result.values.push(value);
      }
    }
    return result;
  }

  async write(key: string, value: unknown): Promise<void> {
    await this.writeMany([[key, value]]);
  }

  async writeMany(entries: [key: string, value: unknown][]): Promise<void> {
    // AsyncStorage rejects an empty batch.
    if (entries.length > 0 && !this.isRemoved) {
      await AsyncStorage.multiSet(
        entries.map(([key, value]) => [this.keyPrefix + key, serializeEntry(value)]),
      );
    }
  }

  async removeMany(keys: string[]): Promise<void> {
    if (keys.length > 0) {
      await AsyncStorage.multiRemove(keys.map((key) => this.keyPrefix + key));
    }
  }

  /** Also discards later writes to this instance, so that a task in progress restores nothing. */
  async removeAll(): Promise<void> {
    this.isRemoved = true;
    await this.removeMany(await this.listKeys(''));
  }

  private async listKeys(prefix: string): Promise<string[]> {
    const storageKeys = await AsyncStorage.getAllKeys();
    return storageKeys
      .filter((storageKey) => storageKey.startsWith(this.keyPrefix + prefix))
      .map((storageKey) => storageKey.slice(this.keyPrefix.length));
  }
}
