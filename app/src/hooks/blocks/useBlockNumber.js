import { logError } from '@fiveline/client/logError.js';
import { getErrorText } from '@fiveline/client/presentation/errorText.js';
import { FivelineError } from '@fiveline/contract/errors.js';
import Ban from 'lucide-react-native/icons/ban';
import { useDispatch } from 'react-redux';

import {
  BLOCK_EFFECT_TEXT,
  BLOCK_FAILURE_TEXT,
  showBlockToast,
} from '../../components/blocks/blockFeedback';
import { showToast } from '../../components/ui/showToast';
import { blockNumber } from '../../store/blocks/blocksThunks';
import { useConfirmation } from '../useConfirmation';

/**
 * Returns `confirmAndBlockNumber(number)`, which reports its outcome in a toast and never rejects.
 * It resolves `true` if the block is in force, or stored until the server can be reached.
 */
export function useBlockNumber() {
  const dispatch = useDispatch();
  const requestConfirmation = useConfirmation();

  return async function confirmAndBlockNumber(number) {
    const isAccepted = await requestConfirmation({
      icon: Ban,
      title: `Block ${number}?`,
      message: `${BLOCK_EFFECT_TEXT} You can unblock in Settings.`,
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (!isAccepted) return false;

    try {
      showBlockToast(number, await dispatch(blockNumber(number)));
      return true;
    } catch (error) {
      if (!(error instanceof FivelineError)) logError('blockNumber', error);
      showToast(getErrorText(error, BLOCK_FAILURE_TEXT), { tone: 'destructive' });
      return false;
    }
  };
}
