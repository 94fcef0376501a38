import { getErrorText } from '@fiveline/client/presentation/errorText.js';
import { useDispatch } from 'react-redux';

import { showToast } from '../../components/ui/showToast';
import { addPhonebookEntry } from '../../store/phonebook/phonebookThunks';
import { useAsyncAction } from '../useAsyncAction';

export const SAVE_FAILURE_TEXT = "Couldn't save this number. Try again.";

/** Returns `saveNumber(number)`, which reports its outcome in a toast and never rejects. */
export function useSaveNumber() {
  const dispatch = useDispatch();
  const { runAction } = useAsyncAction((number) => dispatch(addPhonebookEntry(number)), {
    onSuccess: () => showToast('Saved to phonebook', { tone: 'success' }),
    onError: (error) => showToast(getErrorText(error, SAVE_FAILURE_TEXT), { tone: 'warning' }),
  });
  return runAction;
}
