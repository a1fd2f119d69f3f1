import {type ReactNode, useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

import {Text} from './Text';

interface ErrorTextProps {
  message: string | undefined;
}

export function ErrorText({message}: ErrorTextProps): ReactNode {
  // iOS has no live regions.
  useEffect(() => {
    if (message !== undefined) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (message === undefined) {
    return null;
  }
  return (
    <Text role="alert" variant="captionStrong" color="danger">
      {message}
    </Text>
  );
}
