import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { ConfirmationSheet } from './ConfirmationSheet';

interface Props {
  hasChanges: boolean;
  title: string;
  message: string;
}

/** While `hasChanges`, asks before the screen closes. */
export function UnsavedChangesSheet({ hasChanges, title, message }: Props): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmationSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title={title}
      message={message}
      confirmLabel="Discard"
      dismissLabel="Keep editing"
      isDestructive
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
