import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import AppText from './AppText';

/** An error `message` that screen readers speak when it appears. The `alert` role alone is silent on a phone. */
const AlertText = ({ message, variant = 'caption' }) => {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <AppText variant={variant} color="errorText" role="alert">
      {message}
    </AppText>
  );
};

export default AlertText;
