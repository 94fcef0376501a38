// Each unread message occupies one of the numbered slots that its sender has in the recipient's
// inbox. A blocked message occupies a slot as well, so its sender meets the same refusals as a
// sender whose messages stay unread. Slots hold keyed hashes only.

import { randomInt } from 'node:crypto';

import { ERROR_CODES, FivelineError } from '@fiveline/contract/errors.js';

import { PRIVATE_COLLECTIONS } from '../firestore/collections.js';
import { deleteDocuments } from '../firestore/paging.js';
import { computeKeyedHash } from '../hashes.js';

function getSlots(db) {
  return db.collection(PRIVATE_COLLECTIONS.unreadSlots);
}

function querySlots({ db, settings }, field, value) {
  return getSlots(db).where(field, '==', computeKeyedHash(settings, field, value));
}

export function querySlotsOfRecipient(dependencies, number) {
  return querySlots(dependencies, 'recipientHash', number);
}

export function querySlotsOfSender(dependencies, number) {
  return querySlots(dependencies, 'senderHash', number);
}

export function querySlotsOfEnvelope(dependencies, envelopeId) {
  return querySlots(dependencies, 'envelopeHash', envelopeId);
}

export function deleteSlotsOfBlock(db, blockId) {
  return deleteDocuments(getSlots(db).where('blockId', '==', blockId));
}

/** Reads the sender's slots in the recipient's inbox, and only counts those of other senders. */
export async function readSlotUsage(dependencies, { from, to }) {
  const senderHash = computeKeyedHash(dependencies.settings, 'senderHash', from);
  const inboxSlots = querySlotsOfRecipient(dependencies, to);
  const [ownSlots, deliveredSlots] = await Promise.all([
    inboxSlots.where('senderHash', '==', senderHash).get(),
    inboxSlots.where('blockId', '==', null).count().get(),
  ]);
  // Other senders' blocked messages do not count, or blocked senders could fill the inbox.
  const ownBlockedCount = ownSlots.docs.filter((slot) => slot.get('blockId')).length;
  return {
    ownIndexes: ownSlots.docs.map((slot) => slot.get('index')),
    unreadCount: deliveredSlots.data().count + ownBlockedCount,
  };
}

/**
 * Adds the creation of a free slot to `batch`. Concurrent sends that select the same slot conflict,
 * which makes the limit per sender exact.
 *
 * @param slotUsage The result of `readSlotUsage`.
 * @param {string | null} blockId The recipient's block of the sender.
 * @throws {FivelineError} `inbox-full`
 */
export function occupySlot({ db, settings }, batch, { envelope, slotUsage, blockId }) {
  const { unreadMessagesPerSender, unreadMessagesPerRecipient } = settings.rateLimits;
  const { ownIndexes, unreadCount } = slotUsage;
  if (ownIndexes.length >= unreadMessagesPerSender || unreadCount >= unreadMessagesPerRecipient) {
    throw new FivelineError(ERROR_CODES.inboxFull, 'The recipient has too many unread messages');
  }

  let index = randomInt(unreadMessagesPerSender);
  while (ownIndexes.includes(index)) index = (index + 1) % unreadMessagesPerSender;

  const id = computeKeyedHash(settings, 'slot', envelope.from, envelope.to, index);
  batch.create(getSlots(db).doc(id), {
    index,
    senderHash: computeKeyedHash(settings, 'senderHash', envelope.from),
    recipientHash: computeKeyedHash(settings, 'recipientHash', envelope.to),
    envelopeHash: computeKeyedHash(settings, 'envelopeHash', envelope.id),
    blockId,
    expiresAt: envelope.expiresAt,
  });
}
