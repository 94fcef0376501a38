// A signal is a JSON object, sent as `<sequence number>.<nonce>.<ciphertext>`.

import { EndReasonSchema } from '@fiveline/contract/fields.js';
import * as v from 'valibot';

import { decryptBytes, encryptBytes } from '../crypto/cipher.js';
import { getPeerRole } from './callKeys.js';
import { createProtocolError } from './protocolError.js';

const ENCODED_SIGNAL = /^(0|[1-9]\d{0,8})\.([\w-]{32})\.([\w-]{1,16384})$/;

const SignalSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.variant('type', [
    v.object({
      type: v.picklist(['offer', 'answer']),
      offerIndex: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
      sdp: v.string(),
    }),
    v.object({ type: v.literal('candidate'), candidate: v.string() }),
    v.object({ type: v.literal('restartRequest') }),
    v.object({ type: v.literal('hangUp'), endReason: EndReasonSchema }),
  ]),
);

/**
 * Encrypts and decrypts the signals of one transport.
 *
 * @param {{ roomId: string, role: 'caller' | 'callee', transport: 'server' | 'dataChannel',
 *   signalKeys: { caller: string, callee: string } }} context
 */
export function createSignalCodec(sodium, { roomId, role, transport, signalKeys }) {
  let lastSentSequence = -1;
  let lastReceivedSequence = -1;

  const getCipherInput = (senderRole, sequence) => ({
    key: signalKeys[senderRole],
    additionalData: [roomId, senderRole, transport, sequence],
  });

  return {
    encodeSignal(signal) {
      lastSentSequence += 1;
      const { nonce, ciphertext } = encryptBytes(sodium, {
        ...getCipherInput(role, lastSentSequence),
        plaintext: new TextEncoder().encode(JSON.stringify(signal)),
      });
      return `${lastSentSequence}.${nonce}.${ciphertext}`;
    },

    /**
     * @returns {object | null} `null` if the signal is not newer than the last one decoded.
     * @throws {FivelineError} If `encodedSignal` is malformed or not authentic.
     */
    decodeSignal(encodedSignal) {
      const match = typeof encodedSignal === 'string' && ENCODED_SIGNAL.exec(encodedSignal);
      if (!match) throw createProtocolError('encodedSignal is malformed');
      const [, sequenceText, nonce, ciphertext] = match;
      const sequence = Number(sequenceText);
      if (sequence <= lastReceivedSequence) return null;

      const cipherInput = getCipherInput(getPeerRole(role), sequence);
      const plaintext = decryptBytes(sodium, { ...cipherInput, nonce, ciphertext });
      const result = v.safeParse(SignalSchema, new TextDecoder().decode(plaintext));
      if (!result.success) throw createProtocolError('The decrypted signal matches no schema');
      lastReceivedSequence = sequence;
      return result.output;
    },
  };
}
