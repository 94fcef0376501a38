import { networkInterfaces } from 'node:os';

import { dumpFirestore } from '../support/server.js';
import { expect, test } from '../support/test.js';
import {
  CALLEE_TONE_HZ,
  CALLER_TONE_HZ,
  connectPhones,
  dialPhone,
  getCall,
  openTwoAudiblePhones,
  openTwoPhones,
  ringPhone,
  waitForAudioBothWays,
  waitForCallsToClear,
  waitForRelayConnection,
} from './callSteps.js';

const VERIFICATION_CODE = /^[0-9A-Z]{3} [0-9A-Z]{3}$/;

function getStats(phone, type) {
  return phone.page.evaluate(async (reportType) => {
    const reports = await window.probes.peerConnections[0].getStats();
    return [...reports.values()].filter((report) => report.type === reportType);
  }, type);
}

/** Records every description and candidate that the page's peer connections receive. */
function recordRemoteSignals(phone) {
  return phone.page.evaluate(() => {
    window.remoteSignals = [];
    for (const methodName of ['setRemoteDescription', 'addIceCandidate']) {
      const method = RTCPeerConnection.prototype[methodName];
      RTCPeerConnection.prototype[methodName] = function recordAndApply(signal) {
        window.remoteSignals.push(signal.sdp ?? signal.candidate);
        return method.call(this, signal);
      };
    }
  });
}

async function findServerRecords(roomId) {
  const documents = Object.entries(await dumpFirestore());
  return Object.fromEntries(documents.filter(([path]) => path.includes(roomId)));
}

test('acceptance 5: a call connects with two-way audio and leaves no history', async ({
  openPhone,
}) => {
  const phones = await openTwoAudiblePhones(openPhone);
  const [caller, callee] = phones;

  await connectPhones(caller, callee);
  const { roomId } = await getCall(caller);
  await waitForAudioBothWays(caller, callee);
  await callee.waitForText(await caller.getText(VERIFICATION_CODE).innerText());

  await caller.tap('Mute');
  await callee.waitForSilence(CALLER_TONE_HZ);
  await caller.waitForTone(CALLEE_TONE_HZ);
  await caller.tap('Mute');
  await callee.waitForTone(CALLER_TONE_HZ);

  await caller.tap('End');
  await waitForCallsToClear(phones);
  await expect
    .poll(() => findServerRecords(roomId))
    .toEqual({
      [`calls/${roomId}`]: { state: 'ended', endReason: 'hangUp', expiresAt: expect.anything() },
    });
  for (const [phone, peer] of [phones, phones.toReversed()]) {
    const peerRecord = new RegExp(`\\b${peer.number}\\b|${roomId}`);
    await expect.poll(async () => (await phone.dumpStorage()).text).not.toMatch(peerRecord);
    expect(await phone.getText(peer.number).count()).toBe(0);
  }
});

test('no audio leaves or reaches the callee while it rings', async ({ openPhone }) => {
  const phones = await openTwoPhones(openPhone);
  const [caller, callee] = phones;

  await ringPhone(caller, callee);
  await Promise.all(phones.map(waitForRelayConnection));

  expect(await callee.getMicrophoneRequestCount()).toBe(0);
  for (const phone of phones) {
    const getTransceiverCount = () => window.probes.peerConnections[0].getTransceivers().length;
    expect(await phone.page.evaluate(getTransceiverCount)).toBe(0);
  }
});

test('a caller that offers audio before Accept is cut off', async ({ openPhone }) => {
  const [caller, callee] = await openTwoPhones(openPhone);
  await recordRemoteSignals(callee);
  await caller.page.evaluate(() => {
    const { createOffer } = RTCPeerConnection.prototype;
    RTCPeerConnection.prototype.createOffer = async function createOfferWithAudio() {
      // Applying the plain offer first keeps the data section first, as the protocol requires.
      await this.setLocalDescription(await createOffer.call(this));
      this.addTrack(window.probes.microphoneTracks[0]);
      return createOffer.call(this);
    };
  });

  await dialPhone(caller, callee);

  await caller.waitForText("Couldn't connect");
  expect(callee.consoleLines).toContain('call failed: invalid-response');
  expect(await callee.page.evaluate(() => window.remoteSignals)).toEqual([]);
  expect(await callee.getMicrophoneRequestCount()).toBe(0);
});

test('no host address reaches the peer', async ({ openPhone }) => {
  const phones = await openTwoPhones(openPhone);
  await Promise.all(phones.map(recordRemoteSignals));
  const hostAddresses = Object.values(networkInterfaces())
    .flat()
    .filter(({ internal }) => !internal);

  await connectPhones(...phones);

  for (const phone of phones) {
    const signals = (await phone.page.evaluate(() => window.remoteSignals)).join('\n');
    expect(new Set(signals.match(/typ \w+( raddr \S+)?|IN IP\d \S+/g))).toEqual(
      new Set(['typ relay raddr 0.0.0.0', 'IN IP4 0.0.0.0']),
    );
    for (const { address } of hostAddresses) expect(signals).not.toContain(address);
    const localCandidates = await getStats(phone, 'local-candidate');
    expect(new Set(localCandidates.map((report) => report.candidateType))).toEqual(
      new Set(['relay']),
    );
  }
});

test('audio packets have the same size in sound and in silence', async ({ openPhone }) => {
  const [caller, callee] = await openTwoAudiblePhones(openPhone);
  const getPacketCounters = async () => (await getStats(caller, 'outbound-rtp'))[0];
  await connectPhones(caller, callee);
  await callee.waitForTone(CALLER_TONE_HZ);
  const afterSound = await getPacketCounters();

  await caller.tap('Mute');
  await callee.waitForSilence(CALLER_TONE_HZ);
  const { packetsSent } = await getPacketCounters();
  await expect
    .poll(async () => (await getPacketCounters()).packetsSent)
    .toBeGreaterThan(packetsSent + 50);

  const afterSilence = await getPacketCounters();
  expect(afterSilence.bytesSent / afterSilence.packetsSent).toBe(
    afterSound.bytesSent / afterSound.packetsSent,
  );
});
