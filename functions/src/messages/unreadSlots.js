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

/**
 * Adds the creation of a free slot to `batch`. Concurrent sends that select the same slot conflict,
 * which makes the limit per sender exact.
 *
 * @param occupiedSlots The snapshots of `querySlotsOfRecipient`.
 * @param {string | null} blockId The recipient's block of the sender.
 * @throws {FivelineError} `inbox-full`
 */
export function occupySlot({ db, settings }, batch, { envelope, occupiedSlots, blockId }) {
  const { unreadMessagesPerSender, unreadMessagesPerRecipient } = settings.rateLimits;
  const senderHash = computeKeyedHash(settings, 'senderHash', envelope.from);
  const isOwnSlot = (slot) => slot.get('senderHash') === senderHash;
  const ownIndexes = occupiedSlots.filter(isOwnSlot).map((slot) => slot.get('index'));
  // Other senders' blocked messages do not count, or blocked senders could fill the inbox.
  const countedSlots = occupiedSlots.filter((slot) => isOwnSlot(slot) || !slot.get('blockId'));
  if (
    ownIndexes.length >= unreadMessagesPerSender ||
    countedSlots.length >= unreadMessagesPerRecipient
  ) {
    throw new FivelineError(ERROR_CODES.inboxFull, 'The recipient has too many unread messages');
  }

  let index = randomInt(unreadMessagesPerSender);
  while (ownIndexes.includes(index)) index = (index + 1) % unreadMessagesPerSender;

  const id = computeKeyedHash(settings, 'slot', envelope.from, envelope.to, index);
  batch.create(getSlots(db).doc(id), {
    index,
    senderHash,
    recipientHash: computeKeyedHash(settings, 'recipientHash', envelope.to),
    envelopeHash: computeKeyedHash(settings, 'envelopeHash', envelope.id),
    blockId,
    expiresAt: envelope.expiresAt,
  });
}
