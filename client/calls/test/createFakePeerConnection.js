// The part of RTCPeerConnection that react-native-webrtc and browsers share and the engine uses.
// Its descriptions and candidates hold `FAKE_HOST_ADDRESS`, as a careless implementation's would.

export const FAKE_HOST_ADDRESS = '192.0.2.77';
export const FAKE_AUDIO_LEVEL = 0.5;

export const FAKE_AUDIO_SECTION = [
  'm=audio 9 UDP/TLS/RTP/SAVPF 111 0 13',
  'a=mid:1',
  'a=extmap:1 urn:ietf:params:rtp-hdrext:ssrc-audio-level',
  'a=rtpmap:111 opus/48000/2',
  'a=fmtp:111 minptime=10;usedtx=1',
  'a=rtpmap:0 PCMU/8000',
  'a=rtpmap:13 CN/8000',
  '',
].join('\r\n');

export function createFakeSdp({ id = 0, generation = 0, hasAudio = false } = {}) {
  const lines = [
    'v=0',
    `o=- ${id} 2 IN IP4 ${FAKE_HOST_ADDRESS}`,
    'm=application 9 UDP/DTLS/SCTP webrtc-datachannel',
    `c=IN IP4 ${FAKE_HOST_ADDRESS}`,
    `a=ice-ufrag:${id}g${generation}`,
    'a=mid:0',
    '',
  ];
  return lines.join('\r\n') + (hasAudio ? FAKE_AUDIO_SECTION : '');
}

function createEventTarget() {
  const listeners = [];
  return {
    addEventListener: (type, listener) => listeners.push({ type, listener }),
    emitEvent(type, event = {}) {
      for (const entry of listeners) if (entry.type === type) entry.listener(event);
    },
  };
}

const getUsernameFragment = (description) => /ice-ufrag:(\w+)/.exec(description?.sdp)?.[1];
const hasAudio = (description) => Boolean(description?.sdp.includes('m=audio'));

export function createFakePeerConnection(options) {
  const { id, configuration, getConnection, canReachRelay, updateConnections } = options;
  const remoteCandidateFragments = new Set();
  const unsentMessages = [];
  let generation = 0;
  let isRemoteRestart = false;

  const getPeer = () => getConnection(parseInt(getUsernameFragment(connection.remoteDescription)));

  const dataChannel = {
    ...createEventTarget(),
    readyState: 'connecting',
    send(data) {
      if (dataChannel.readyState !== 'open') throw new Error('readyState is not open');
      unsentMessages.push(data);
      updateConnections();
    },
  };

  function setChannelState(readyState, eventType) {
    dataChannel.readyState = readyState;
    dataChannel.emitEvent(eventType);
  }

  function gatherCandidates() {
    const suffix = `generation 0 ufrag ${id}g${generation} network-cost 10`;
    const candidates = [
      `candidate:1 1 udp 2 ${FAKE_HOST_ADDRESS} 5000 typ host ${suffix}`,
      `candidate:2 1 udp 1 198.51.100.1 5000 typ relay raddr ${FAKE_HOST_ADDRESS} rport 7 ${suffix}`,
    ];
    for (const candidate of canReachRelay() ? candidates : []) {
      connection.emitEvent('icecandidate', { candidate: { candidate } });
    }
    connection.emitEvent('icecandidate', { candidate: null });
  }

  function moveSignalingState(allowedStates, nextState) {
    if (!allowedStates.includes(connection.signalingState)) {
      throw new Error(`signalingState is ${connection.signalingState}`);
    }
    connection.signalingState = nextState;
    updateConnections();
  }

  function transmitMessages(peer) {
    for (const data of unsentMessages.splice(0)) peer.dataChannel.emitEvent('message', { data });
  }

  const connection = {
    ...createEventTarget(),
    configuration,
    dataChannel,
    connectionState: 'new',
    signalingState: 'stable',
    localDescription: null,
    remoteDescription: null,
    localTrack: null,
    remoteCandidates: [],

    createDataChannel: () => dataChannel,

    addTrack(track) {
      if (connection.localTrack) throw new Error('The track already has a sender');
      connection.localTrack = track;
    },

    async createOffer({ iceRestart } = {}) {
      if (iceRestart) generation += 1;
      const sdp = createFakeSdp({ id, generation, hasAudio: connection.localTrack !== null });
      return { type: 'offer', sdp };
    },

    async createAnswer() {
      if (isRemoteRestart) generation += 1;
      const sdp = createFakeSdp({
        id,
        generation,
        hasAudio: hasAudio(connection.remoteDescription),
      });
      return { type: 'answer', sdp };
    },

    async setLocalDescription(description) {
      if (description.type === 'answer') moveSignalingState(['have-remote-offer'], 'stable');
      else moveSignalingState(['stable', 'have-local-offer'], 'have-local-offer');
      const previousFragment = getUsernameFragment(connection.localDescription);
      connection.localDescription = description;
      if (getUsernameFragment(description) !== previousFragment) gatherCandidates();
    },

    async setRemoteDescription(description) {
      if (description.type === 'answer') moveSignalingState(['have-local-offer'], 'stable');
      else moveSignalingState(['stable'], 'have-remote-offer');
      const previous = connection.remoteDescription;
      connection.remoteDescription = description;
      isRemoteRestart =
        previous !== null && getUsernameFragment(previous) !== getUsernameFragment(description);
      if (hasAudio(description) && !hasAudio(previous)) {
        connection.emitEvent('track', { track: { kind: 'audio' } });
      }
    },

    async addIceCandidate({ candidate }) {
      if (!connection.remoteDescription) throw new Error('remoteDescription is null');
      connection.remoteCandidates.push(candidate);
      remoteCandidateFragments.add(/ufrag (\w+)/.exec(candidate)[1]);
      updateConnections();
    },

    async getStats() {
      const audioLevel = getPeer()?.localTrack?.enabled ? FAKE_AUDIO_LEVEL : 0;
      return new Map([['inbound', { type: 'inbound-rtp', kind: 'audio', audioLevel }]]);
    },

    close() {
      const peer = connection.connectionState === 'connected' ? getPeer() : null;
      connection.connectionState = 'closed';
      connection.signalingState = 'closed';
      dataChannel.readyState = 'closed';
      if (!peer) return;
      Promise.resolve().then(() => {
        transmitMessages(peer);
        peer.handlePeerClosed();
      });
    },

    handlePeerClosed: () => setChannelState('closed', 'close'),

    /** An established path outlasts an ICE restart, and a new one needs the current generation. */
    hasPathToPeer: () =>
      canReachRelay() &&
      connection.connectionState !== 'closed' &&
      (connection.connectionState === 'connected' ||
        (connection.signalingState === 'stable' &&
          remoteCandidateFragments.has(getUsernameFragment(getPeer()?.localDescription)))),

    updateState() {
      if (connection.connectionState === 'closed') return;
      const peer = getPeer();
      const isConnected = Boolean(peer) && connection.hasPathToPeer() && peer.hasPathToPeer();
      if (isConnected !== (connection.connectionState === 'connected')) {
        connection.connectionState = isConnected ? 'connected' : 'disconnected';
        connection.emitEvent('connectionstatechange');
      }
      if (isConnected && dataChannel.readyState === 'connecting') setChannelState('open', 'open');
      if (isConnected) transmitMessages(peer);
    },
  };
  return connection;
}
