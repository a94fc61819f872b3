import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import type { Coordinates } from '@/services/location';
import type { PlacePublic } from '@/store/api/generated';
import { formatDistance, getDistanceMeters } from '@/utils/distance';
import { formatLocality, isApproximate } from '@/utils/places';
import { joinDetails } from '@/utils/text';

import { useOpenDirections } from './useOpenDirections';

interface Props {
  place: PlacePublic;
  /** The phone's position, to show the distance from. */
  position?: Coordinates | null;
}

export function PlaceAddressCard({ place, position }: Props): ReactNode {
  const isCompact = useIsCompactScreen();
  const openDirections = useOpenDirections(place);
  const locality = position
    ? joinDetails(place.city, `${formatDistance(getDistanceMeters(position, place))} away`)
    : formatLocality(place);

  return (
    <ListCard>
      <ListRow
        leading={!isCompact && <IconTile icon="location-outline" tint="tintBlue" />}
        title={place.address || place.name}
        subtitle={isApproximate(place) ? `${locality}\nApproximate location` : locality}
        maxLineCount={0}
        action={
          <Button label="Directions" variant="outline" size="small" onPress={openDirections} />
        }
      />
    </ListCard>
  );
}
