import type { ReactNode } from 'react';

import { isSealed } from '@/components/drops/dropStatus';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { Coordinates } from '@/services/location';
import type { DropSummary } from '@/store/api/generated';
import { formatDistance, getDistanceMeters } from '@/utils/distance';
import { getCounterpartName } from '@/utils/recipients';
import { joinDetails } from '@/utils/text';

import type { Gift } from './gift';
import { buildGiftPin } from './giftPins';

interface Props {
  gift: Gift<DropSummary>;
  position: Coordinates | null;
  isSelected: boolean;
  onPress: () => void;
}

export function GiftRow({ gift, position, isSelected, onPress }: Props): ReactNode {
  const { label, icon, tint } = buildGiftPin(gift, isSelected);
  const distance =
    position && !isSealed(gift) && formatDistance(getDistanceMeters(position, gift.place));

  return (
    <ListRow
      title={label}
      subtitle={joinDetails(`From ${getCounterpartName(gift)}`, gift.place.city, distance)}
      leading={<IconTile icon={icon} tint={isSelected ? 'accent' : tint} />}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
