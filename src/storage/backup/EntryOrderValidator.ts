import {
  getItemKey,
  isItemEntry,
  type BackupEntry,
  type ItemEntry,
} from './backupFormat';

/** Detects the repeated, misplaced and missing entries of one backup file. */
export class EntryOrderValidator {
  hasEnded = false;
  private entryCount = 0;
  private readonly itemKeys = new Set<string>();
  private lastItem: ItemEntry | null = null;
  private lastChunkIndex = -1;

  /** Returns false if `entry` cannot follow the entries accepted so far. */
  acceptEntry(entry: BackupEntry): boolean {
    const isFirstEntry = this.entryCount === 0;
    if (
      this.hasEnded ||
      isFirstEntry !== (entry.type === 'header') ||
      !this.isExpected(entry)
    ) {
      return false;
    }
    this.entryCount += 1;
    this.hasEnded = entry.type === 'end';
    if (entry.type === 'points') {
      this.lastChunkIndex = entry.chunkIndex;
    } else if (isItemEntry(entry)) {
      this.itemKeys.add(getItemKey(entry));
      this.lastItem = entry;
      this.lastChunkIndex = -1;
    }
    return true;
  }

  private isExpected(entry: BackupEntry): boolean {
    const { lastItem } = this;
    switch (entry.type) {
      case 'points':
        // An index is skipped where the exporting phone had a damaged chunk.
        return (
          (lastItem?.type === 'trip' || lastItem?.type === 'route') &&
          entry.parentKey === getItemKey(lastItem) &&
          entry.chunkIndex > this.lastChunkIndex &&
          entry.chunkIndex < lastItem.record.chunkCount
        );
      case 'photo':
        return (
          lastItem?.type === 'sighting' &&
          entry.sightingId === lastItem.record.id
        );
      case 'end':
        return entry.entryCount === this.entryCount;
      default:
        return !isItemEntry(entry) || !this.itemKeys.has(getItemKey(entry));
    }
  }
}
