import type {ReactNode} from 'react';

import {useTheme} from '@sotto/lib/themes';

/** Themes what React Native styles cannot reach. `:where` lets a text input keep its own focus style. */
export function DocumentStyle(): ReactNode {
  const {colors} = useTheme();

  return (
    <style>{`
      body {
        background: ${colors.canvas};
        scrollbar-color: ${colors.border} transparent;
      }
      :where(:focus-visible) {
        outline: 2px solid ${colors.accentText};
        outline-offset: 2px;
      }
    `}</style>
  );
}
