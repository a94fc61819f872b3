import type { DropSummary } from '@/store/api/generated';

import { getFirstName } from './names';
import { formatPhone } from './phone';

/** Exactly one of `phone` (E.164) and `email` is set. */
export interface Recipient {
  name: string | null;
  phone: string | null;
  email: string | null;
}

export function getDropRecipient(drop: DropSummary): Recipient {
  return { name: drop.recipientName, phone: drop.recipientPhone, email: drop.recipientEmail };
}

export function formatRecipientAddress({ phone, email }: Recipient): string {
  return phone ? formatPhone(phone) : (email ?? '');
}

export function getRecipientName(recipient: Recipient): string {
  return recipient.name ?? formatRecipientAddress(recipient);
}

export function getRecipientShortName(recipient: Recipient): string {
  return recipient.name ? getFirstName(recipient.name) : formatRecipientAddress(recipient);
}

/** Returns a name that can start a sentence, which an address cannot. */
export function getRecipientSubject(recipient: Recipient | null | undefined): string {
  return recipient?.name ? getFirstName(recipient.name) : 'Your friend';
}

/** Returns the short name of the participant who is not the signed-in user. */
export function getCounterpartName(drop: DropSummary): string {
  return drop.role === 'sender'
    ? getRecipientShortName(getDropRecipient(drop))
    : getFirstName(drop.senderName);
}
