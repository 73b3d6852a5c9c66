import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseConfig } from '../config.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://fennlet@127.0.0.1/fennlet',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Fennlet <sign-in@example.com>',
  AUTH_SECRET: 'x'.repeat(32),
};

for (const name of Object.keys(REQUIRED_VARIABLES)) {
  test(`names ${name} when it is empty`, () => {
    assert.throws(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: '' }), new RegExp(name));
  });
}

for (const [name, value] of [
  ['AUTH_SECRET', 'x'.repeat(31)],
  ['SMTP_URL', 'mail.example.com'],
  ['PORT', 'eighty'],
  ['TRUST_PROXY', 'sometimes'],
  ['MEDIA_QUOTA_MB', '-1'],
]) {
  test(`rejects ${name}=${value}`, () => {
    assert.throws(() => parseConfig({ ...REQUIRED_VARIABLES, [name]: value }), new RegExp(name));
  });
}

for (const [value, expectedValue] of [
  [undefined, false],
  ['false', false],
  ['true', true],
  ['10.0.0.0/8, ::1', ['10.0.0.0/8', '::1']],
]) {
  test(`parses TRUST_PROXY=${value}`, () => {
    const config = parseConfig({ ...REQUIRED_VARIABLES, TRUST_PROXY: value });

    assert.deepEqual(config.TRUST_PROXY, expectedValue);
  });
}
