// Runs Expo's command line with the settings that it needs on Node 20. Child processes inherit them.
const polyfillPath = require.resolve('./nodePolyfills.cjs');

require(polyfillPath);
process.env.NODE_OPTIONS = `${process.env.NODE_OPTIONS ?? ''} --require ${JSON.stringify(polyfillPath)}`;
process.env.EXPO_NO_TYPESCRIPT_SETUP = '1';
process.env.EXPO_NO_TELEMETRY = '1';
// Versions are pinned and no Expo account is used, so no command needs Expo's servers.
process.env.EXPO_OFFLINE ??= '1';

require('expo/bin/cli');
