import {useImperativeHandle, useState} from 'react';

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

  return isPresented ? children : null;
}
