import { showToast } from '../components/ui/showToast';
import { useAsyncAction } from './useAsyncAction';
import { useErrorToast } from './useErrorToast';
import { useServices } from './useServices';

/** Returns a function that copies its argument, then shows `confirmationText` as a toast. */
export function useCopyText(confirmationText) {
  const { clipboard } = useServices();

  return useAsyncAction(clipboard.setText, {
    onSuccess: () => showToast(confirmationText, { tone: 'success' }),
    onError: useErrorToast(),
  }).runAction;
}
