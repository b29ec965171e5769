/** Weight of a sample that arrives `intervalMs` after the previous one. */
export function computeSampleWeight(
  intervalMs: number,
  timeConstantMs: number,
): number {
  return 1 - Math.exp(-intervalMs / timeConstantMs);
}

/** An exponential moving average of samples at irregular intervals. */
export class ExponentialAverage {
  value: number | null = null;
  private lastTimeMs = 0;
  private sampleCount = 0;

  constructor(private readonly timeConstantMs: number) {}

  addSample(sample: number, timeMs: number): number {
    this.sampleCount += 1;
    // Starts as an arithmetic mean, so that the first sample does not dominate.
    const weight = Math.max(
      1 / this.sampleCount,
      computeSampleWeight(timeMs - this.lastTimeMs, this.timeConstantMs),
    );
    const previousValue = this.value ?? sample;
    this.value = previousValue + weight * (sample - previousValue);
    this.lastTimeMs = timeMs;
    return this.value;
  }
}
