import { wakeDevice } from '../push/wakeDevice.js';
import { getEnvelopeReference } from './messageDocuments.js';

/** Sends the push for a new envelope, unless the recipient has already read it. */
export async function notifyRecipient(dependencies, envelopeId) {
  const envelope = await getEnvelopeReference(dependencies.db, envelopeId).get();
  if (envelope.exists) await wakeDevice(dependencies, envelope, { type: 'message' });
}
