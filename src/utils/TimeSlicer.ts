/** Less than a frame, because Android runs timers once per frame. */
const SLICE_DURATION_MS = 12;

/** Splits a long computation so that the JS thread can render and take input. */
export class TimeSlicer {
  private sliceStartMs = performance.now();

  /** Await this after each batch of at most a few milliseconds of work. */
  async yieldIfDue(): Promise<void> {
    if (performance.now() - this.sliceStartMs < SLICE_DURATION_MS) {
      return;
    }
    await new Promise((resolve) => setTimeout(resolve, 0));
    this.sliceStartMs = performance.now();
  }
}
