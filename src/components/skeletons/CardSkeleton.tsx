import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { CONTROL_HEIGHT, radii } from '@/theme';

const RELATIVE_PAGE_HEIGHT = 0.67;

export function CardSkeleton(): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <Skeleton>
      <SkeletonBlock height={height * RELATIVE_PAGE_HEIGHT} radius={radii.hero} />
      <SkeletonBlock height={CONTROL_HEIGHT} radius={radii.control} />
    </Skeleton>
  );
}
