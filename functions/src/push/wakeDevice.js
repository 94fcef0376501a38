import { logError } from '../errors.js';
import { getRecordReference } from '../numbers/numberRecords.js';

/**
 * Sends `payload` to the phone that an envelope or incoming call is addressed to. Only Firestore
 * triggers call it, so no client waits for the gateway. A failure is logged, not thrown: the call
 * then times out, and the message waits in the inbox.
 *
 * @param snapshot A document with the fields `to` and `expiresAt`.
 * @param {{ type: 'call', roomId: string } | { type: 'message' }} payload
 */
export async function wakeDevice({ db, push }, snapshot, payload) {
  if (!push) return;
  try {
    const record = await getRecordReference(db, snapshot.get('to')).get();
    if (!record.get('pushToken')) return;
    const token = { value: record.get('pushToken'), platform: record.get('pushPlatform') };
    await push.send(token, payload, { expiresAt: snapshot.get('expiresAt').toMillis() });
  } catch (error) {
    logError('wakeDevice', error);
  }
}
