import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createStoreBillingMock } from '../../../test/storeBilling.js';

// No test compiles the native code, so these check its linking and its declared interface.

const SOURCE_PATHS = {
  ios: 'modules/store-billing/ios/StoreBillingModule.swift',
  android:
    'modules/store-billing/android/src/main/java/app/fennlet/storebilling/StoreBillingModule.kt',
};

function resolveLinkedModule(platform) {
  const commandPath = require.resolve('expo/bin/autolinking');
  const commandArguments = [commandPath, 'resolve', '--platform', platform, '--json'];
  const { modules } = JSON.parse(execFileSync(process.execPath, commandArguments));
  return modules.find(({ packageName }) => packageName === 'store-billing');
}

test('autolinking resolves the Swift module', () => {
  expect(resolveLinkedModule('apple')).toMatchObject({
    pods: [{ podName: 'StoreBilling' }],
    modules: [{ class: 'StoreBillingModule' }],
  });
});

test('autolinking resolves the Kotlin module', () => {
  expect(resolveLinkedModule('android')).toMatchObject({
    projects: [{ modules: [{ classifier: 'app.fennlet.storebilling.StoreBillingModule' }] }],
  });
});

test.each(['ios', 'android'])('the %s source declares the functions of its mock', (platform) => {
  const source = readFileSync(SOURCE_PATHS[platform], 'utf8');
  const { addListener, ...mockFunctions } = createStoreBillingMock(platform);

  const declaredNames = [...source.matchAll(/AsyncFunction\("(\w+)"\)/g)].map(([, name]) => name);

  expect(declaredNames.sort()).toEqual(Object.keys(mockFunctions).sort());
});
