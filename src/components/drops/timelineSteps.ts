import { parseISO } from 'date-fns/parseISO';

import type { IconName } from '@/components/ui/Icon';
import type { DropDetail } from '@/store/api/generated';
import { formatDate, formatDayAndTime } from '@/utils/dates';
import { formatDeliveryTime } from '@/utils/deliveryTime';
import { formatCents } from '@/utils/money';
import { isCharity } from '@/utils/places';
import { formatRecipientAddress, getCounterpartName, getDropRecipient } from '@/utils/recipients';
import { joinDetails } from '@/utils/text';

import { formatExpiry } from './dropStatus';

export interface TimelineStep {
  id: 'delivery' | 'invite' | 'open' | 'move' | 'redemption' | 'charityPayment' | 'refund';
  state: 'done' | 'upcoming' | 'warning';
  /** Shown unless the step is done. */
  icon: IconName;
  title: string;
  detail: string;
}

/** Returns what has happened to `drop`, then the step that it waits for. */
export function listTimelineSteps(drop: DropDetail): TimelineStep[] {
  const steps = [
    getDeliveryStep(drop),
    getInviteStep(drop),
    getOpenStep(drop),
    getMoveStep(drop),
    getRedemptionStep(drop),
    getCharityPaymentStep(drop),
    getRefundStep(drop),
  ];
  return steps.filter((step) => step !== null);
}

/** The sender receives only the UTC date of a move or a redemption. */
function formatRecipientActionTime(drop: DropDetail, time: string): string {
  return drop.role === 'sender'
    ? formatDate(parseISO(time.slice(0, 'YYYY-MM-DD'.length)))
    : formatDayAndTime(time);
}

function getDeliveryStep({
  status,
  sentAt,
  deliverAt,
  deliverTimeZone,
}: DropDetail): TimelineStep | null {
  const step = { id: 'delivery', icon: 'calendar-outline' } as const;
  if (sentAt) {
    return { ...step, state: 'done', title: 'Sent', detail: formatDayAndTime(sentAt) };
  }
  if (status === 'scheduled' && deliverAt) {
    return {
      ...step,
      state: 'upcoming',
      title: 'Waiting for the day',
      detail: formatDeliveryTime({ deliverAt, deliverTimeZone }),
    };
  }
  return null;
}

function getInviteStep(drop: DropDetail): TimelineStep | null {
  const channel = drop.recipientPhone ? 'text' : 'email';
  const step = {
    id: 'invite',
    icon: 'chatbubble-outline',
    detail: formatRecipientAddress(getDropRecipient(drop)),
  } as const;
  switch (drop.inviteStatus) {
    case 'sent':
      return { ...step, state: 'done', title: `Notified by ${channel}` };
    case 'failed':
      return {
        ...step,
        state: 'warning',
        icon: 'alert-outline',
        title: `Our ${channel} didn’t arrive`,
      };
    case 'pending':
      return drop.status === 'sent'
        ? { ...step, state: 'upcoming', title: `Sending the ${channel}` }
        : null;
    default:
      return null;
  }
}

function getOpenStep({ status, openedAt }: DropDetail): TimelineStep | null {
  const step = { id: 'open', icon: 'mail-outline' } as const;
  if (openedAt) {
    return { ...step, state: 'done', title: 'Opened', detail: formatDayAndTime(openedAt) };
  }
  return status === 'sent'
    ? {
        ...step,
        state: 'upcoming',
        title: 'Not opened yet',
        detail: 'The envelope is still sealed',
      }
    : null;
}

function getMoveStep(drop: DropDetail): TimelineStep | null {
  if (!drop.movedAt) {
    return null;
  }
  const destination = drop.role === 'sender' ? 'another place' : drop.place?.name;
  return {
    id: 'move',
    state: 'done',
    icon: 'swap-horizontal-outline',
    title: `Moved to ${destination}`,
    detail: formatRecipientActionTime(drop, drop.movedAt),
  };
}

function getRedemptionStep(drop: DropDetail): TimelineStep | null {
  const step = { id: 'redemption', icon: 'ticket-outline' } as const;
  if (drop.redeemedAt) {
    const title = isCharity(drop.place) ? 'Donated' : 'Redeemed';
    return {
      ...step,
      state: 'done',
      title,
      detail: formatRecipientActionTime(drop, drop.redeemedAt),
    };
  }
  if (drop.status === 'opened' && drop.expiresAt) {
    return {
      ...step,
      state: 'upcoming',
      title: 'Not redeemed yet',
      detail: formatExpiry(drop.expiresAt),
    };
  }
  return null;
}

function getCharityPaymentStep({
  isDonationPaid,
  refundedAt,
  place,
}: DropDetail): TimelineStep | null {
  if (isDonationPaid === null || refundedAt) {
    return null;
  }
  const step = { id: 'charityPayment', icon: 'heart-outline', detail: place?.name ?? '' } as const;
  return isDonationPaid
    ? { ...step, state: 'done', title: 'Paid to the charity' }
    : { ...step, state: 'upcoming', title: 'Not paid out yet' };
}

function getRefundStep(drop: DropDetail): TimelineStep | null {
  if (!drop.refundedAt) {
    return null;
  }
  const cause = drop.status === 'cancelled' ? 'Cancelled' : 'Expired';
  const payee = drop.role === 'sender' ? 'your wallet' : getCounterpartName(drop);
  return {
    id: 'refund',
    state: 'warning',
    icon: 'arrow-undo-outline',
    title: `${formatCents(drop.amountCents ?? 0)} refunded to ${payee}`,
    detail: joinDetails(cause, formatDayAndTime(drop.refundedAt)),
  };
}
