import type { BirthdayContact } from '@/store/api/contacts';
import type { DraftContent } from '@/store/slices/drafts';
import { createPagesFromTemplate } from '@/templates/createPagesFromTemplate';
import { MAKE_A_WISH } from '@/templates/occasions/birthday';
import { listAddresses } from '@/utils/addresses';
import { countDaysUntil, getNextBirthday } from '@/utils/birthdays';
import { formatIsoDate } from '@/utils/dates';
import { DEFAULT_DELIVERY_TIME, type DeliveryFields } from '@/utils/deliveryTime';
import type { Recipient } from '@/utils/recipients';
import {
  getDeviceTimeZone,
  getLocalDateTime,
  resolveLocalDateTime,
  resolveTimeZone,
} from '@/utils/timeZones';

export interface UpcomingBirthday extends BirthdayContact {
  /** The start of the next birthday in the device's time zone. */
  date: Date;
}

export function listUpcomingBirthdays(
  contacts: BirthdayContact[],
  today: Date,
): UpcomingBirthday[] {
  return contacts
    .map((contact) => ({ ...contact, date: getNextBirthday(contact.birthday, today) }))
    .sort((first, second) => first.date.getTime() - second.date.getTime());
}

/** Returns whether a draft or Drop for `recipient` is due on the birthday of `upcoming`. */
export function isGiftForBirthday(
  upcoming: UpcomingBirthday,
  recipient: Recipient | null,
  { deliverAt, deliverTimeZone }: DeliveryFields,
): boolean {
  const address = recipient?.phone ?? recipient?.email;
  if (!address || !deliverAt || !listAddresses(upcoming).includes(address)) {
    return false;
  }
  const { date } = getLocalDateTime(Date.parse(deliverAt), resolveTimeZone(deliverTimeZone));
  return date === formatIsoDate(upcoming.date);
}

/** The draft has no time zone, so that its delivery follows the place that the sender chooses. */
export function buildBirthdayDraft(recipient: Recipient, date: Date): Partial<DraftContent> {
  const morning = { date: formatIsoDate(date), time: DEFAULT_DELIVERY_TIME };
  const { timestamp } = resolveLocalDateTime(morning, getDeviceTimeZone());

  return {
    recipient,
    templateId: MAKE_A_WISH.id,
    pages: createPagesFromTemplate(MAKE_A_WISH, { recipient, place: null }),
    deliverAt: countDaysUntil(date) > 0 ? new Date(timestamp).toISOString() : null,
  };
}
