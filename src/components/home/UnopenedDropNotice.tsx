import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { isSealed } from '@/components/drops/dropStatus';
import { findNearbyGift } from '@/components/redeem/nearbyGifts';
import { useUnredeemedGifts } from '@/components/redeem/useUnredeemedGifts';
import { Notice } from '@/components/ui/Notice';
import { usePermittedPosition } from '@/hooks/usePermittedPosition';
import { getCounterpartName } from '@/utils/recipients';
import { joinDetails } from '@/utils/text';

/** Shows the newest sealed Drop, other than one that NearbyGiftNotice shows. */
export function UnopenedDropNotice(): ReactNode {
  const navigation = useNavigation();
  const { gifts = [] } = useUnredeemedGifts();
  const position = usePermittedPosition(gifts.some(isSealed));
  const nearbyGift = position && findNearbyGift(gifts, position);
  const [drop, ...otherDrops] = gifts.filter((gift) => isSealed(gift) && gift !== nearbyGift);
  if (!drop) {
    return null;
  }

  return (
    <Notice
      icon="mail-unread-outline"
      tint="tintBlue"
      title={`A Drop from ${getCounterpartName(drop)}`}
      subtitle={joinDetails(
        'Tap to open',
        otherDrops.length > 0 && `${otherDrops.length} more waiting`,
      )}
      onPress={() => navigation.navigate('DropViewer', { dropId: drop.id })}
    />
  );
}
