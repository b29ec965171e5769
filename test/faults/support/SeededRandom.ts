/** The Mulberry32 generator. */
export class SeededRandom {
  constructor(private state: number) {}

  /** From 0 up to, but excluding, 1. */
  getFraction() {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let hash = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    hash ^= hash + Math.imul(hash ^ (hash >>> 7), hash | 61);
    return ((hash ^ (hash >>> 14)) >>> 0) / 2 ** 32;
  }

  getBoolean(trueProbability = 0.5) {
    return this.getFraction() < trueProbability;
  }

  /** Includes `min` and `max`. */
  getInteger(min, max) {
    return min + Math.floor(this.getFraction() * (max - min + 1));
  }

  pickElement(elements) {
    return elements[this.getInteger(0, elements.length - 1)];
  }
}
