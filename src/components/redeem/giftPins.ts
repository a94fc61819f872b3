import { isSealed, SEALED_APPEARANCE } from '@/components/drops/dropStatus';
import { buildPlacePin, type Pin } from '@/components/maps/markers';
import type { DropSummary } from '@/store/api/generated';
import { roundCoordinates } from '@/utils/coordinates';
import { formatCentsShort } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import type { Gift } from './gift';

// About 10 km: like its envelope's postmark, a sealed gift's pin reveals only the city.
const SEALED_DECIMAL_COUNT = 1;
/** The zoom at which that rounding is smaller than a pin. */
export const SEALED_MAX_ZOOM = 8;

export function buildGiftPin(gift: Gift<DropSummary>, isSelected: boolean): Pin {
  const { id, place, amountCents } = gift;
  if (isSealed(gift)) {
    const coordinates = roundCoordinates(place, SEALED_DECIMAL_COUNT);
    return { id, label: 'A surprise', isSelected, ...SEALED_APPEARANCE, ...coordinates };
  }
  const label = joinDetails(formatCentsShort(amountCents), place.name);
  return { ...buildPlacePin(place, isSelected), id, label };
}
