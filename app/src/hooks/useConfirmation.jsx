import { useCallback } from 'react';

import ConfirmationSheet from '../components/ui/ConfirmationSheet';
import { useSheet } from './useSheet';

/** Returns a function that opens a `ConfirmationSheet` and resolves whether the user confirmed. */
export function useConfirmation() {
  const { openSheet, closeSheet } = useSheet();

  return useCallback(
    ({ peerNumber, ...sheetProps }) =>
      new Promise((resolve) => {
        function confirmAndClose() {
          resolve(true);
          closeSheet();
        }

        openSheet(
          <ConfirmationSheet {...sheetProps} onConfirm={confirmAndClose} onCancel={closeSheet} />,
          { onClose: () => resolve(false), peerNumber },
        );
      }),
    [openSheet, closeSheet],
  );
}
