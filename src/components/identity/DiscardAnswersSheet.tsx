import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { ConfirmationSheet } from '@/components/sheets/ConfirmationSheet';

/** While `hasAnswers`, asks before the screen closes. */
export function DiscardAnswersSheet({ hasAnswers }: { hasAnswers: boolean }): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasAnswers, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmationSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title="Leave without sending?"
      message="For your privacy, we don’t keep these details on your phone."
      confirmLabel="Leave"
      dismissLabel="Keep going"
      isDestructive
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
