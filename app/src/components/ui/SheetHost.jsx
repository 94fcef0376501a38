import { useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { SheetContext } from '../../context/SheetContext';
import BottomSheet from './BottomSheet';
import Layer from './Layer';

/** Provides `useSheet`, and shows the one open sheet over `children`. `isDisabled` closes it. */
export default function SheetHost({ isDisabled = false, children }) {
  const [sheet, setSheet] = useState(null);
  const optionsRef = useRef({});
  const openCountRef = useRef(0);

  const controls = useMemo(() => {
    function replaceSheet(nextSheet, nextOptions = {}) {
      const { onClose } = optionsRef.current;
      optionsRef.current = nextOptions;
      setSheet(nextSheet);
      onClose?.();
    }

    return {
      openSheet(content, options) {
        Keyboard.dismiss();
        openCountRef.current += 1;
        replaceSheet({ content, key: openCountRef.current }, options);
      },
      closeSheet: () => replaceSheet(null),
      closeSheetForCall(peerNumber) {
        if (optionsRef.current.peerNumber !== peerNumber) replaceSheet(null);
      },
    };
  }, []);

  useEffect(() => {
    if (sheet && isDisabled) controls.closeSheet();
  }, [sheet, isDisabled, controls]);

  return (
    <SheetContext value={controls}>
      <Layer isCovered={sheet !== null}>{children}</Layer>
      {sheet && !isDisabled && (
        <BottomSheet key={sheet.key} onClose={controls.closeSheet}>
          {sheet.content}
        </BottomSheet>
      )}
    </SheetContext>
  );
}
