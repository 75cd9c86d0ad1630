const MODULUS = 2_147_483_647;

/** A seeded Lehmer generator, so that generated books are reproducible. */
export function createRandom(seed) {
  let state = (seed * 7919) % MODULUS || 1;
  const nextFraction = () => {
    state = (state * 48_271) % MODULUS;
    return state / MODULUS;
  };
  const nextInteger = (min, max) =>
    min + Math.floor(nextFraction() * (max - min + 1));

  return {
    nextInteger,
    nextBoolean: probability => nextFraction() < probability,
    pickItem: items => items[nextInteger(0, items.length - 1)],
    nextId: () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
        nextInteger(0, 15).toString(16),
      ),
  };
}
