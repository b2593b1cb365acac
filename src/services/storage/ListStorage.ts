import { Mutex } from 'async-mutex';
import { splitIntoChunks } from '../../domain/collections';
import type { KeyValueStorage } from '../device';

/** At three bytes a character, a value stays under Android's 2 MB read limit. */
const MAX_VALUE_LENGTH = 500_000;
/** SQLite accepts 999 parameters in a statement. */
const MAX_KEYS_PER_CALL = 900;

/** Screens render between two reads, and the text of one is freed before the next. */
const LISTS_PER_READ = 128;

/** fraction runs from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Lists by name. */
export type Lists = Record<string, readonly unknown[]>;

type Entry = [key: string, value: string];

/** The first part of a list says how many parts it has; the others are stored under "<name>#<index>". */
type StoredPart<Item> = [partCount: number, items: Item[]];

/** Stores named lists of any size under one account's key prefix. */
export class ListStorage {
  private readonly mutex = new Mutex();
  private isClosed = false;
  /** The highest part count seen of each list that has had several parts. */
  private readonly maxPartCounts = new Map<string, number>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
  ) {}

  /** Runs a read-modify-write sequence with no other in progress. */
  runExclusive<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(() => {
      if (this.isClosed) {
        throw new Error('The storage of an ended session is closed');
      }
      return work();
    });
  }

  /** Waits for the sequences already requested and refuses later ones. */
  close(): Promise<void> {
    return this.mutex.runExclusive(() => {
      this.isClosed = true;
    });
  }

  /** Returns the lists called names, in order. A missing list is empty. */
  async readLists<Item>(
    names: readonly string[],
    onProgress?: ProgressListener,
  ): Promise<Item[][]> {
    const lists: Item[][] = [];
    for (const batch of splitIntoChunks(names, LISTS_PER_READ)) {
      for (const firstPart of await this.readValues(batch)) {
        const [partCount, items]: StoredPart<Item> =
          firstPart === null ? [1, []] : JSON.parse(firstPart);
        lists.push(
          partCount === 1
            ? items
            : items.concat(
                await this.readLaterParts<Item>(names[lists.length], partCount),
              ),
        );
      }
      onProgress?.(lists.length / names.length);
    }
    return lists;
  }

  /** Writes lists in one atomic call if they fit. If not, each list is still atomic, and finalLists are written last, together. */
  async writeLists(lists: Lists, finalLists: Lists = {}): Promise<void> {
    const atomicGroups = [
      ...this.encodeLists(lists),
      this.encodeLists(finalLists).flat(),
    ];
    let entries: Entry[] = [];
    for (const group of atomicGroups) {
      if (
        entries.length > 0 &&
        entries.length + group.length > MAX_KEYS_PER_CALL
      ) {
        await this.storage.setMany(Object.fromEntries(entries));
        entries = [];
      }
      entries.push(...group);
    }
    await this.storage.setMany(Object.fromEntries(entries));
  }

  /** Returns the rest of the name of every list whose name starts with namePrefix. */
  async listNameSuffixes(namePrefix: string): Promise<string[]> {
    const keys = await this.listKeys(namePrefix);
    return keys
      .map(key => key.slice(this.keyPrefix.length + namePrefix.length))
      .filter(suffix => !suffix.includes('#'));
  }

  async removeLists(namePrefix: string): Promise<void> {
    for (const keys of splitIntoChunks(
      await this.listKeys(namePrefix),
      MAX_KEYS_PER_CALL,
    )) {
      await this.storage.removeMany(keys);
    }
  }

  /** Returns the entries of each list. Parts that a shorter list no longer needs are emptied, so that removed items leave the disk. */
  private encodeLists(lists: Lists): Entry[][] {
    return Object.entries(lists).map(([name, items]) => {
      const parts = encodeParts(items);
      this.recordPartCount(name, parts.length);
      return Array.from(
        { length: this.maxPartCounts.get(name) ?? 1 },
        (_, index) => [
          this.keyPrefix + getPartName(name, index),
          `[${parts.length},${parts[index] ?? '[]'}]`,
        ],
      );
    });
  }

  private recordPartCount(name: string, partCount: number): void {
    if (partCount > (this.maxPartCounts.get(name) ?? 1)) {
      this.maxPartCounts.set(name, partCount);
    }
  }

  private async listKeys(namePrefix: string): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys.filter(key => key.startsWith(this.keyPrefix + namePrefix));
  }

  private async readLaterParts<Item>(
    name: string,
    partCount: number,
  ): Promise<Item[]> {
    this.recordPartCount(name, partCount);
    const partNames = Array.from({ length: partCount - 1 }, (_, index) =>
      getPartName(name, index + 1),
    );
    return (await this.readValues(partNames)).flatMap(part => {
      if (part === null) {
        throw new Error(`A part of the stored list ${name} is missing`);
      }
      return (JSON.parse(part) as StoredPart<Item>)[1];
    });
  }

  private async readValues(
    names: readonly string[],
  ): Promise<(string | null)[]> {
    const values: (string | null)[] = [];
    for (const keys of splitIntoChunks(
      names.map(name => this.keyPrefix + name),
      MAX_KEYS_PER_CALL,
    )) {
      const valuesByKey = await this.storage.getMany(keys);
      values.push(...keys.map(key => valuesByKey[key] ?? null));
    }
    return values;
  }
}

function getPartName(name: string, index: number): string {
  return index === 0 ? name : `${name}#${index}`;
}

function encodeParts(items: readonly unknown[]): string[] {
  const encoded = JSON.stringify(items);
  if (encoded.length <= MAX_VALUE_LENGTH || items.length === 1) {
    return [encoded];
  }
  return splitIntoChunks(items, Math.ceil(items.length / 2)).flatMap(
    encodeParts,
  );
}
