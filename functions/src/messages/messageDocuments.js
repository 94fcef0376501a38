// An envelope, its image blob and the blob's chunks, which are written and deleted in one batch.

import { COLLECTIONS } from '@fiveline/contract/documents.js';
import { getBase64Length } from '@fiveline/contract/fields.js';
import { MAX_IMAGE_CIPHERTEXT_BYTES } from '@fiveline/contract/limits.js';

import { deleteDocuments, forEachPage } from '../firestore/paging.js';
import { querySlotsOfRecipient, querySlotsOfSender } from './unreadSlots.js';

/** A document holds at most 1 MiB. */
const CHUNK_LENGTH = 900_000;
const MAX_CHUNK_COUNT = Math.ceil(getBase64Length(MAX_IMAGE_CIPHERTEXT_BYTES) / CHUNK_LENGTH);

export function getEnvelopeReference(db, id) {
  return db.collection(COLLECTIONS.envelopes).doc(id);
}

function getBlobReference(db, imageRef) {
  return db.collection(COLLECTIONS.imageBlobs).doc(imageRef);
}

function getChunkReference(db, imageRef, index) {
  return getBlobReference(db, imageRef).collection(COLLECTIONS.imageChunks).doc(String(index));
}

/** @param {{ nonce: string, ciphertext: string } | null} image */
export function addMessageCreation(db, batch, envelope, image) {
  batch.create(getEnvelopeReference(db, envelope.id), envelope);
  if (!image) return;

  batch.create(getBlobReference(db, envelope.imageRef), {
    ref: envelope.imageRef,
    nonce: image.nonce,
  });
  for (let index = 0; index * CHUNK_LENGTH < image.ciphertext.length; index += 1) {
    const ciphertext = image.ciphertext.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH);
    batch.create(getChunkReference(db, envelope.imageRef, index), { ciphertext });
  }
}

export function addMessageDeletion(db, batch, { id, imageRef }) {
  batch.delete(getEnvelopeReference(db, id));
  if (!imageRef) return;

  batch.delete(getBlobReference(db, imageRef));
  for (let index = 0; index < MAX_CHUNK_COUNT; index += 1) {
    batch.delete(getChunkReference(db, imageRef, index));
  }
}

/**
 * Deletes the envelopes that match `query`, with their images. Each message has its own commit,
 * because deleted documents count toward the 10 MiB that Firestore allows a commit.
 */
export function deleteMessages(query) {
  const deleteMessage = (envelope) => {
    const batch = query.firestore.batch();
    addMessageDeletion(query.firestore, batch, envelope.data());
    return batch.commit();
  };
  return forEachPage(query.select('id', 'imageRef', 'expiresAt'), (envelopes) =>
    Promise.all(envelopes.map(deleteMessage)),
  );
}

/** Deletes the messages to and from `number`. */
export async function deleteMessagesOfNumber(dependencies, number) {
  const envelopes = dependencies.db.collection(COLLECTIONS.envelopes);
  await Promise.all([
    deleteMessages(envelopes.where('to', '==', number)),
    deleteMessages(envelopes.where('from', '==', number)),
    deleteDocuments(querySlotsOfRecipient(dependencies, number)),
    deleteDocuments(querySlotsOfSender(dependencies, number)),
  ]);
}
