/**
 * Compares altitudes with the last accepted level. A climb or descent counts
 * in full once it exceeds the threshold; a smaller reversal is noise.
 */
export class Hysteresis {
  private trend: 'climb' | 'descent' | 'unknown' = 'unknown';
  /** Both equal the accepted level, or span the samples of an unknown trend. */
  private minM = Infinity;
  private maxM = -Infinity;

  /** Returns the accepted change, which is 0 for noise. */
  addAltitude(altM: number, thresholdM: number): number {
    if (this.trend === 'unknown') {
      this.minM = Math.min(this.minM, altM);
      this.maxM = Math.max(this.maxM, altM);
    }
    const riseM = altM - this.minM;
    const fallM = this.maxM - altM;
    const isClimb = riseM > (this.trend === 'climb' ? 0 : thresholdM);
    const isDescent = fallM > (this.trend === 'descent' ? 0 : thresholdM);
    if (!isClimb && !isDescent) {
      return 0;
    }
    this.trend = isClimb ? 'climb' : 'descent';
    this.minM = altM;
    this.maxM = altM;
    return isClimb ? riseM : -fallM;
  }

  /** Discounts up to `driftM` of change in either direction. */
  discountDrift(driftM: number): void {
    this.trend = 'unknown';
    this.minM += driftM;
    this.maxM -= driftM;
  }
}
