import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from '../AppText';

type Props = { message: string };

export function FieldError({ message }: Props): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <AppText role="alert" variant="caption" color="danger">
      {message}
    </AppText>
  );
}
