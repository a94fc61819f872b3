import type { ReactNode } from 'react';

import { isConnectionError } from '@/store/api/errors';
import { getErrorMessage } from '@/utils/errorMessages';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface Props {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: Props): ReactNode {
  const retryButton = <Button label="Retry" variant="outline" icon="refresh" onPress={onRetry} />;

  return isConnectionError(error) ? (
    <EmptyState
      icon="cloud-offline-outline"
      title="No connection"
      message="Check your Wi-Fi or mobile data, then try again."
      action={retryButton}
    />
  ) : (
    <EmptyState
      icon="alert-outline"
      tint="tintOrange"
      title="That didn’t load"
      message={getErrorMessage(error)}
      action={retryButton}
    />
  );
}
