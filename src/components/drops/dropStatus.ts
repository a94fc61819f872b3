import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { BadgeProps } from '@/components/ui/Badge';
import type { DropStatus, DropSummary } from '@/store/api/generated';
import { formatDate } from '@/utils/dates';
import { formatCentsShort } from '@/utils/money';
import { isCharity } from '@/utils/places';
import { formatCount } from '@/utils/text';

const EXPIRY_WARNING_DAYS = 30;

/** Replaces the category's icon and tint, which would reveal the kind of gift. */
export const SEALED_APPEARANCE = { icon: 'gift-outline', tint: 'tintYellow' } as const;

const STATUS_BADGES: Record<DropStatus, BadgeProps> = {
  draft: { label: 'Draft', tint: 'surface' },
  scheduled: { label: 'Scheduled', tint: 'tintIndigo' },
  sent: { label: 'Sent', tint: 'tintYellow' },
  opened: { label: 'Opened', tint: 'surface' },
  redeemed: { label: 'Redeemed', tint: 'tintGreen' },
  expired: { label: 'Expired', tint: 'tintOrange' },
  cancelled: { label: 'Cancelled', tint: 'tintOrange' },
};

/** Returns whether the signed-in user received `drop` and has not opened it. */
export function isSealed(drop: DropSummary): boolean {
  return drop.role === 'recipient' && drop.openedAt === null;
}

export function isRedeemable(drop: DropSummary): boolean {
  return drop.status === 'sent' || drop.status === 'opened';
}

/** "$45 at Da Michele" */
export function formatGift({ amountCents, place }: DropSummary): string {
  const preposition = isCharity(place) ? 'to' : 'at';
  return `${formatCentsShort(amountCents ?? 0)} ${preposition} ${place?.name}`;
}

export function formatExpiry(expiresAt: string): string {
  return `Use by ${formatDate(expiresAt)}`;
}

export function getStatusBadge(drop: DropSummary): BadgeProps {
  if (drop.status === 'sent' && drop.role === 'recipient') {
    return { label: 'New', tint: 'accent' };
  }
  if (drop.status === 'redeemed' && isCharity(drop.place)) {
    return { label: 'Donated', tint: 'surface' };
  }
  return STATUS_BADGES[drop.status];
}

/** Returns "12 days left" for an unredeemed gift that expires soon, and otherwise null. */
export function getExpiryWarning(drop: DropSummary): string | null {
  if (!drop.expiresAt || !isRedeemable(drop)) {
    return null;
  }
  const dayCount = differenceInCalendarDays(drop.expiresAt, Date.now());
  if (dayCount > EXPIRY_WARNING_DAYS) {
    return null;
  }
  return dayCount > 0 ? `${formatCount(dayCount, 'day')} left` : 'Last day';
}
