import { MAX_SIGNAL_COUNT, MAX_SIGNALS_TOTAL_LENGTH } from '@fiveline/contract/limits.js';

function exceedsDocumentBounds(signals) {
  return signals.length > MAX_SIGNAL_COUNT || signals.join('').length > MAX_SIGNALS_TOTAL_LENGTH;
}

/**
 * Maintains this end's participant document. One write is in flight at a time, and the signals that
 * arrive meanwhile share the next one. The oldest signals make way for new ones: a later ICE
 * restart has superseded them.
 */
export function createParticipantWriter(backend, { roomId, role, ephemeralKey, onError }) {
  const signals = [];
  let hasUnwrittenChanges = false;
  let isWriting = false;
  let isStopped = false;

  async function writeChanges() {
    isWriting = true;
    while (hasUnwrittenChanges && !isStopped) {
      hasUnwrittenChanges = false;
      await backend.writeParticipant(roomId, role, { ephemeralKey, signals: [...signals] });
    }
    isWriting = false;
  }

  return {
    /** The first call publishes `ephemeralKey`, even if `encodedSignals` is empty. */
    appendSignals(encodedSignals) {
      signals.push(...encodedSignals);
      while (exceedsDocumentBounds(signals)) signals.shift();
      hasUnwrittenChanges = true;
      if (!isWriting) writeChanges().catch(onError);
    },

    stopWriting() {
      isStopped = true;
    },
  };
}
