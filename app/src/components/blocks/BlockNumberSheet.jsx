import { useDispatch } from 'react-redux';

import { blockNumber } from '../../store/blocks/blocksThunks';
import NumberEntrySheet from '../ui/NumberEntrySheet';
import { BLOCK_EFFECT_TEXT, BLOCK_FAILURE_TEXT, showBlockToast } from './blockFeedback';

export default function BlockNumberSheet() {
  const dispatch = useDispatch();

  return (
    <NumberEntrySheet
      title="Block a number"
      message={BLOCK_EFFECT_TEXT}
      submitLabel="Block"
      submitVariant="destructive"
      failureText={BLOCK_FAILURE_TEXT}
      onSubmit={async (number) => showBlockToast(number, await dispatch(blockNumber(number)))}
    />
  );
}
