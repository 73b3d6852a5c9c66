import { createFakeSharing } from './fakeDevice.js';

/** Downloads the file in place of the share sheet. */
export function createBrowserSharing() {
  const fakeSharing = createFakeSharing();
  return {
    ...fakeSharing,
    async shareFile(file) {
      await fakeSharing.shareFile(file);
      Object.assign(document.createElement('a'), { href: file.uri, download: file.title }).click();
    },
  };
}
