import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import Dialog from './Dialog';

/** Asks before the user goes back from a screen that `hasChanges`. */
const DiscardGuard = ({ hasChanges, message = 'Your changes have not been saved.' }) => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <Dialog
      title="Discard changes?"
      message={message}
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      isDestructive
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => navigation.dispatch(blockedAction)}
    />
  );
};

export default DiscardGuard;
