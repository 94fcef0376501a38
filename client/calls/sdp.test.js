import { describe, expect, test } from 'vitest';

import { hasAudioSection, sanitizeCandidate, sanitizeDescription } from './sdp.js';
import {
  createFakeSdp,
  FAKE_AUDIO_SECTION,
  FAKE_HOST_ADDRESS,
} from './test/createFakePeerConnection.js';

const dataSdp = createFakeSdp();
const audioSdp = createFakeSdp({ hasAudio: true });

describe('sanitizeDescription', () => {
  test('restricts audio to Opus at a constant bit rate, with no DTX and no audio level', () => {
    const audioSection = sanitizeDescription(audioSdp).split('m=audio ')[1];

    expect(audioSection.split('\r\n')).toEqual([
      '9 UDP/TLS/RTP/SAVPF 111',
      'a=mid:1',
      'a=rtpmap:111 opus/48000/2',
      'a=fmtp:111 minptime=10;useinbandfec=1;usedtx=0;cbr=1',
      '',
    ]);
  });

  test('removes every address', () => {
    const sdp = `${dataSdp}a=candidate:1 1 udp 2 ${FAKE_HOST_ADDRESS} 5000 typ host\r\n`;

    expect(sanitizeDescription(sdp)).not.toContain(FAKE_HOST_ADDRESS);
  });

  test('leaves a sanitized description unchanged', () => {
    const sdp = sanitizeDescription(audioSdp);

    expect(sanitizeDescription(sdp)).toBe(sdp);
  });

  test.each(['\n', '\r'])('exposes an audio section that follows a bare %j', (lineEnding) => {
    const sdp = `${dataSdp}a=tool:x${lineEnding}${FAKE_AUDIO_SECTION}`;

    expect(hasAudioSection(sanitizeDescription(sdp))).toBe(true);
  });

  test.each([
    ['no section', 'v=0\r\n'],
    ['audio in the first section', `v=0\r\n${FAKE_AUDIO_SECTION}`],
    ['video', audioSdp.replace('m=audio', 'm=video')],
    ['two audio sections', audioSdp + FAKE_AUDIO_SECTION],
    ['unencrypted audio', audioSdp.replace('UDP/TLS/RTP/SAVPF', 'RTP/AVP')],
    ['audio without Opus', audioSdp.replace('opus', 'speex')],
  ])('rejects a description with %s', (description, sdp) => {
    expect(() => sanitizeDescription(sdp)).toThrow(
      expect.objectContaining({ code: 'invalid-response' }),
    );
  });
});

describe('sanitizeCandidate', () => {
  test.each(['198.51.100.1', '2001:db8::1'])(
    'keeps only the relay address %s and the username fragment',
    (address) => {
      const relayFields = `candidate:7 1 udp 41 ${address} 5000 typ relay`;
      const candidate = `${relayFields} raddr 192.0.2.7 rport 9 ufrag a+/B network-cost 900`;

      expect(sanitizeCandidate(candidate)).toBe(`${relayFields} raddr 0.0.0.0 rport 0 ufrag a+/B`);
    },
  );

  test.each([
    'candidate:7 1 udp 41 192.0.2.7 5000 typ host',
    'candidate:7 1 udp 41 192.0.2.7 5000 typ srflx raddr 0.0.0.0 rport 0',
    'candidate:7 1 udp 41 192.0.2.7 5000 typ host typ relay',
    'candidate:7 1 udp 41 relay.test 5000 typ relay',
    'candidate:7 1 udp 41 face.cafe 5000 typ relay',
    '',
  ])('returns null for "%s"', (candidate) => {
    expect(sanitizeCandidate(candidate)).toBeNull();
  });
});
