// The connection to the peer through the relay: its data channel, its audio and its recovery.

import { createNegotiator } from './createNegotiator.js';
import { sanitizeCandidate } from './sdp.js';

export const ICE_RESTART_INTERVAL_MS = 10_000;

/**
 * @param {object} options
 * @param {'caller' | 'callee'} options.role
 * @param {RTCIceServer[]} options.iceServers
 * @param {() => MediaStream | null} options.getMicrophone
 * @param {(signal: object) => void} options.sendServerSignal
 * @param {(event: { type: string }) => void} options.onEvent Receives events of `applyCallEvent`.
 * @param {(error: Error) => void} options.onError
 */
export function createPeerLink(webRtc, options) {
  const { role, iceServers, getMicrophone, sendServerSignal, onEvent, onError } = options;
  const connection = webRtc.createPeerConnection({
    // react-native-webrtc modifies these objects.
    iceServers: iceServers.map((server) => ({ ...server })),
    iceTransportPolicy: 'relay',
    bundlePolicy: 'max-bundle',
  });
  const dataChannel = connection.createDataChannel('signals', { negotiated: true, id: 0 });
  let codec = null;
  let taskQueue = Promise.resolve();
  let restartTimerId = null;
  let isConnected = false;
  let isAudioNegotiated = false;
  let isClosed = false;

  const negotiator = createNegotiator({
    connection,
    role,
    getMicrophone,
    sendSignal: (signal, transport) =>
      transport === 'server' ? sendServerSignal(signal) : sendDataChannelSignal(signal),
    onAudioNegotiated() {
      isAudioNegotiated = true;
      // For the caller, the callee's offer of audio is the proof of Accept.
      onEvent({ type: 'accepted' });
      reportAudioState();
    },
  });

  function enqueueTask(task) {
    taskQueue = taskQueue.then(() => (isClosed ? undefined : task())).catch(onError);
    return taskQueue;
  }

  function sendDataChannelSignal(signal) {
    if (dataChannel.readyState === 'open') dataChannel.send(codec.encodeSignal(signal));
  }

  function reportAudioState() {
    if (!isConnected) onEvent({ type: 'connectionInterrupted' });
    else if (isAudioNegotiated) onEvent({ type: 'audioConnected', timestamp: Date.now() });
  }

  async function offerAudioIfReady() {
    const isChannelUsable = isConnected && dataChannel.readyState === 'open';
    if (role === 'callee' && isChannelUsable) await negotiator.offerAudio();
  }

  // A restart that gathers while the network is down finds no candidate, so it repeats.
  function updateRestartTimer() {
    clearTimeout(restartTimerId);
    if (role === 'callee' && !isConnected && !isClosed) {
      restartTimerId = setTimeout(restartIce, ICE_RESTART_INTERVAL_MS);
    }
  }

  function restartIce() {
    if (role === 'callee') enqueueTask(negotiator.offerIceRestart);
    else sendServerSignal({ type: 'restartRequest' });
    updateRestartTimer();
  }

  async function applySignal(signal, transport) {
    if (signal.type === 'candidate') {
      await negotiator.applyCandidate(signal);
    } else if (signal.type === 'restartRequest') {
      if (role === 'callee') restartIce();
    } else {
      await negotiator.applyDescription(signal, transport);
      if (signal.type === 'offer') updateRestartTimer();
      await offerAudioIfReady();
    }
  }

  // A hang-up bypasses the queue, because the data channel closes right after it.
  function receiveSignal(signal, transport) {
    if (signal.type === 'hangUp') onEvent({ type: 'endedRemotely', endReason: signal.endReason });
    else enqueueTask(() => applySignal(signal, transport));
  }

  function addListener(target, eventType, handleEvent) {
    target.addEventListener(eventType, (event) => {
      if (isClosed) return;
      try {
        handleEvent(event);
      } catch (error) {
        onError(error);
      }
    });
  }

  addListener(connection, 'icecandidate', (event) => {
    const candidate = event.candidate && sanitizeCandidate(event.candidate.candidate);
    if (candidate) sendServerSignal({ type: 'candidate', candidate });
  });
  addListener(connection, 'connectionstatechange', () => {
    if (isConnected === (connection.connectionState === 'connected')) return;
    isConnected = !isConnected;
    if (!isConnected && role === 'callee') restartIce();
    updateRestartTimer();
    enqueueTask(offerAudioIfReady);
    reportAudioState();
  });
  addListener(connection, 'track', ({ track }) => webRtc.setRemoteTrack(track));
  addListener(dataChannel, 'open', () => enqueueTask(offerAudioIfReady));
  addListener(dataChannel, 'close', () => onEvent({ type: 'dataChannelClosed' }));
  addListener(dataChannel, 'message', ({ data }) => {
    const signal = codec.decodeSignal(data);
    if (signal) receiveSignal(signal, 'dataChannel');
  });

  if (role === 'caller') enqueueTask(negotiator.sendFirstOffer);

  return {
    /** The data channel cannot open before this call, since no description decrypts without keys. */
    setDataChannelCodec(dataChannelCodec) {
      codec = dataChannelCodec;
    },

    receiveServerSignal: (signal) => receiveSignal(signal, 'server'),
    /** Resolves once the offer of audio is sent, or is found to have to wait. Never rejects. */
    startAudio: () => enqueueTask(offerAudioIfReady),
    restartIce,
    sendHangUp: (endReason) => sendDataChannelSignal({ type: 'hangUp', endReason }),

    async getPeerAudioLevel() {
      const reports = [...(await connection.getStats()).values()];
      return reports.find(({ type }) => type === 'inbound-rtp')?.audioLevel ?? 0;
    },

    closeLink() {
      isClosed = true;
      updateRestartTimer();
      webRtc.setRemoteTrack(null);
      connection.close();
    },
  };
}
