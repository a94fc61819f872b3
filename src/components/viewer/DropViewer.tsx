import { type ReactNode, useCallback, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { isSealed } from '@/components/drops/dropStatus';
import type { DropDetail } from '@/store/api/generated';

import { ConfettiBurst } from './Confetti';
import { OpenedDrop } from './OpenedDrop';
import { OPENING_TIMELINE_MS } from './OpeningEnvelope';
import { SealedDrop } from './SealedDrop';

export function DropViewer({ drop }: { drop: DropDetail }): ReactNode {
  const isMotionReduced = useReducedMotion();
  // The envelope stays after `drop` is opened, until its animation ends.
  const [isEnvelopeShown, setIsEnvelopeShown] = useState(isSealed(drop));
  const [isAnimated, setIsAnimated] = useState(false);
  const showCard = useCallback(() => setIsEnvelopeShown(false), []);

  return (
    <>
      {isEnvelopeShown ? (
        <SealedDrop
          drop={drop}
          isOpening={isAnimated}
          onUnsealed={isMotionReduced ? showCard : () => setIsAnimated(true)}
          onOpened={showCard}
        />
      ) : (
        <OpenedDrop drop={drop} hasEntrance={isAnimated} />
      )}
      {isAnimated && <ConfettiBurst delayMs={OPENING_TIMELINE_MS.flap} />}
    </>
  );
}
