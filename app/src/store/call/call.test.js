import { waitFor } from '@testing-library/react-native';

import { connectPhones, ringPhone, waitForCallState } from '../../../test/calls';
import { createTestSystem } from '../../../test/createTestSystem';
import { releaseNumber } from '../identity/identityThunks';
import { selectEndedCallNotice, selectHasMissedCall } from '../notices/noticesSlice';
import { selectAudioRoute, selectCall } from './callSlice';
import { endCall, toggleSpeaker } from './callThunks';

let system;
let caller;
let callee;

beforeEach(async () => {
  system = await createTestSystem();
  caller = await system.startPhone();
  callee = await system.startPhone();
});

function getRoom(roomId) {
  return system.server.calls.documents.get(`calls/${roomId}`);
}

describe('while a call rings', () => {
  beforeEach(() => ringPhone(caller, callee));

  test('the caller hears the ringback tone', () => {
    expect(caller.controls.getCallAudio().isRingbackPlaying).toBe(true);
  });

  test('the callee hears the ringtone, with no audio session', () => {
    expect(callee.controls.getCallAudio()).toMatchObject({
      isRingtonePlaying: true,
      isSessionActive: false,
    });
  });

  test('ringing moves to a notification when the app goes to the background', async () => {
    callee.controls.setAppState('background');

    await waitFor(() =>
      expect(callee.controls.getNotifications().incomingCall?.peerName).toBe(caller.number),
    );
    expect(callee.controls.getCallAudio().isRingtonePlaying).toBe(false);
  });

  test('ringing stays in the notification when the app becomes active again', () => {
    callee.controls.setAppState('background');

    callee.controls.setAppState('active');

    expect(callee.controls.getCallAudio().isRingtonePlaying).toBe(false);
  });

  test('a cancelled call leaves a missed-call notice that names nobody', async () => {
    caller.store.dispatch(endCall());

    await waitFor(() => expect(callee.select(selectHasMissedCall)).toBe(true));
    expect(callee.select(selectEndedCallNotice)).toBeNull();
  });

  test('a declined call is not a missed call', async () => {
    callee.store.dispatch(endCall());

    await waitForCallState(callee, undefined);
    expect(callee.select(selectHasMissedCall)).toBe(false);
  });

  test('a declined call leaves the caller a notice that it was not answered', async () => {
    callee.store.dispatch(endCall());

    await waitFor(() =>
      expect(caller.select(selectEndedCallNotice)).toEqual({
        peerNumber: callee.number,
        direction: 'outgoing',
        endReason: 'declined',
        wasConnected: false,
      }),
    );
  });

  test('a relaunch ends the room instead of ringing again', async () => {
    const { roomId } = callee.select(selectCall);

    const relaunchedCallee = await system.relaunchPhone(callee);

    await waitFor(() => expect(getRoom(roomId).state).toBe('ended'));
    expect(relaunchedCallee.select(selectHasMissedCall)).toBe(false);
  });

  test('a decline made offline reaches the caller once the network returns', async () => {
    callee.setOnline(false);
    callee.store.dispatch(endCall());
    await callee.services.callEngine.waitUntilIdle();

    callee.setOnline(true);

    await waitFor(() => expect(caller.select(selectCall).endReason).toBe('declined'));
  });
});

describe('in a connected call', () => {
  beforeEach(() => connectPhones(caller, callee));

  test('both phones have an audio session, and no tone plays', () => {
    const expectedAudio = {
      isSessionActive: true,
      isRingbackPlaying: false,
      isRingtonePlaying: false,
    };

    expect(caller.controls.getCallAudio()).toMatchObject(expectedAudio);
    expect(callee.controls.getCallAudio()).toMatchObject(expectedAudio);
  });

  test('the ongoing-call notification keeps the microphone usable in the background', () => {
    expect(callee.controls.getNotifications().ongoingCall).not.toBeNull();
  });

  test('Speaker moves the audio to the speaker', async () => {
    caller.store.dispatch(toggleSpeaker());

    await waitFor(() => expect(caller.select(selectAudioRoute)).toBe('speaker'));
  });

  test('the call survives a return to the foreground', async () => {
    callee.controls.setAppState('background');
    callee.controls.setAppState('active');

    await waitFor(() => expect(callee.network.getRequests('heartbeat')).toHaveLength(2));

    expect(callee.select(selectCall).state).toBe('connected');
  });

  test("a hang-up releases the peer's audio session and notification", async () => {
    caller.store.dispatch(endCall());

    await waitForCallState(callee, 'ended');

    expect(callee.controls.getCallAudio().isSessionActive).toBe(false);
    expect(callee.controls.getNotifications().ongoingCall).toBeNull();
  });

  test('a hang-up leaves neither the peer nor the room on the disk', async () => {
    const { roomId } = caller.select(selectCall);

    caller.store.dispatch(endCall());
    await waitForCallState(caller, undefined);

    const diskContent = JSON.stringify([...caller.controls.disk.storage]);
    expect(diskContent).not.toContain(roomId);
    expect(diskContent).not.toMatch(new RegExp(`\\b${callee.number}\\b`));
  });

  test('releasing the number closes the microphone', async () => {
    await caller.store.dispatch(releaseNumber());

    expect(caller.webRtc.openMicrophones.size).toBe(0);
  });
});
