import {useImperativeHandle, useState} from 'react';

import {Portal} from '@gorhom/portal';

/**
 * The real modal never closes without layout events, and the library's own mock
 * renders its children while it is closed.
 */
export function MockBottomSheetModal({ref, onDismiss, children}) {
  const [isPresented, setIsPresented] = useState(false);

  useImperativeHandle(ref, () => ({
    present() {
      setIsPresented(true);
    },
    dismiss() {
      setIsPresented(false);
      Promise.resolve().then(onDismiss);
    },
  }));

  return isPresented ? <Portal>{children}</Portal> : null;
}
