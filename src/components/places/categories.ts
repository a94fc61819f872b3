import type { IconName } from '@/components/ui/Icon';
import type { PlaceCategory } from '@/store/api/generated';
import type { Tint } from '@/theme';

interface CategoryAppearance {
  label: string;
  icon: IconName;
  tint: Tint;
}

export const CATEGORIES: Record<PlaceCategory, CategoryAppearance> = {
  restaurant: { label: 'Restaurant', icon: 'restaurant-outline', tint: 'tintOrange' },
  activity: { label: 'Activity', icon: 'ticket-outline', tint: 'tintBlue' },
  charity: { label: 'Charity', icon: 'heart-outline', tint: 'tintGreen' },
};

/** The categories that users can add a place to, and move a gift to. */
export const VISITABLE_CATEGORIES: PlaceCategory[] = ['restaurant', 'activity'];

export const ALL_CATEGORIES: PlaceCategory[] = [...VISITABLE_CATEGORIES, 'charity'];
