import type { ReactNode } from 'react';

import { ENVELOPE_HEIGHT } from '@/components/drops/DropEnvelope';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { radii } from '@/theme';

export function EnvelopesSkeleton(): ReactNode {
  return (
    <Skeleton>
      {[0, 1, 2].map((index) => (
        <SkeletonBlock key={index} height={ENVELOPE_HEIGHT} radius={radii.card} />
      ))}
    </Skeleton>
  );
}
