/** Returns the receipt verifier of each configured store, keyed by platform. */
export function createReceiptVerifiers() {
  return {};
}
