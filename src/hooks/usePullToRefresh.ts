import { useState } from 'react';

interface RefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Returns props that show the refresh spinner for a pull, and not for a background refetch. */
export function usePullToRefresh(refetch: (() => unknown) | undefined): RefreshProps {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refetchWithSpinner(): Promise<void> {
    setIsRefreshing(true);
    await refetch?.();
    setIsRefreshing(false);
  }

  return { refreshing: isRefreshing, onRefresh: refetchWithSpinner };
}
