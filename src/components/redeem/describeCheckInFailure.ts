import type { IconName } from '@/components/ui/Icon';
import { formatDistance } from '@/utils/distance';
import { LOCATION_FAILURE_TEXTS } from '@/utils/positioning';

import type { CheckInFailure } from './useCheckIn';

interface FailureDescription {
  icon: IconName;
  title: string;
  subtitle: string;
}

export function describeCheckInFailure(
  failure: CheckInFailure,
  placeName: string,
): FailureDescription {
  switch (failure.cause) {
    case 'tooFar':
      return {
        icon: 'walk-outline',
        title: `You’re ${formatDistance(failure.distanceMeters)} away`,
        subtitle: `Check in again when you reach ${placeName}.`,
      };
    case 'imprecise':
      return {
        icon: 'locate-outline',
        title: 'We can’t quite place you',
        subtitle: `Your phone is only sure to within ${formatDistance(failure.accuracyMeters)}. Turn on Precise Location for Pinpost, or step outside.`,
      };
    case 'denied':
      return {
        icon: 'location-outline',
        title: 'Location access is off',
        subtitle:
          'We take one reading to see that you’re there, and never store it. Rather not? Support can release your gift.',
      };
    case 'servicesOff':
    case 'noSignal':
      return { icon: 'location-outline', ...LOCATION_FAILURE_TEXTS[failure.cause] };
    case 'offline':
      return {
        icon: 'cloud-offline-outline',
        title: 'No connection',
        subtitle: 'Ask for the Wi-Fi, and check in before you leave. Your gift is safe.',
      };
    case 'other':
      return { icon: 'alert-outline', title: 'That didn’t go through', subtitle: failure.message };
  }
}
