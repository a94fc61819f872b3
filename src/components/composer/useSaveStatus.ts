import { millisecondsInMinute } from 'date-fns/constants';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useEffect, useState } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import type { Draft } from '@/store/slices/drafts';

/** "Saved just now" or "Saved 5 min ago". Each edit is stored on the phone as it is made. */
export function useSaveStatus({ isEdited, updatedAt }: Draft): string {
  const isOnline = useIsOnline();
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const interval = setInterval(() => setNow(Date.now()), millisecondsInMinute);
    return () => clearInterval(interval);
  }, []);

  if (!isEdited) {
    return 'New Drop';
  }
  if (!isOnline) {
    return 'Saved offline';
  }
  return now - updatedAt < millisecondsInMinute
    ? 'Saved just now'
    : `Saved ${formatDistanceStrict(updatedAt, now).replace(/minutes?/, 'min')} ago`;
}
