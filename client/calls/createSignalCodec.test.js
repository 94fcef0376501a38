import fc from 'fast-check';
import { expect, test } from 'vitest';

import { loadSodium } from '../browser/loadSodium.js';
import { generateSecret } from '../crypto/random.js';
import { createReferenceCipher } from '../crypto/test/referenceCrypto.js';
import { createSignalCodec } from './createSignalCodec.js';
import { isProtocolError } from './protocolError.js';

const sodium = await loadSodium();
const signalKeys = { caller: generateSecret(sodium), callee: generateSecret(sodium) };
const offer = { type: 'offer', offerIndex: 0, sdp: 'v=0' };
const PROPERTY_OPTIONS = { seed: 7, numRuns: 300 };

const createCodec = (role, changes) =>
  createSignalCodec(sodium, { roomId: 'room', role, transport: 'server', signalKeys, ...changes });

function expectRejection(codec, encodedSignal) {
  expect(() => codec.decodeSignal(encodedSignal)).toThrow(
    expect.toSatisfy(isProtocolError, 'a protocol error'),
  );
}

test('the peer decodes an encoded signal', () => {
  const encodedSignal = createCodec('caller').encodeSignal(offer);

  expect(createCodec('callee').decodeSignal(encodedSignal)).toEqual(offer);
});

test('an independent implementation decodes an encoded signal', () => {
  const [sequence, nonce, ciphertext] = createCodec('caller').encodeSignal(offer).split('.');

  const additionalDataText = `[1,"room","caller","server",${sequence}]`;
  const cipher = createReferenceCipher({ key: signalKeys.caller, nonce, additionalDataText });
  expect(JSON.parse(cipher.decrypt(ciphertext))).toEqual(offer);
});

test('ignores a replayed signal', () => {
  const encodedSignal = createCodec('caller').encodeSignal(offer);
  const codec = createCodec('callee');
  codec.decodeSignal(encodedSignal);

  expect(codec.decodeSignal(encodedSignal)).toBeNull();
});

test('ignores a signal that arrives after a newer one', () => {
  const [older, newer] = [offer, offer].map(createCodec('caller').encodeSignal);
  const codec = createCodec('callee');
  codec.decodeSignal(newer);

  expect(codec.decodeSignal(older)).toBeNull();
});

test.each([
  ['another room', { roomId: 'other' }],
  ['the other transport', { transport: 'dataChannel' }],
  ['its own role', { role: 'callee' }],
])('rejects a signal from %s', (description, changes) => {
  expectRejection(createCodec('callee'), createCodec('caller', changes).encodeSignal(offer));
});

test('rejects a signal with another sequence number', () => {
  const encodedSignal = createCodec('caller').encodeSignal(offer);

  expectRejection(createCodec('callee'), encodedSignal.replace(/^0/, '1'));
});

test('rejects arbitrary input', () => {
  const inputArbitrary = fc.oneof(
    fc.anything(),
    fc.stringMatching(/^\d{1,3}\.[\w-]{32}\.[\w-]{0,60}$/),
  );

  fc.assert(
    fc.property(inputArbitrary, (input) => expectRejection(createCodec('callee'), input)),
    PROPERTY_OPTIONS,
  );
});

test('rejects a change to any character', () => {
  const encodedSignal = createCodec('caller').encodeSignal(offer);
  const indexArbitrary = fc.nat(encodedSignal.length - 1);

  fc.assert(
    fc.property(indexArbitrary, fc.stringMatching(/^[\w.-]$/), (index, character) => {
      fc.pre(encodedSignal[index] !== character);
      const characters = [...encodedSignal].with(index, character);
      expectRejection(createCodec('callee'), characters.join(''));
    }),
    PROPERTY_OPTIONS,
  );
});

test('rejects authentic JSON that is not a signal', () => {
  const nonStringArbitrary = fc.jsonValue().filter((value) => typeof value !== 'string');
  const malformedSignalArbitrary = fc.record({
    type: fc.constantFrom('offer', 'answer', 'candidate', 'hangUp', 'video'),
    offerIndex: fc.jsonValue(),
    sdp: nonStringArbitrary,
    candidate: nonStringArbitrary,
    endReason: fc.jsonValue(),
  });

  fc.assert(
    fc.property(fc.oneof(fc.jsonValue(), malformedSignalArbitrary), (value) => {
      expectRejection(createCodec('callee'), createCodec('caller').encodeSignal(value));
    }),
    PROPERTY_OPTIONS,
  );
});
