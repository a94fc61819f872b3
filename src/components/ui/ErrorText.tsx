import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from './Text';

interface Props {
  message: string | null | undefined;
  align?: 'left' | 'center';
}

/** Shows `message`, if any, and announces it to screen readers. */
export function ErrorText({ message, align }: Props): ReactNode {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <Text role="alert" variant="label" color="danger" align={align}>
      {message}
    </Text>
  );
}
