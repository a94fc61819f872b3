import { toast } from 'sonner-native';

import { useServices } from '@/services/ServicesContext';
import type { PlacePublic } from '@/store/api/generated';

export function useOpenDirections(place: PlacePublic): () => void {
  const { maps } = useServices();
  return () => {
    maps.openDirections(place).catch(() => toast.error('This phone has no map app to open.'));
  };
}
