import { expect, test } from 'vitest';

import { SETTING_VALUES } from '../test/fixtures.js';
import { DEFAULT_RATE_LIMITS } from './rate-limits/defaultRateLimits.js';
import { parseSettings } from './settings.js';

const VALUES = {
  ...SETTING_VALUES,
  PUSH_GATEWAY_URL: 'https://push.example.com/api/push',
  PUSH_GATEWAY_TOKEN: 'token',
  PUSH_IOS_TOPIC: 'com.example.fiveline',
};

test.each([
  ['HASH_SECRET', ''],
  ['HASH_SECRET', 'short'],
  ['TURN_SECRET', undefined],
  ['TURN_URLS', ''],
  ['TURN_URLS', 'stun:relay.example.com'],
  ['PUSH_GATEWAY_URL', 'push.example.com:8088'],
  ['PUSH_GATEWAY_TOKEN', ''],
  ['PUSH_IOS_TOPIC', ''],
  ['RATE_LIMITS', '{'],
  ['RATE_LIMITS', '{"unknownLimit":1}'],
  ['RATE_LIMITS', '{"registrationsPerDay":0}'],
  ['RATE_LIMITS', '{"registrationsPerDay":"1"}'],
])('fails with the name %s when its value is %j', (name, value) => {
  expect(() => parseSettings({ ...VALUES, [name]: value })).toThrow(`Setting ${name} is missing`);
});

test('keeps an invalid secret out of the error message', () => {
  const message = expect.not.stringContaining('short-secret');

  expect(() => parseSettings({ ...VALUES, HASH_SECRET: 'short-secret' })).toThrow(
    expect.objectContaining({ message }),
  );
});

test('splits TURN_URLS at commas, with or without spaces', () => {
  const { relay } = parseSettings({ ...VALUES, TURN_URLS: 'turn:a:3478, turns:a:443,turn:b' });

  expect(relay.urls).toEqual(['turn:a:3478', 'turns:a:443', 'turn:b']);
});

test('ignores the line break that ends a piped secret', () => {
  const { relay } = parseSettings({ ...VALUES, TURN_SECRET: `${VALUES.TURN_SECRET}\n` });

  expect(relay.secret).toBe(VALUES.TURN_SECRET);
});

test('turns push off when PUSH_GATEWAY_URL is empty', () => {
  expect(parseSettings({ ...SETTING_VALUES, PUSH_GATEWAY_URL: '' }).pushGateway).toBeNull();
});

test('overrides only the rate limits that RATE_LIMITS names', () => {
  const { rateLimits } = parseSettings({ ...VALUES, RATE_LIMITS: '{"registrationsPerDay":5}' });

  expect(rateLimits).toEqual({ ...DEFAULT_RATE_LIMITS, registrationsPerDay: 5 });
});
