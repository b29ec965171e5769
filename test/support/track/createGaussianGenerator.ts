const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Standard normal samples: a Lehmer generator and the Box–Muller transform. */
export function createGaussianGenerator(seed: number): () => number {
  // Small seeds would give sequences that are multiples of each other.
  let state = 1 + Math.floor(Math.abs(Math.sin(seed)) * (MODULUS - 2));
  const generateUniform = () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
  return () =>
    Math.sqrt(-2 * Math.log(generateUniform())) *
    Math.cos(2 * Math.PI * generateUniform());
}
