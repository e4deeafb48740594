const MODULUS = 2_147_483_647;

/** Returns a repeatable source of numbers between 0 and 1: the Park-Miller generator. */
export function createRandomGenerator(seed: number): () => number {
  let state = seed * 1_000_003;
  return () => {
    state = (state * 48_271) % MODULUS;
    return state / MODULUS;
  };
}
