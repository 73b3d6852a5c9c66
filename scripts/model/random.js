const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;
// Separates the sequences of small consecutive seeds.
const SEED_SPREAD = 1_000_003;

/** Seeded Park–Miller generator, identical on every JavaScript engine. */
export function createRandom(seed) {
  let state = 1 + ((seed * SEED_SPREAD) % (MODULUS - 1));

  function drawUniform(min = 0, max = 1) {
    state = (state * MULTIPLIER) % MODULUS;
    return min + ((max - min) * state) / MODULUS;
  }

  const drawIndex = (count) => Math.floor(drawUniform(0, count));

  function drawWeightedItem(items, getWeight) {
    let totalWeight = 0;
    const cumulativeWeights = items.map((item) => (totalWeight += getWeight(item)));
    const target = drawUniform(0, totalWeight);
    return items[cumulativeWeights.findIndex((weight) => weight >= target)];
  }

  return {
    drawUniform,
    drawWeightedItem,
    drawIndex,
    drawItem: (items) => items[drawIndex(items.length)],
    drawBoolean: (probability) => drawUniform() < probability,
    drawLogUniform: (min, max) => min * (max / min) ** drawUniform(),
  };
}
