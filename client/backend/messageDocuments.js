import {
  COLLECTIONS,
  EnvelopeSchema,
  ImageBlobSchema,
  ImageChunkSchema,
} from '@fiveline/contract/documents.js';
import { ERROR_CODES, FivelineError } from '@fiveline/contract/errors.js';
import { getBase64Length } from '@fiveline/contract/fields.js';
import { MAX_IMAGE_CIPHERTEXT_BYTES } from '@fiveline/contract/limits.js';
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  where,
} from 'firebase/firestore';

import { awaitRequest, getTimeoutMs, parseResponse } from './requests.js';
import { subscribeToQuery } from './subscriptions.js';

// An image's size is unknown until it has arrived.
const IMAGE_TIMEOUT_MS = getTimeoutMs(getBase64Length(MAX_IMAGE_CIPHERTEXT_BYTES));

export function createMessageDocuments(firestore, connection) {
  // The rules deny reading a deleted document, so a denial and an absence both mean "not found".
  async function readExisting(operation, read, timeoutMs) {
    let snapshot;
    try {
      snapshot = await awaitRequest(operation, connection.runRead(read), timeoutMs);
    } catch (error) {
      if (error.cause?.code !== 'permission-denied') throw error;
    }
    if (!snapshot || snapshot.empty || snapshot.exists?.() === false) {
      throw new FivelineError(ERROR_CODES.notFound, `${operation}: the document does not exist`);
    }
    return snapshot;
  }

  return {
    /** Calls `onEnvelopes` with every envelope addressed to `number`, in no particular order. */
    subscribeToEnvelopes(number, onEnvelopes, onError) {
      const source = {
        operation: 'subscribeToEnvelopes',
        query: query(collection(firestore, COLLECTIONS.envelopes), where('to', '==', number)),
        schema: EnvelopeSchema,
      };
      return subscribeToQuery(source, onEnvelopes, onError);
    },

    /** @throws {FivelineError} `not-found` if the envelope was read, deleted or has expired. */
    async getEnvelope(id) {
      const reference = doc(firestore, COLLECTIONS.envelopes, id);
      const snapshot = await readExisting('getEnvelope', () => getDocFromServer(reference));
      return parseResponse('getEnvelope', EnvelopeSchema, snapshot.data());
    },

    /** @returns {Promise<{ nonce: string, ciphertext: string }>} */
    async getImage(imageRef) {
      const reference = doc(firestore, COLLECTIONS.imageBlobs, imageRef);
      const chunksReference = collection(reference, COLLECTIONS.imageChunks);
      const [blobSnapshot, chunksSnapshot] = await Promise.all([
        readExisting('getImage', () => getDocFromServer(reference), IMAGE_TIMEOUT_MS),
        readExisting('getImage', () => getDocsFromServer(chunksReference), IMAGE_TIMEOUT_MS),
      ]);
      const { nonce } = parseResponse('getImage', ImageBlobSchema, blobSnapshot.data());
      const chunks = chunksSnapshot.docs.map(
        (chunk) => parseResponse('getImage', ImageChunkSchema, chunk.data()).ciphertext,
      );
      return { nonce, ciphertext: chunks.join('') };
    },
  };
}
