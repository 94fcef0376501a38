import { COLLECTIONS } from '@fiveline/contract/documents.js';

import { PRIVATE_COLLECTIONS } from '../firestore/collections.js';
import { deleteDocuments, queryExpired } from '../firestore/paging.js';
import { deleteMessages } from './messageDocuments.js';

export async function sweepMessages(dependencies) {
  await deleteMessages(queryExpired(dependencies, COLLECTIONS.envelopes));
  await deleteDocuments(queryExpired(dependencies, PRIVATE_COLLECTIONS.unreadSlots));
  await deleteDocuments(queryExpired(dependencies, PRIVATE_COLLECTIONS.sendTombstones));
}
