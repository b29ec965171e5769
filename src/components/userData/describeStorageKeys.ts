import { countItems } from '../../storage/backup/backupFormat';
import { CHUNK_KEY_PREFIX } from '../../storage/records/pointChunk';
import { formatList } from '../../utils/formatList';
import { formatCount } from '../../utils/numbers';
import { formatNonzeroCounts } from './itemPresentation';

/** `1 trip, 2 track sections and 1 app record`. */
export function describeStorageKeys(keys: readonly string[]): string {
  const itemCounts = countItems(keys);
  const itemCount = Object.values(itemCounts).reduce(
    (sum, count) => sum + count,
  );
  const chunkCount = keys.filter((key) =>
    key.startsWith(CHUNK_KEY_PREFIX),
  ).length;
  const otherCount = keys.length - itemCount - chunkCount;

  const descriptions = formatNonzeroCounts(itemCounts);
  if (chunkCount > 0) {
    descriptions.push(formatCount(chunkCount, 'track section'));
  }
  if (otherCount > 0) {
    descriptions.push(formatCount(otherCount, 'app record'));
  }
  return formatList(descriptions);
}
