import { useCallback } from 'react';

import ActionMenuSheet from '../components/ui/ActionMenuSheet';
import { useSheet } from './useSheet';

/** Returns a function that opens a menu. Each action is a `label` plus the props of a `ListRow`. */
export function useActionMenu() {
  const { openSheet, closeSheet } = useSheet();

  return useCallback(
    ({ title, actions }) =>
      openSheet(<ActionMenuSheet title={title} actions={actions} onClose={closeSheet} />),
    [openSheet, closeSheet],
  );
}
