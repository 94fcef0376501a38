// Offers and answers. The caller makes offer 0, with a data channel only. The callee makes every
// later offer, to add audio or to restart ICE. Offers therefore never collide, and the caller has
// no way to start audio.

import { logError } from '../logError.js';
import { createProtocolError } from './protocolError.js';
import { hasAudioSection, sanitizeCandidate, sanitizeDescription } from './sdp.js';

function getOffererRole(offerIndex) {
  return offerIndex === 0 ? 'caller' : 'callee';
}

/**
 * The methods are asynchronous, and must run one at a time.
 *
 * @param {object} options
 * @param {RTCPeerConnection} options.connection
 * @param {'caller' | 'callee'} options.role
 * @param {() => MediaStream | null} options.getMicrophone `null` until the callee's user accepts.
 * @param {(signal: object, transport: 'server' | 'dataChannel') => void} options.sendSignal
 * @param {() => void} options.onAudioNegotiated
 */
export function createNegotiator({
  connection,
  role,
  getMicrophone,
  sendSignal,
  onAudioNegotiated,
}) {
  let lastOfferIndex = -1;
  let isAwaitingAnswer = false;
  let hasAudioTrack = false;

  function addAudioTrack() {
    const microphone = getMicrophone();
    if (hasAudioTrack || !microphone) return;
    connection.addTrack(microphone.getAudioTracks()[0], microphone);
    hasAudioTrack = true;
  }

  // Sending first keeps the description ahead of the candidates that applying it produces.
  async function sendDescription(description, transport) {
    const sdp = sanitizeDescription(description.sdp);
    sendSignal({ type: description.type, offerIndex: lastOfferIndex, sdp }, transport);
    await connection.setLocalDescription(description);
  }

  async function sendOffer(transport, options) {
    lastOfferIndex += 1;
    isAwaitingAnswer = true;
    if (role === 'callee') addAudioTrack();
    await sendDescription(await connection.createOffer(options), transport);
  }

  async function applyOffer({ offerIndex, sdp }, transport) {
    if (getOffererRole(offerIndex) === role) {
      throw createProtocolError(`offerIndex belongs to the ${role}`);
    }
    // An ICE restart through the server can overtake an offer on the data channel.
    if (offerIndex <= lastOfferIndex) return;

    lastOfferIndex = offerIndex;
    await connection.setRemoteDescription({ type: 'offer', sdp });
    if (hasAudioSection(sdp)) addAudioTrack();
    await sendDescription(await connection.createAnswer(), transport);
    if (hasAudioSection(sdp)) onAudioNegotiated();
  }

  async function applyAnswer({ offerIndex, sdp }) {
    if (!isAwaitingAnswer || offerIndex !== lastOfferIndex) return;

    await connection.setRemoteDescription({ type: 'answer', sdp });
    isAwaitingAnswer = false;
    if (hasAudioSection(sdp)) onAudioNegotiated();
  }

  return {
    sendFirstOffer: () => sendOffer('server'),

    /** Does nothing unless the callee's user has accepted and no other offer is in progress. */
    async offerAudio() {
      const isStable = lastOfferIndex >= 0 && !isAwaitingAnswer;
      if (isStable && !hasAudioTrack && getMicrophone()) await sendOffer('dataChannel');
    },

    /** Supersedes an offer that is still unanswered. */
    async offerIceRestart() {
      if (lastOfferIndex >= 0) await sendOffer('server', { iceRestart: true });
    },

    async applyDescription({ type, offerIndex, sdp: unsanitizedSdp }, transport) {
      const sdp = sanitizeDescription(unsanitizedSdp);
      if (role === 'callee' && !hasAudioTrack && hasAudioSection(sdp)) {
        throw createProtocolError('sdp has an audio section that the callee did not offer');
      }
      if (type === 'offer') await applyOffer({ offerIndex, sdp }, transport);
      else await applyAnswer({ offerIndex, sdp });
    },

    async applyCandidate(signal) {
      const candidate = sanitizeCandidate(signal.candidate);
      if (!candidate) throw createProtocolError('candidate is not a relay candidate');
      // A candidate of a superseded offer can be refused. The connection needs only the latest.
      await connection
        .addIceCandidate({ candidate, sdpMLineIndex: 0 })
        .catch((error) => logError('addIceCandidate', error));
    },
  };
}
