import { ERROR_CODES, FivelineError } from '@fiveline/contract/errors.js';

import { getUnchangedPrecondition, retryOnConflict } from '../firestore/conflicts.js';
import { readOwnRecord } from '../numbers/numberRecords.js';
import { addMessageDeletion, getEnvelopeReference } from './messageDocuments.js';
import { querySlotsOfEnvelope } from './unreadSlots.js';

/** @throws {FivelineError} `not-found` if the envelope is gone or addressed to another number. */
export function markRead(dependencies, request) {
  const { db } = dependencies;
  return retryOnConflict(async () => {
    const [record, envelope, slots] = await Promise.all([
      readOwnRecord(db, request),
      getEnvelopeReference(db, request.data.id).get(),
      querySlotsOfEnvelope(dependencies, request.data.id).get(),
    ]);
    if (envelope.get('to') !== record.id) {
      throw new FivelineError(ERROR_CODES.notFound, 'No envelope with data.id is in this inbox');
    }

    const batch = db.batch();
    addMessageDeletion(db, batch, envelope.data());
    // After a concurrent `markRead`, a later message can occupy the same slot.
    for (const slot of slots.docs) batch.delete(slot.ref, getUnchangedPrecondition(slot));
    await batch.commit();
    return {};
  });
}
