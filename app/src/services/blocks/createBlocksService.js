// A change is stored as `pendingAction` before it is sent, and both requests are idempotent. So a
// lost response or a kill never leaves a block on the server that the list cannot show or remove.

import { ERROR_CODES, FivelineError } from '@fiveline/contract/errors.js';
import { Bytes32Schema, NumberSchema } from '@fiveline/contract/fields.js';
import { MAX_BLOCKED_NUMBERS } from '@fiveline/contract/limits.js';
import * as v from 'valibot';

import { createStoredRecord } from '../createStoredRecord';
import { createTaskQueue } from '../createTaskQueue';

/**
 * @typedef {object} BlockEntry
 * @property {string} number
 * @property {string | null} blockId The server's id of the block, or `null` until it has answered.
 * @property {'block' | 'unblock' | null} pendingAction What the server has yet to confirm.
 */
const BlockEntrySchema = v.object({
  number: NumberSchema,
  blockId: v.nullable(Bytes32Schema),
  pendingAction: v.nullable(v.picklist(['block', 'unblock'])),
});

/** Refusals of `blockNumber` which prove that the server holds no block for the number. */
const FINAL_REFUSAL_CODES = [
  ERROR_CODES.numberNotInUse,
  ERROR_CODES.ownNumber,
  ERROR_CODES.blockListFull,
];

/** Keeps the readable list of blocked numbers. The server holds only keyed hashes. */
export function createBlocksService({ backend, storage, identity }) {
  const record = createStoredRecord({
    storage,
    key: 'blockedNumbers',
    version: 1,
    schema: v.array(BlockEntrySchema),
  });
  const enqueueRequest = createTaskQueue();

  async function listEntries() {
    return (await record.readValue()) ?? [];
  }

  function updateEntries(transformEntries) {
    return record.updateValue((entries) => transformEntries(entries ?? []));
  }

  function requestUnblock(blockId) {
    return identity.runSignedIn(() => backend.unblockNumber({ blockId }));
  }

  /** Replaces the entry of `number` with the result of `transformEntry`. `null` removes it. */
  function updateEntry(number, transformEntry) {
    return updateEntries((entries) =>
      entries
        .map((entry) => (entry.number === number ? transformEntry(entry) : entry))
        .filter((entry) => entry !== null),
    );
  }

  async function sendBlock(number) {
    try {
      const { blockId } = await identity.runSignedIn(() => backend.blockNumber({ number }));
      await updateEntry(number, ({ pendingAction }) => ({
        number,
        blockId,
        pendingAction: pendingAction === 'block' ? null : pendingAction,
      }));
      return blockId;
    } catch (error) {
      if (FINAL_REFUSAL_CODES.includes(error.code)) await updateEntry(number, () => null);
      throw error;
    }
  }

  async function sendUnblock(entry) {
    try {
      // Without a `blockId` the block may still exist, and only `blockNumber` returns its id.
      await requestUnblock(entry.blockId ?? (await sendBlock(entry.number)));
    } catch (error) {
      if (!FINAL_REFUSAL_CODES.includes(error.code)) throw error;
    }
    await updateEntry(entry.number, (currentEntry) =>
      currentEntry.pendingAction === 'unblock' ? null : currentEntry,
    );
  }

  return {
    listEntries,
    clearEntries: () => record.writeValue(null),

    /**
     * Stores the intent to block. A listed number is sent again: it may have a new holder.
     *
     * @throws {FivelineError} `block-list-full`.
     */
    stageBlock: (number) =>
      updateEntries((entries) => {
        const otherEntries = entries.filter((entry) => entry.number !== number);
        if (otherEntries.length >= MAX_BLOCKED_NUMBERS) {
          const message = `block list already has ${MAX_BLOCKED_NUMBERS} entries`;
          throw new FivelineError(ERROR_CODES.blockListFull, message);
        }
        return [{ number, blockId: null, pendingAction: 'block' }, ...otherEntries];
      }),

    stageUnblock: (number) =>
      updateEntry(number, (entry) => ({ ...entry, pendingAction: 'unblock' })),

    /** Sends the `pendingAction` of `number`. It stays pending if the outcome is unknown. */
    sendPendingAction: (number) =>
      enqueueRequest(async () => {
        const entry = (await listEntries()).find((candidate) => candidate.number === number);
        if (entry?.pendingAction === 'block') await sendBlock(number);
        if (entry?.pendingAction === 'unblock') await sendUnblock(entry);
      }),

    /**
     * Drops the entries whose block the server no longer holds, and resolves the ids of its blocks
     * that have no entry. An iOS reinstall causes those: it keeps the number and loses the list.
     */
    reconcileEntries: () =>
      enqueueRequest(async () => {
        const { blockIds } = await identity.runSignedIn(() => backend.listBlocks());
        const entries = await updateEntries((storedEntries) =>
          storedEntries.filter((entry) => entry.pendingAction || blockIds.includes(entry.blockId)),
        );
        const listedBlockIds = new Set(entries.map((entry) => entry.blockId));
        return blockIds.filter((blockId) => !listedBlockIds.has(blockId));
      }),

    deleteHiddenBlock: (blockId) => enqueueRequest(() => requestUnblock(blockId)),
  };
}
