import { action, makeObservable, observableRef } from 'mobx';
import type { z } from 'zod';
import type { Database } from './Database';

export interface RecordDefinition<Value> {
  key: string;
  schema: z.ZodType<Value>;
}

/** One observable record under a fixed key. */
export class RecordRepository<Value> {
  /** Null before `load`, and when the record is absent or unreadable. */
  value: Value | null = null;

  constructor(
    private readonly database: Database,
    private readonly definition: RecordDefinition<Value>,
  ) {
    makeObservable<this, 'setValue'>(this, {
      value: observableRef,
      setValue: action,
    });
    database.registerRepository(() => this.load());
  }

  get isUnreadable(): boolean {
    return this.database.unreadableKeys.has(this.definition.key);
  }

  async load(): Promise<void> {
    const valueBeforeRead = this.value;
    const storedValue = await this.database.readRecord(
      this.definition.key,
      this.definition.schema,
    );
    // A value that was saved during the read is newer than the stored one.
    if (this.value === valueBeforeRead && !this.isUnreadable) {
      this.setValue(storedValue);
    }
  }

  /** Updates `value` at once. Resolves with false if the write is being retried. */
  save(value: Value): Promise<boolean> {
    const didSave = this.database.saveRecords({ [this.definition.key]: value });
    this.setValue(value);
    return didSave;
  }

  remove(): Promise<boolean> {
    const didRemove = this.database.removeRecords([this.definition.key]);
    this.setValue(null);
    return didRemove;
  }

  private setValue(value: Value | null): void {
    this.value = value;
  }
}
