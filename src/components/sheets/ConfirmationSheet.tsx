import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { RequestError } from '@/components/ui/RequestError';
import { Sheet, type SheetControlProps } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

interface Props extends SheetControlProps {
  title: string;
  message: string;
  confirmLabel: string;
  dismissLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** The error of the request that `onConfirm` made. */
  error?: unknown;
}

export function ConfirmationSheet({
  message,
  confirmLabel,
  dismissLabel = 'Not now',
  onConfirm,
  isDestructive = false,
  isLoading,
  error,
  ...sheetProps
}: Props): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <Text color="textSecondary">{message}</Text>
      <RequestError error={error} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'accent'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={dismissLabel} variant="outline" onPress={sheetProps.onClose} />
    </Sheet>
  );
}
