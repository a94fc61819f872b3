import type { BadgeProps } from '@/components/ui/Badge';
import type { KycStatus } from '@/store/api/generated';

export const IDENTITY_BADGES: Record<KycStatus, BadgeProps> = {
  none: { label: 'Not verified', tint: 'surface' },
  pending: { label: 'In review', tint: 'tintYellow' },
  verified: { label: 'Verified', tint: 'tintGreen' },
  rejected: { label: 'ID rejected', tint: 'tintOrange' },
};
