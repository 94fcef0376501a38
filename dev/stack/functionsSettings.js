// The functions' parameters and secrets on the emulators. None of these values is for production.

import { DEFAULT_RATE_LIMITS } from '@fiveline/functions/src/rate-limits/defaultRateLimits.js';

import { FUNCTIONS_REGION, getOrigin } from '../settings.js';

export const DEV_SECRETS = {
  HASH_SECRET: 'dev-hash-secret-for-the-emulators-only',
  TURN_SECRET: 'dev-turn-secret-for-the-emulators-only',
  PUSH_GATEWAY_TOKEN: 'dev-push-gateway-token',
};

// Every local client shares one address and the global counters. Limits per number stay as deployed.
const SHARED_LIMIT_PATTERN = /PerAddress|^registrations|^unknownRoomEnds/;
const RELAXED_LIMIT = 1_000_000;

export function createDevParameters({ host, ports }) {
  const relaxedLimits = Object.keys(DEFAULT_RATE_LIMITS)
    .filter((name) => SHARED_LIMIT_PATTERN.test(name))
    .map((name) => [name, RELAXED_LIMIT]);
  return {
    FUNCTIONS_REGION,
    WARM_INSTANCE_COUNT: 0,
    TURN_URLS: `turn:${host}:${ports.relay}?transport=udp`,
    PUSH_GATEWAY_URL: `${getOrigin(ports.pushGateway)}/api/push`,
    PUSH_IOS_TOPIC: 'dev.fiveline',
    RATE_LIMITS: JSON.stringify(Object.fromEntries(relaxedLimits)),
  };
}
