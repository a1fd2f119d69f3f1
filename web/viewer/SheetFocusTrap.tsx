import {useEffect, useState} from 'react';

import {useBottomSheetModal} from '@gorhom/bottom-sheet';
import {createFocusTrap} from 'focus-trap';

/** Keeps keyboard focus inside an open sheet, closes the sheet on Escape, and then restores the focus. */
export function SheetFocusTrap(): null {
  const {dismissAll} = useBottomSheetModal();
  const [dialog, setDialog] = useState<HTMLElement | null>(null);

  useEffect(() => {
    const observer = new MutationObserver(() =>
      setDialog(document.querySelector<HTMLElement>('[role="dialog"]')),
    );
    observer.observe(document.body, {childList: true, subtree: true});
    return () => observer.disconnect();
  }, []);

  useEffect(() => {
    if (dialog === null) {
      return;
    }
    const focusTrap = createFocusTrap(dialog, {
      allowOutsideClick: true,
      preventScroll: true,
      fallbackFocus: dialog,
      onDeactivate: dismissAll,
    }).activate();
    return () => {
      focusTrap.deactivate();
    };
  }, [dialog, dismissAll]);

  return null;
}
