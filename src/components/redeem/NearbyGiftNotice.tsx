import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { isSealed } from '@/components/drops/dropStatus';
import { Notice } from '@/components/ui/Notice';
import { usePermittedPosition } from '@/hooks/usePermittedPosition';
import { formatDistance, getDistanceMeters } from '@/utils/distance';
import { formatCentsShort } from '@/utils/money';
import { getCounterpartName } from '@/utils/recipients';
import { joinDetails } from '@/utils/text';

import { findNearbyGift } from './nearbyGifts';
import { useUnredeemedGifts } from './useUnredeemedGifts';

/** Shows the nearest unredeemed gift. It never prompts, and the position stays on the phone. */
export function NearbyGiftNotice(): ReactNode {
  const navigation = useNavigation();
  const { gifts = [] } = useUnredeemedGifts();
  const position = usePermittedPosition(gifts.length > 0);
  const gift = position && findNearbyGift(gifts, position);
  if (!gift) {
    return null;
  }

  const senderName = getCounterpartName(gift);
  if (isSealed(gift)) {
    return (
      <Notice
        icon="gift-outline"
        tint="tintGreen"
        title="A surprise is waiting nearby"
        subtitle={`Open your Drop from ${senderName}`}
        onPress={() => navigation.navigate('DropViewer', { dropId: gift.id })}
      />
    );
  }
  const distance = formatDistance(getDistanceMeters(position, gift.place));
  return (
    <Notice
      icon="navigate-outline"
      tint="tintGreen"
      title={`${formatCentsShort(gift.amountCents)} is waiting ${distance} away`}
      subtitle={joinDetails(gift.place.name, `from ${senderName}`)}
      onPress={() => navigation.navigate('Redeem', { dropId: gift.id })}
    />
  );
}
