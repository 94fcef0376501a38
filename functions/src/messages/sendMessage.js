import { DAY_MS, MESSAGE_LIFETIME_DAYS } from '@fiveline/contract/limits.js';

import { findBlockId, getBlockListReference } from '../blocks/blockLists.js';
import { PRIVATE_COLLECTIONS } from '../firestore/collections.js';
import { retryOnConflict } from '../firestore/conflicts.js';
import { computeKeyedHash } from '../hashes.js';
import { readLookup, requireTarget, startLookup } from '../numbers/lookUpNumber.js';
import { addMessageCreation, addMessageDeletion } from './messageDocuments.js';
import { occupySlot, readSlotUsage } from './unreadSlots.js';

/** The tombstone outlives the envelope, so a retry that arrives after `markRead` stores nothing. */
function getTombstoneReference({ db, settings }, envelopeId) {
  const id = computeKeyedHash(settings, 'sendTombstone', envelopeId);
  return db.collection(PRIVATE_COLLECTIONS.sendTombstones).doc(id);
}

function createEnvelope({ id, to, nonce, ciphertext, image }, sender, now) {
  return {
    id,
    to,
    from: sender.number,
    senderPublicKey: sender.publicKey,
    nonce,
    ciphertext,
    imageRef: image ? id : null,
    sentAt: new Date(now),
    expiresAt: new Date(now + MESSAGE_LIFETIME_DAYS * DAY_MS),
  };
}

async function storeMessage(dependencies, lookup, data) {
  const { db, clock, settings } = dependencies;
  const [result, slotUsage] = await Promise.all([
    readLookup(db, lookup, [
      getTombstoneReference(dependencies, data.id),
      getBlockListReference(dependencies, data.to),
    ]),
    readSlotUsage(dependencies, { from: lookup.claims.number, to: data.to }),
  ]);
  const [tombstone, blockList] = result.extraSnapshots;
  if (tombstone.exists) return;

  const recipient = await requireTarget(result, data.recipientPublicKey);
  const sender = result.ownRecord.data();
  const blockId = findBlockId(settings, blockList, { holder: recipient, blockedParty: sender });
  const envelope = createEnvelope(data, sender, clock.now());

  const batch = db.batch();
  occupySlot(dependencies, batch, { envelope, slotUsage, blockId });
  batch.create(tombstone.ref, { expiresAt: envelope.expiresAt });
  addMessageCreation(db, batch, envelope, data.image);
  // A blocked message is created and deleted in one commit. It is never stored, yet its bytes
  // travel to Firestore, so the response time of a large image does not reveal the block.
  if (blockId) addMessageDeletion(db, batch, envelope);
  await batch.commit();
}

export async function sendMessage(dependencies, request) {
  const lookup = await startLookup(dependencies, request, {
    number: request.data.to,
    limitName: 'messagesPerNumberPerHour',
  });
  await retryOnConflict(() => storeMessage(dependencies, lookup, request.data));
  return {};
}
