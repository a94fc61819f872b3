import { selectIsOnline } from '@/store/api/connectivity';
import { useAppSelector } from '@/store/hooks';

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
