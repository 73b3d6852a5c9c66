import { createAppConfig } from '../app.config.js';

export default {
  ...createAppConfig('..'),
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single' },
};
