import type {ReactNode} from 'react';

import {Text} from './Text';

interface ErrorTextProps {
  message: string | undefined;
}

export function ErrorText({message}: ErrorTextProps): ReactNode {
  if (message === undefined) {
    return null;
  }
  return (
    <Text
      role="alert"
      aria-live="polite"
      variant="captionStrong"
      color="danger">
      {message}
    </Text>
  );
}
