// The key commitment and the key schedule of a call. docs/protocol.md specifies both.

import { bytesToNumberBE } from '@noble/curves/utils.js';

import { computeHash } from '../crypto/hash.js';
import { computeSharedSecret } from '../crypto/x25519.js';

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const VERIFICATION_CODE_LENGTH = 6;

/**
 * The values that both ends fix before they send an ephemeral key.
 *
 * @typedef {object} Invitation
 * @property {string} roomId
 * @property {string} from A number, or `WEB_CALLER`.
 * @property {string} to
 * @property {string | null} callerPublicKey `null` for a web caller.
 * @property {string} calleePublicKey
 * @property {string} keyCommitment
 */

export function getPeerRole(role) {
  return role === 'caller' ? 'callee' : 'caller';
}

export function computeKeyCommitment(sodium, roomId, callerEphemeralKey) {
  return computeHash(sodium, 'fiveline/v1/call-commitment', [roomId, callerEphemeralKey]);
}

function computeVerificationCode(sodium, callKey) {
  const hash = sodium.from_base64(computeHash(sodium, 'fiveline/v1/call-code', [callKey]));
  const first30Bits = Number(bytesToNumberBE(hash.slice(0, 4))) >>> 2;
  const digits = [...first30Bits.toString(32).padStart(VERIFICATION_CODE_LENGTH, '0')];
  return digits.map((digit) => CROCKFORD_ALPHABET[parseInt(digit, 32)]).join('');
}

/**
 * @param {object} handshake
 * @param {'caller' | 'callee'} handshake.role
 * @param {Invitation} handshake.invitation
 * @param {string | null} handshake.identitySecretKey `null` for a web caller.
 * @param {{ publicKey: string, secretKey: string }} handshake.ephemeralKeyPair
 * @param {string} handshake.peerEphemeralKey
 * @returns {{ signalKeys: { caller: string, callee: string }, verificationCode: string }} Each role
 *   encrypts its signals with its entry of `signalKeys`.
 * @throws {FivelineError} `decryption-failed` if a public key is invalid.
 */
export function deriveCallKeys(sodium, handshake) {
  const { role, invitation, identitySecretKey, ephemeralKeyPair, peerEphemeralKey } = handshake;
  const { roomId, from, to, callerPublicKey, calleePublicKey, keyCommitment } = invitation;
  const orderCallerFirst = (own, peer) => (role === 'caller' ? [own, peer] : [peer, own]);
  const computeSecret = (secretKey, publicKey) =>
    secretKey === null || publicKey === null
      ? ''
      : computeSharedSecret(sodium, secretKey, publicKey);

  const peerPublicKey = role === 'caller' ? calleePublicKey : callerPublicKey;
  const callKey = computeHash(sodium, 'fiveline/v1/call-key', [
    computeSecret(ephemeralKeyPair.secretKey, peerEphemeralKey),
    ...orderCallerFirst(
      computeSecret(ephemeralKeyPair.secretKey, peerPublicKey),
      computeSecret(identitySecretKey, peerEphemeralKey),
    ),
    roomId,
    from,
    to,
    callerPublicKey ?? '',
    calleePublicKey,
    keyCommitment,
    ...orderCallerFirst(ephemeralKeyPair.publicKey, peerEphemeralKey),
  ]);

  const computeSignalKey = (senderRole) =>
    computeHash(sodium, 'fiveline/v1/call-signal-key', [callKey, senderRole]);
  return {
    signalKeys: { caller: computeSignalKey('caller'), callee: computeSignalKey('callee') },
    verificationCode: computeVerificationCode(sodium, callKey),
  };
}
