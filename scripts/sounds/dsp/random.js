import { createHash } from 'node:crypto';

// Parameters of the Lehmer generator. Their product stays below Number.MAX_SAFE_INTEGER.
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** Returns a random number generator whose sequence depends only on the string `seed`. */
export function createRandom(seed) {
  let state = (createHash('sha256').update(seed).digest().readUInt32BE() % (MODULUS - 1)) + 1;

  function drawUniform(min, max) {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (max - min) * (state / MODULUS);
  }

  return {
    drawUniform,
    drawLogUniform: (min, max) => Math.exp(drawUniform(Math.log(min), Math.log(max))),
    drawInteger: (min, max) => Math.floor(drawUniform(min, max + 1)),
  };
}
