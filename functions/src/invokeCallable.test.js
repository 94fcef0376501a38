import { randomUUID } from 'node:crypto';

import { CALLABLES } from '@fiveline/contract/callables.js';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  createBase64,
  createCall,
  createImage,
  createMessage,
  createRegistration,
  createWebCall,
} from '../test/fixtures.js';
import { invokeCallable } from './invokeCallable.js';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };
const TARGET = { number: '48213', publicKey: createBase64() };

const VALID_REQUESTS = {
  registerDevice: createRegistration(),
  refreshSession: { number: TARGET.number, deviceToken: createBase64() },
  heartbeat: {},
  reserveNumber: {},
  releaseNumber: {},
  checkNumber: { number: TARGET.number },
  updateReachability: { allowsWebCallers: true, isDoNotDisturbOn: false },
  updatePushToken: { pushToken: 'token', pushPlatform: 'ios' },
  blockNumber: { number: TARGET.number },
  unblockNumber: { blockId: createBase64() },
  listBlocks: {},
  sendMessage: createMessage(TARGET, createImage()),
  markRead: { id: randomUUID() },
  startCall: createCall(TARGET),
  webCall: createWebCall(TARGET),
  endCall: { roomId: randomUUID(), endReason: 'hangUp' },
};

// A request that is refused with these dependencies has neither read nor stored anything.
const FAILING_DEPENDENCIES = new Proxy(
  {},
  {
    get() {
      throw Object.assign(new Error('The handler used a dependency'), { code: 'handler-reached' });
    },
  },
);

function getOutcome(name, data) {
  const auth = { uid: '12345', token: { registrationId: 'registration' } };
  const request = { data, auth, rawRequest: { headers: {} } };
  return invokeCallable(FAILING_DEPENDENCIES, name, request).catch((error) => error.code);
}

function assertRefused(name, dataArbitrary) {
  const property = fc.asyncProperty(dataArbitrary, async (data) => {
    expect(await getOutcome(name, data)).toBe('invalid-request');
  });
  return fc.assert(property, PROPERTY_OPTIONS);
}

describe.each(Object.keys(CALLABLES))('%s', (name) => {
  const validData = VALID_REQUESTS[name];

  test('passes a valid request to its handler', async () => {
    expect(await getOutcome(name, validData)).toBe('handler-reached');
  });

  test('refuses data that is not an object', () =>
    assertRefused(
      name,
      fc.jsonValue().filter((value) => value?.constructor !== Object),
    ));

  test('refuses an extra field', () => {
    const fieldNames = fc.oneof(fc.string(), fc.constantFrom('status', 'constructor', 'toString'));
    const extraFields = fieldNames.filter((field) => !Object.hasOwn(validData, field));
    return assertRefused(
      name,
      fc.tuple(extraFields, fc.jsonValue()).map(([field, value]) => ({
        ...validData,
        [field]: value,
      })),
    );
  });

  for (const [field, validValue] of Object.entries(validData)) {
    test(`refuses ${field} of a wrong type or size`, () => {
      const wrongValues = fc.oneof(
        fc.jsonValue().filter((value) => value !== null && typeof value !== typeof validValue),
        fc.constantFrom('', [], {}, [validValue], 'A'.repeat(100_000)),
      );
      return assertRefused(
        name,
        wrongValues.map((value) => ({ ...validData, [field]: value })),
      );
    });
  }
});

test.each([
  ['a text that is not padded', { ciphertext: createBase64(1_000) }],
  ['a text above the limit', { ciphertext: createBase64(9 * 1_024) }],
  ['an image that is not padded', { image: createImage(60_001) }],
  ['an image above 3,000,000 bytes', { image: createImage(3_060_000) }],
  ['an image with an extra field', { image: { ...createImage(), width: 1 } }],
  ['an id that is a path', { id: `${randomUUID()}/chunks/0` }],
  ['a number with a leading zero', { to: '01234' }],
  ['a number with a trailing line break', { to: '12345\n' }],
])('sendMessage refuses %s', async (description, changes) => {
  const data = { ...VALID_REQUESTS.sendMessage, ...changes };

  expect(await getOutcome('sendMessage', data)).toBe('invalid-request');
});
