// One call: its state, and the microphone, room and peer link that exist until it ends.

import { ROOM_END_REASONS } from '@fiveline/contract/fields.js';

import { logError } from '../logError.js';
import { applyCallEvent } from './callState.js';
import { createCallTimers } from './createCallTimers.js';
import { createPeerLink } from './createPeerLink.js';
import { createSignalCodec } from './createSignalCodec.js';
import { joinRoom } from './joinRoom.js';
import { isProtocolError } from './protocolError.js';

/**
 * @param {object} options
 * @param {import('./callState.js').Call} options.initialCall
 * @param {(endReason: string | null) => void} options.closeRoom Called once, when the call ends.
 *   `endReason` is `null` if the server has already ended the room.
 * @param {() => void} options.onChange
 */
export function createCallSession(dependencies, { initialCall, closeRoom, onChange }) {
  const { sodium, webRtc } = dependencies;
  const timers = createCallTimers(dispatchEvent);
  let call = initialCall;
  let microphone = null;
  let room = null;
  let link = null;
  let isRoomEnded = false;

  function applyMute() {
    for (const track of microphone?.getAudioTracks() ?? []) track.enabled = !call.isMuted;
  }

  // Every step runs even if an earlier one throws: nothing may keep the microphone open.
  function releaseResources() {
    const endReason = ROOM_END_REASONS.includes(call.endReason) ? call.endReason : 'failed';
    const steps = [
      () => link?.sendHangUp(endReason),
      () => link?.closeLink(),
      () => microphone && webRtc.closeMicrophone(microphone),
      () => room?.leaveRoom(),
      () => closeRoom(isRoomEnded ? null : endReason),
    ];
    for (const runStep of steps) {
      try {
        runStep();
      } catch (error) {
        logError('releaseResources', error);
      }
    }
    microphone = null;
    room = null;
    link = null;
  }

  // The reducer ignores every event after the end, so `releaseResources` runs exactly once.
  function dispatchEvent(event) {
    const nextCall = applyCallEvent(call, event);
    if (nextCall === call) return;
    call = nextCall;
    timers.updateTimers(call);
    if (call.state === 'ended') releaseResources();
    else applyMute();
    onChange();
  }

  // Work that was in flight when the call ended fails as a matter of course.
  function handleError(error) {
    if (call.state === 'ended') return;
    logError('call', error);
    dispatchEvent({ type: isProtocolError(error) ? 'verificationFailed' : 'failed' });
  }

  function openTransports(handshake, iceServers) {
    const { role } = handshake;
    const createLink = () =>
      createPeerLink(webRtc, {
        role,
        iceServers,
        getMicrophone: () => microphone,
        sendServerSignal: room.sendSignal,
        onEvent: dispatchEvent,
        onError: handleError,
      });

    room = joinRoom(dependencies, handshake, {
      onKeys({ signalKeys, verificationCode }) {
        // Creating a peer connection blocks the thread, so the callee rings first.
        link ??= createLink();
        const context = { roomId: call.roomId, role, transport: 'dataChannel', signalKeys };
        link.setDataChannelCodec(createSignalCodec(sodium, context));
        dispatchEvent({ type: 'keysDerived', verificationCode });
      },
      onSignal: (signal) => link?.receiveServerSignal(signal),
      onAccepted: () => dispatchEvent({ type: 'accepted' }),
      onRoomEnded(endReason) {
        isRoomEnded = true;
        dispatchEvent({ type: 'endedRemotely', endReason });
      },
      onError: handleError,
    });
    // The caller gathers while it waits, so that its key, offer and candidates share one write.
    if (role === 'caller') link = createLink();
  }

  function attachMicrophone(stream) {
    microphone = stream;
    applyMute();
  }

  timers.updateTimers(call);

  return {
    getCall: () => call,
    dispatchEvent,
    /** The session closes `stream` when the call ends. */
    attachMicrophone,

    /** Returns the microphone, which the session then no longer closes. */
    detachMicrophone() {
      const stream = microphone;
      microphone = null;
      return stream;
    },

    /** Starts the key handshake and the connection, unless the call has ended meanwhile. */
    startHandshake(handshake, iceServers) {
      if (call.state === 'ended') return;
      try {
        openTransports(handshake, iceServers);
      } catch (error) {
        handleError(error);
      }
    },

    /** Accepts an incoming call, or closes `stream` if the call no longer needs it. */
    async acceptCall(stream) {
      if (call.state !== 'ringing' || microphone) {
        webRtc.closeMicrophone(stream);
        return;
      }
      attachMicrophone(stream);
      // The offer leaves first, because rendering the next screen blocks the thread.
      if (link) await link.startAudio();
      room?.markAccepted();
      dispatchEvent({ type: 'accepted' });
    },

    restartIce: () => link?.restartIce(),
    getPeerAudioLevel: async () => (call.state === 'connected' ? link.getPeerAudioLevel() : 0),
  };
}
