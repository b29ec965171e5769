const STEP_MULTIPLIERS = [1, 2, 5];

/** Round, evenly spaced values that enclose `min` and `max`, at least `minStep` apart. */
export function computeAxisTicks(
  min: number,
  max: number,
  maxIntervalCount: number,
  minStep: number,
): number[] {
  const unroundedStep = Math.max((max - min) / maxIntervalCount, minStep);
  const magnitude = 10 ** Math.floor(Math.log10(unroundedStep));
  const step =
    magnitude *
    (STEP_MULTIPLIERS.find(
      (multiplier) => multiplier * magnitude >= unroundedStep,
    ) ?? 10);
  const firstIndex = Math.floor(min / step);
  const lastIndex = Math.max(Math.ceil(max / step), firstIndex + 1);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) =>
    Number(((firstIndex + offset) * step).toPrecision(12)),
  );
}
