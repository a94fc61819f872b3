import type { ReactNode } from 'react';
import { toast } from 'sonner-native';

import { IconButton } from '@/components/ui/IconButton';
import { playTapHaptic } from '@/services/haptics';
import type { PlacePublic } from '@/store/api/generated';
import { setFavorite, useIsFavorite } from '@/store/api/places';
import { useAppDispatch } from '@/store/hooks';
import { getErrorMessage } from '@/utils/errorMessages';

export function FavoriteButton({ place }: { place: PlacePublic }): ReactNode {
  const dispatch = useAppDispatch();
  const isFavorite = useIsFavorite(place.id);

  function toggleFavorite(): void {
    playTapHaptic();
    dispatch(setFavorite(place, !isFavorite)).catch((error) =>
      toast.error('Your favourites didn’t change', { description: getErrorMessage(error) }),
    );
  }

  return (
    <IconButton
      icon={isFavorite ? 'star' : 'star-outline'}
      color={isFavorite ? 'brand' : 'text'}
      label={
        isFavorite ? `Remove ${place.name} from favourites` : `Add ${place.name} to favourites`
      }
      onPress={toggleFavorite}
    />
  );
}
