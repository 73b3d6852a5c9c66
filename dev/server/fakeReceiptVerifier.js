export function createFakeReceiptVerifiers() {
  return {};
}
