import { resolveLinkedModule } from '../../../test/autolinking.js';

test.each([
  ['apple', { pods: [{ podName: 'AudioRoute' }], modules: [{ class: 'AudioRouteModule' }] }],
  [
    'android',
    { projects: [{ modules: [{ classifier: 'app.fennlet.audioroute.AudioRouteModule' }] }] },
  ],
])('autolinking resolves audio-route for %s', (platform, expectedModule) => {
  expect(resolveLinkedModule('audio-route', platform)).toMatchObject(expectedModule);
});
