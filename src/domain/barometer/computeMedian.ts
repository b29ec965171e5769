import { getElement } from '../../utils/arrays';

/** `values` must not be empty. */
export function computeMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (sortedValues.length - 1) / 2;
  return (
    (getElement(sortedValues, Math.floor(middleIndex)) +
      getElement(sortedValues, Math.ceil(middleIndex))) /
    2
  );
}
