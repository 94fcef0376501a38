// Filters for the descriptions and candidates that this end sends and receives. The remote
// description configures the local encoder, so filtering it holds whatever the peer asks for.

import { createProtocolError } from './protocolError.js';

const DATA_SECTION = /^m=application \d+ UDP\/DTLS\/SCTP /;
const AUDIO_SECTION = /^m=audio \d+ UDP\/TLS\/RTP\/SAVPF /;
const OPUS_RTPMAP = /^a=rtpmap:(\d+) opus\/48000/i;
const CODEC_ATTRIBUTE = /^a=(?:rtpmap|fmtp|rtcp-fb):(\d+) /;
const AUDIO_LEVEL_EXTENSION = /^a=extmap:.*audio-level/;
const CANDIDATE_ATTRIBUTE = /^a=(candidate|remote-candidates|end-of-candidates)/;
// The address is an IP literal: resolving a host name would reveal this end to the name's owner.
const RELAY_CANDIDATE =
  /^(candidate:\S+ 1 udp \d+ (?:\d+(?:\.\d+){3}|[\da-f]*:[\da-f:]+) \d+ typ relay)(?: |$)/i;

// Variable packet sizes, gaps in silence and the audio-level header all reveal speech to the relay.
const OPUS_PARAMETERS = 'minptime=10;useinbandfec=1;usedtx=0;cbr=1';

function splitIntoSections(sdp) {
  const sections = [[]];
  for (const line of sdp.split(/[\r\n]+/).filter(Boolean)) {
    if (line.startsWith('m=')) sections.push([]);
    sections[sections.length - 1].push(line);
  }
  return sections;
}

function restrictToOpus([mediaLine, ...attributes]) {
  const payloadType = attributes.map((line) => OPUS_RTPMAP.exec(line)?.[1]).find(Boolean);
  if (!payloadType) throw createProtocolError('The audio section has no Opus codec');

  const isRetained = (line) => {
    const linePayloadType = CODEC_ATTRIBUTE.exec(line)?.[1] ?? payloadType;
    return linePayloadType === payloadType && !line.startsWith('a=fmtp:');
  };
  return [
    `${AUDIO_SECTION.exec(mediaLine)[0]}${payloadType}`,
    ...attributes.filter(isRetained),
    `a=fmtp:${payloadType} ${OPUS_PARAMETERS}`,
  ];
}

/**
 * Returns `sdp` without addresses, and with audio restricted to Opus at a constant bit rate.
 *
 * @throws {FivelineError} Unless `sdp` has one data section and then at most one audio section.
 */
export function sanitizeDescription(sdp) {
  const [sessionLines, dataLines, audioLines, ...otherSections] = splitIntoSections(sdp);
  const hasExpectedSections =
    DATA_SECTION.test(dataLines?.[0]) &&
    (!audioLines || AUDIO_SECTION.test(audioLines[0])) &&
    otherSections.length === 0;
  if (!hasExpectedSections) throw createProtocolError('sdp has an unexpected media section');

  return [...sessionLines, ...dataLines, ...(audioLines ? restrictToOpus(audioLines) : [])]
    .filter((line) => !CANDIDATE_ATTRIBUTE.test(line) && !AUDIO_LEVEL_EXTENSION.test(line))
    .map((line) => `${line.replace(/IN IP[46] \S+/, 'IN IP4 0.0.0.0')}\r\n`)
    .join('');
}

export function hasAudioSection(sdp) {
  return /^m=audio /m.test(sdp);
}

/** Returns a relay candidate without its related address, or `null` for any other candidate. */
export function sanitizeCandidate(candidate) {
  const relayFields = RELAY_CANDIDATE.exec(candidate)?.[1];
  if (!relayFields) return null;
  // The username fragment tells the peer which ICE restart the candidate belongs to.
  const usernameFragment = / ufrag [\w+/]+/.exec(candidate)?.[0] ?? '';
  return `${relayFields} raddr 0.0.0.0 rport 0${usernameFragment}`;
}
