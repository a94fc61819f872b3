import type { DraftContent } from '@/store/slices/drafts';

import type { DeliveryFields } from './deliveryTime';
import { getLocalDateTime, resolveLocalDateTime, resolveTimeZone } from './timeZones';

/**
 * Returns the changes that keep a draft's delivery day and clock time in the zone of a new place,
 * unless the sender chose another zone. A time that has already passed there means "now".
 */
export function moveDeliveryToZone(
  draft: DraftContent | undefined,
  placeTimeZone: string,
): Partial<DeliveryFields> {
  if (!draft?.deliverAt || draft.deliverTimeZone === placeTimeZone) {
    return {};
  }
  const { deliverAt, deliverTimeZone, place } = draft;
  if (deliverTimeZone && deliverTimeZone !== place?.timeZone) {
    return {};
  }

  const newTimeZone = resolveTimeZone(placeTimeZone);
  const localTime = getLocalDateTime(Date.parse(deliverAt), resolveTimeZone(deliverTimeZone));
  const { timestamp } = resolveLocalDateTime(localTime, newTimeZone);
  return timestamp > Date.now()
    ? { deliverAt: new Date(timestamp).toISOString(), deliverTimeZone: newTimeZone }
    : { deliverAt: null, deliverTimeZone: null };
}
