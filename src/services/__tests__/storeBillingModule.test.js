import { readFileSync } from 'node:fs';
import { resolveLinkedModule } from '../../../test/autolinking.js';
import { createStoreBillingMock } from '../../../test/storeBilling.js';

// No test compiles the native code, so these check its linking and its declared interface.

const SOURCE_PATHS = {
  ios: 'modules/store-billing/ios/StoreBillingModule.swift',
  android:
    'modules/store-billing/android/src/main/java/app/fennlet/storebilling/StoreBillingModule.kt',
};

test('autolinking resolves the Swift module', () => {
  expect(resolveLinkedModule('store-billing', 'apple')).toMatchObject({
    pods: [{ podName: 'StoreBilling' }],
    modules: [{ class: 'StoreBillingModule' }],
  });
});

test('autolinking resolves the Kotlin module', () => {
  expect(resolveLinkedModule('store-billing', 'android')).toMatchObject({
    projects: [{ modules: [{ classifier: 'app.fennlet.storebilling.StoreBillingModule' }] }],
  });
});

test.each(['ios', 'android'])('the %s source declares the functions of its mock', (platform) => {
  const source = readFileSync(SOURCE_PATHS[platform], 'utf8');
  const { addListener, ...mockFunctions } = createStoreBillingMock(platform);

  const declaredNames = [...source.matchAll(/AsyncFunction\("(\w+)"\)/g)].map(([, name]) => name);

  expect(declaredNames.sort()).toEqual(Object.keys(mockFunctions).sort());
});
