// Declares the deployed functions. The handlers are in src/.

import { COLLECTIONS } from '@fiveline/contract/documents.js';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onCall } from 'firebase-functions/https';
import { setGlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';

import { sweepCalls } from './src/calls/sweepCalls.js';
import { ringCallee } from './src/calls/ringCallee.js';
import { getDependencies } from './src/dependencies.js';
import { withSanitizedErrors } from './src/errors.js';
import { invokeCallable } from './src/invokeCallable.js';
import { notifyRecipient } from './src/messages/notifyRecipient.js';
import { sweepMessages } from './src/messages/sweepMessages.js';
import { sweepNumbers } from './src/numbers/sweepNumbers.js';
import { REGION, SECRETS, WARM_INSTANCE_COUNT } from './src/parameters.js';
import { sweepCounters } from './src/rate-limits/counters.js';

setGlobalOptions({ region: REGION, secrets: SECRETS, maxInstances: 20 });

const CALL_PATH_OPTIONS = { minInstances: WARM_INSTANCE_COUNT };

function defineCallable(name, options = {}) {
  return onCall(
    options,
    withSanitizedErrors(name, (request) => invokeCallable(getDependencies(), name, request)),
  );
}

function defineCreationTrigger(collection, handler, options = {}) {
  return onDocumentCreated(
    { ...options, document: `${collection}/{id}` },
    withSanitizedErrors(handler.name, (event) => handler(getDependencies(), event.params.id)),
  );
}

function defineSweep(handler) {
  return onSchedule(
    { schedule: 'every 15 minutes', timeoutSeconds: 540 },
    withSanitizedErrors(handler.name, () => handler(getDependencies())),
  );
}

export const registerDevice = defineCallable('registerDevice');
export const refreshSession = defineCallable('refreshSession', CALL_PATH_OPTIONS);
export const heartbeat = defineCallable('heartbeat');
export const reserveNumber = defineCallable('reserveNumber');
export const releaseNumber = defineCallable('releaseNumber');
export const checkNumber = defineCallable('checkNumber', CALL_PATH_OPTIONS);
export const updateReachability = defineCallable('updateReachability');
export const updatePushToken = defineCallable('updatePushToken');

export const blockNumber = defineCallable('blockNumber');
export const unblockNumber = defineCallable('unblockNumber');
export const listBlocks = defineCallable('listBlocks');

// A request with an image occupies several copies of 4 MB until its commit completes, and on
// a slow connection its upload outlasts the default timeout.
export const sendMessage = defineCallable('sendMessage', {
  memory: '1GiB',
  concurrency: 20,
  timeoutSeconds: 120,
});
export const markRead = defineCallable('markRead');
export const onEnvelopeCreated = defineCreationTrigger(COLLECTIONS.envelopes, notifyRecipient);

export const startCall = defineCallable('startCall', CALL_PATH_OPTIONS);
export const webCall = defineCallable('webCall', CALL_PATH_OPTIONS);
export const endCall = defineCallable('endCall');
export const onRoomCreated = defineCreationTrigger(COLLECTIONS.calls, ringCallee, {
  ...CALL_PATH_OPTIONS,
  timeoutSeconds: 90,
});

export const scheduledNumberSweep = defineSweep(sweepNumbers);
export const scheduledMessageSweep = defineSweep(sweepMessages);
export const scheduledCallSweep = defineSweep(sweepCalls);
export const scheduledCounterSweep = defineSweep(sweepCounters);
