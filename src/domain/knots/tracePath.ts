import type { IndexRange } from './KnotDiagram';

/** react-native-svg needs path data even when there is nothing to draw. */
export const EMPTY_PATH = 'M0 0';

/** Preformatted path data, so that an animation frame only joins strings. */
export interface PathSource {
  /** `line` connects vertices, and `marks` concatenates subpaths. */
  shape: 'line' | 'marks';
  /** Shows only the leading sample and this many behind it. */
  tipSampleCount?: number;
  /** One for each sample of the rope. */
  fragments: readonly string[];
  /** The samples that belong to the stroke's layer. */
  ranges: readonly IndexRange[];
  /** Extends each range, to cover the seam with the adjacent layer. */
  overlapCount: number;
  /** The samples that appear as the progress goes from 0 to 1. */
  revealRange: IndexRange;
  /** Reveals from both bounds towards the middle. */
  isBight: boolean;
}

function findVisibleRanges(source: PathSource, progress: number): IndexRange[] {
  'worklet';
  const { startIndex, endIndex } = source.revealRange;
  const lastIndex = source.fragments.length - 1;
  const revealedCount = Math.round((endIndex - startIndex) * progress);
  if (!source.isBight) {
    const tipIndex = startIndex + revealedCount;
    return [
      {
        startIndex: tipIndex - (source.tipSampleCount ?? tipIndex),
        endIndex: tipIndex,
      },
    ];
  }
  if (progress === 1) {
    return [{ startIndex: 0, endIndex: lastIndex }];
  }
  const legCount = Math.floor(revealedCount / 2);
  return [
    { startIndex: 0, endIndex: startIndex + legCount },
    { startIndex: endIndex - legCount, endIndex: lastIndex },
  ];
}

/** Returns the SVG path data of `source` at `progress`, from 0 to 1. */
export function tracePath(source: PathSource, progress: number): string {
  'worklet';
  let path = '';
  for (const visibleRange of findVisibleRanges(source, progress)) {
    for (const range of source.ranges) {
      const startIndex = Math.max(
        range.startIndex - source.overlapCount,
        visibleRange.startIndex,
        0,
      );
      const endIndex = Math.min(
        range.endIndex + source.overlapCount,
        visibleRange.endIndex,
      );
      if (startIndex <= endIndex) {
        const fragments = source.fragments.slice(startIndex, endIndex + 1);
        path +=
          source.shape === 'marks'
            ? fragments.join('')
            : `M${fragments.join('L')}`;
      }
    }
  }
  return path || EMPTY_PATH;
}
