import './test/expoModules';
import { mockMicrophonePermission } from './test/microphonePermission';
import { webRtcModule } from './test/reactNativeModules';

import { webRtc } from './webRtc';

const NATIVE_TRACK = {
  id: 'track-id',
  kind: 'audio',
  enabled: true,
  readyState: 'live',
  remote: false,
};

beforeEach(() => {
  mockMicrophonePermission({ isGranted: true, isGrantedOnPrompt: true });
  webRtcModule.getUserMedia.mockReset();
  webRtcModule.getUserMedia.mockImplementation((constraints, onSuccess) =>
    onSuccess('stream-id', [{ ...NATIVE_TRACK }]),
  );
});

test('passes the relay-only configuration to the native peer connection', () => {
  const iceServers = [{ urls: ['turn:127.0.0.1:3478'], username: 'user', credential: 'secret' }];

  webRtc.createPeerConnection({ iceTransportPolicy: 'relay', iceServers });

  expect(webRtcModule.peerConnectionInit.mock.lastCall[0]).toMatchObject({
    iceTransportPolicy: 'relay',
    iceServers,
  });
});

test('opens the microphone and not the camera', async () => {
  const stream = await webRtc.openMicrophone();

  expect(stream.getAudioTracks()).toHaveLength(1);
  expect(webRtcModule.getUserMedia.mock.lastCall[0]).not.toHaveProperty('video');
});

test('rejects with microphone-denied when the user refuses', async () => {
  mockMicrophonePermission({ isGrantedOnPrompt: false });

  await expect(webRtc.openMicrophone()).rejects.toMatchObject({ code: 'microphone-denied' });
});

test('rejects with microphone-unavailable when no track can be created', async () => {
  webRtcModule.getUserMedia.mockImplementation((constraints, onSuccess, onFailure) =>
    onFailure('DOMException', 'AbortError'),
  );

  await expect(webRtc.openMicrophone()).rejects.toMatchObject({ code: 'microphone-unavailable' });
});

test('releases the native track and stream on close', async () => {
  const stream = await webRtc.openMicrophone();

  webRtc.closeMicrophone(stream);

  expect(webRtcModule.mediaStreamTrackRelease).toHaveBeenCalledWith('track-id');
  expect(webRtcModule.mediaStreamRelease).toHaveBeenCalledWith('stream-id');
});
