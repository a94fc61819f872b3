import type { IconName } from '@/components/ui/Icon';
import type { Tint } from '@/theme';
import { isEmailAddress } from '@/utils/addresses';

interface Channel {
  label: string;
  icon: IconName;
  tint: Tint;
}

/** Returns how an invite reaches `address`. */
export function getChannel(address: string): Channel {
  return isEmailAddress(address)
    ? { label: 'By email', icon: 'mail-outline', tint: 'tintViolet' }
    : { label: 'By text', icon: 'chatbubble-outline', tint: 'tintGreen' };
}
