// The inbox's record on the device. Headers and pending receipts share one key, so that a single
// write both stores a receipt and removes the header of its envelope.

import { Bytes32Schema, EpochMsSchema, IdSchema, NumberSchema } from '@fiveline/contract/fields.js';
import * as v from 'valibot';

import { createStoredRecord } from '../createStoredRecord';

const EMPTY_INBOX = Object.freeze({ headers: [], pendingReceiptIds: [] });

/**
 * @typedef {object} EnvelopeHeader
 * @property {string} id
 * @property {string} from
 * @property {string} senderPublicKey
 * @property {number} sentAt
 * @property {number} expiresAt
 * @property {string} [pinnedPublicKey] Only in storage: the key that the device expects of `from`.
 */

const StoredHeaderSchema = v.object({
  id: IdSchema,
  from: NumberSchema,
  senderPublicKey: Bytes32Schema,
  pinnedPublicKey: Bytes32Schema,
  sentAt: EpochMsSchema,
  expiresAt: EpochMsSchema,
});

const StoredInboxSchema = v.object({
  // The server holds every unread envelope, so the next snapshot replaces unreadable headers.
  headers: v.fallback(v.array(StoredHeaderSchema), []),
  pendingReceiptIds: v.array(IdSchema),
});

export function createInboxStorage(storage) {
  const record = createStoredRecord({
    storage,
    key: 'inbox',
    version: 1,
    schema: StoredInboxSchema,
  });

  function updateInbox(getChanges) {
    return record.updateValue((storedInbox) => {
      const previousInbox = storedInbox ?? EMPTY_INBOX;
      const inbox = { ...previousInbox, ...getChanges(previousInbox) };
      const pendingIds = new Set(inbox.pendingReceiptIds);
      const headers = inbox.headers.filter(({ id }) => !pendingIds.has(id));
      const isEmpty = headers.length === 0 && pendingIds.size === 0;
      return isEmpty ? null : { headers, pendingReceiptIds: [...pendingIds] };
    });
  }

  return {
    loadInbox: async () => (await record.readValue()) ?? EMPTY_INBOX,
    eraseInbox: () => record.writeValue(null),
    saveHeaders: (headers) => updateInbox(() => ({ headers })),
    addPendingReceipts: (ids) =>
      updateInbox(({ pendingReceiptIds }) => ({
        pendingReceiptIds: [...pendingReceiptIds, ...ids],
      })),
    removePendingReceipt: (id) =>
      updateInbox(({ pendingReceiptIds }) => ({
        pendingReceiptIds: pendingReceiptIds.filter((pendingId) => pendingId !== id),
      })),
  };
}
