import { logError } from '@fiveline/client/logError.js';
import { FivelineError } from '@fiveline/contract/errors.js';
import Ban from 'lucide-react-native/icons/ban';
import { useDispatch } from 'react-redux';

import {
  BLOCK_EFFECT_TEXT,
  BLOCK_FAILURE_TEXT,
  showBlockToast,
} from '../../components/blocks/blockFeedback';
import { blockNumber } from '../../store/blocks/blocksThunks';
import { declineCallFrom } from '../../store/call/callThunks';
import { useConfirmation } from '../useConfirmation';
import { useErrorToast } from '../useErrorToast';

/**
 * Returns `confirmAndBlockNumber(number)`, which reports its outcome in a toast and never rejects.
 * It resolves `true` if the block is in force, or stored until the server can be reached.
 */
export function useBlockNumber() {
  const dispatch = useDispatch();
  const requestConfirmation = useConfirmation();
  const showErrorToast = useErrorToast(BLOCK_FAILURE_TEXT);

  return async function confirmAndBlockNumber(number) {
    const isConfirmed = await requestConfirmation({
      icon: Ban,
      title: `Block ${number}?`,
      message: `${BLOCK_EFFECT_TEXT} You can unblock in Settings.`,
      confirmLabel: 'Block',
      isDestructive: true,
      peerNumber: number,
    });
    if (!isConfirmed) return false;

    try {
      showBlockToast(number, await dispatch(blockNumber(number)));
      dispatch(declineCallFrom(number));
      return true;
    } catch (error) {
      if (!(error instanceof FivelineError)) logError('blockNumber', error);
      showErrorToast(error);
      return false;
    }
  };
}
