import type { ErrorBody } from '@apiTypes';

import { isRefusal } from '../api/apiError';
import { Emitter } from '../emitter';
import { Mutex } from '../mutex';
import type { Runtime } from '../runtime';
import type { KeyValueStorage } from '../services/services';
import type { SyncScheduler, SyncSource } from './syncScheduler';

export type QueueDependencies = Pick<Runtime, 'services' | 'store' | 'persistor' | 'scheduler'>;

interface QueueDefinition<Item> {
  /** Includes the format version of the stored items. */
  storageKey: string;
  /** A new item replaces a queued one with the same key. */
  getKey(item: Item): string;
  sendItem(item: Item): Promise<void>;
  /** Runs before a refused item is removed. */
  handleRefusal(item: Item, refusal: ErrorBody): void | Promise<void>;
}

/** A persistent FIFO queue of writes. Subscribers see a change only after it is stored. */
export class WriteQueue<Item> implements SyncSource {
  private items: readonly Item[] = [];
  private readonly changes = new Emitter();
  private readonly mutex = new Mutex();

  constructor(
    private readonly definition: QueueDefinition<Item>,
    private readonly storage: KeyValueStorage,
    private readonly scheduler: SyncScheduler,
  ) {
    scheduler.addSource(this);
  }

  readonly subscribe = this.changes.subscribe;
  readonly getItems = (): readonly Item[] => this.items;

  async loadItems(): Promise<void> {
    const stored = await this.storage.getItem(this.definition.storageKey);
    this.items = stored === null ? [] : (JSON.parse(stored) as Item[]);
  }

  async enqueueItem(item: Item): Promise<void> {
    const key = this.definition.getKey(item);
    await this.updateItems(items => [
      ...items.filter(queued => this.definition.getKey(queued) !== key),
      item,
    ]);
    this.scheduler.scheduleFlush(this);
  }

  clearItems(): Promise<void> {
    return this.updateItems(() => []);
  }

  async syncNext(): Promise<boolean> {
    const item = this.items[0];
    if (item === undefined) {
      return false;
    }
    try {
      await this.definition.sendItem(item);
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      // The item is gone if it was replaced, or the user signed out, during the request.
      if (this.items.includes(item)) {
        await this.definition.handleRefusal(item, error);
      }
    }
    await this.updateItems(items => items.filter(queued => queued !== item));
    return true;
  }

  private updateItems(computeItems: (items: readonly Item[]) => Item[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const items = computeItems(this.items);
      await this.storage.setItem(this.definition.storageKey, JSON.stringify(items));
      this.items = items;
      this.changes.emit();
    });
  }
}
