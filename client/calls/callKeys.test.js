import { expect, test } from 'vitest';

import { loadSodium } from '../browser/loadSodium.js';
import { generateKeyPair } from '../crypto/keyPair.js';
import {
  computeReferenceHash,
  computeReferenceSecret,
  decodeBase64,
} from '../crypto/test/referenceCrypto.js';
import { computeKeyCommitment, deriveCallKeys } from './callKeys.js';

const sodium = await loadSodium();
const roomId = '5f0c1f3e-7d0b-4c57-9d53-0c7f6f1f2a10';
const [callerIdentity, calleeIdentity, callerEphemeral, calleeEphemeral, thirdParty] = Array.from(
  { length: 5 },
  () => generateKeyPair(sodium),
);
const invitation = {
  roomId,
  from: '11111',
  to: '22222',
  callerPublicKey: callerIdentity.publicKey,
  calleePublicKey: calleeIdentity.publicKey,
  keyCommitment: computeKeyCommitment(sodium, roomId, callerEphemeral.publicKey),
};
const webInvitation = { ...invitation, from: 'web', callerPublicKey: null };

const deriveAsCaller = (changes) =>
  deriveCallKeys(sodium, {
    role: 'caller',
    invitation,
    identitySecretKey: callerIdentity.secretKey,
    ephemeralKeyPair: callerEphemeral,
    peerEphemeralKey: calleeEphemeral.publicKey,
    ...changes,
  });

const deriveAsCallee = (changes) =>
  deriveCallKeys(sodium, {
    role: 'callee',
    invitation,
    identitySecretKey: calleeIdentity.secretKey,
    ephemeralKeyPair: calleeEphemeral,
    peerEphemeralKey: callerEphemeral.publicKey,
    ...changes,
  });

function deriveReferenceKeys({ from, to, callerPublicKey, calleePublicKey }) {
  const callKey = computeReferenceHash(
    'fiveline/v1/call-key',
    computeReferenceSecret(callerEphemeral.secretKey, calleeEphemeral.publicKey),
    computeReferenceSecret(callerEphemeral.secretKey, calleePublicKey),
    callerPublicKey ? computeReferenceSecret(calleeEphemeral.secretKey, callerPublicKey) : '',
    ...[roomId, from, to, callerPublicKey ?? '', calleePublicKey],
    computeReferenceHash('fiveline/v1/call-commitment', roomId, callerEphemeral.publicKey),
    callerEphemeral.publicKey,
    calleeEphemeral.publicKey,
  );
  const codeBits = decodeBase64(computeReferenceHash('fiveline/v1/call-code', callKey));
  const getCodeCharacter = (shift) =>
    '0123456789ABCDEFGHJKMNPQRSTVWXYZ'[(codeBits.readUInt32BE() >>> shift) & 31];
  return {
    signalKeys: {
      caller: computeReferenceHash('fiveline/v1/call-signal-key', callKey, 'caller'),
      callee: computeReferenceHash('fiveline/v1/call-signal-key', callKey, 'callee'),
    },
    verificationCode: [27, 22, 17, 12, 7, 2].map(getCodeCharacter).join(''),
  };
}

test('both ends derive the keys of an independent implementation', () => {
  const expectedKeys = deriveReferenceKeys(invitation);

  expect(deriveAsCaller()).toEqual(expectedKeys);
  expect(deriveAsCallee()).toEqual(expectedKeys);
});

test('both ends of a web call derive the keys of an independent implementation', () => {
  const expectedKeys = deriveReferenceKeys(webInvitation);

  expect(deriveAsCaller({ invitation: webInvitation, identitySecretKey: null })).toEqual(
    expectedKeys,
  );
  expect(deriveAsCallee({ invitation: webInvitation })).toEqual(expectedKeys);
});

test.each([
  ['caller', deriveAsCaller],
  ['callee', deriveAsCallee],
])('an impostor without the identity key of the %s derives other keys', (role, deriveKeys) => {
  const impostorKeys = deriveKeys({ identitySecretKey: thirdParty.secretKey });

  expect(impostorKeys.signalKeys.caller).not.toBe(deriveKeys().signalKeys.caller);
});
