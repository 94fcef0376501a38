import { ERROR_CODES, FivelineError } from '@fiveline/contract/errors.js';
import { MAX_BLOCKED_NUMBERS } from '@fiveline/contract/limits.js';

import { getUnchangedPrecondition, retryOnConflict } from '../firestore/conflicts.js';
import { deleteSlotsOfBlock } from '../messages/unreadSlots.js';
import { readLookup, requireTarget, startLookup } from '../numbers/lookUpNumber.js';
import { readOwnRecord } from '../numbers/numberRecords.js';
import { computeBlockId, getBlockIds, getBlockListReference } from './blockLists.js';

/** Replaces the ids of an unchanged block list. An empty list has no document. */
function writeBlockIds(blockList, blockIds) {
  if (!blockList.exists) return blockList.ref.create({ blockIds });
  const precondition = getUnchangedPrecondition(blockList);
  if (blockIds.length === 0) return blockList.ref.delete(precondition);
  return blockList.ref.update({ blockIds }, precondition);
}

export async function blockNumber(dependencies, request) {
  const lookup = await startLookup(dependencies, request, {
    number: request.data.number,
    limitName: 'lookupsPerNumberPerHour',
  });
  const holder = lookup.claims;
  const blockedParty = await requireTarget(await readLookup(dependencies.db, lookup));
  const blockId = computeBlockId(dependencies.settings, { holder, blockedParty });

  await retryOnConflict(async () => {
    const blockList = await getBlockListReference(dependencies, holder.number).get();
    const blockIds = getBlockIds(blockList);
    if (blockIds.includes(blockId)) return;
    if (blockIds.length >= MAX_BLOCKED_NUMBERS) {
      const message = `The block list already has ${MAX_BLOCKED_NUMBERS} entries`;
      throw new FivelineError(ERROR_CODES.blockListFull, message);
    }
    await writeBlockIds(blockList, [...blockIds, blockId]);
  });
  return { blockId };
}

export async function unblockNumber(dependencies, request) {
  const { blockId } = request.data;
  const record = await readOwnRecord(dependencies.db, request);

  await retryOnConflict(async () => {
    const blockList = await getBlockListReference(dependencies, record.id).get();
    const blockIds = getBlockIds(blockList);
    if (!blockIds.includes(blockId)) return;
    await deleteSlotsOfBlock(dependencies.db, blockId);
    await writeBlockIds(
      blockList,
      blockIds.filter((id) => id !== blockId),
    );
  });
  return {};
}

export async function listBlocks(dependencies, request) {
  const record = await readOwnRecord(dependencies.db, request);
  const blockList = await getBlockListReference(dependencies, record.id).get();
  return { blockIds: getBlockIds(blockList) };
}
