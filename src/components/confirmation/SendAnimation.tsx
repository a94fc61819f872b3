import { type ReactNode, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Envelope } from '@/components/card/Envelope';
import { PageThumbnail } from '@/components/card/PageThumbnail';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { playSuccessHaptic } from '@/services/haptics';
import type { DropDetail } from '@/store/api/generated';
import { SCREEN_MARGIN } from '@/theme';

import { EnvelopeFront } from './EnvelopeFront';
import { Sky, SKY_SIZE } from './Sky';
import { getPhaseProgress, PHASES } from './timeline';

const DURATION_MS = PHASES.flight[1];
const ENVELOPE_WIDTH = 280;
const CARD_WIDTH = 122;
const COMPACT_WIDTH = 200;

interface Props {
  drop: DropDetail;
}

/** The card is sealed and stamped, and flies off. Reduce Motion shows only the last frame. */
export function SendAnimation({ drop }: Props): ReactNode {
  const isMotionReduced = useReducedMotion();
  const contentWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const scale = Math.min(1, (useIsCompactScreen() ? COMPACT_WIDTH : contentWidth) / SKY_SIZE.width);
  const elapsedMs = useSharedValue(isMotionReduced ? DURATION_MS : 0);
  const [coverPage] = drop.pages;

  useEffect(() => {
    elapsedMs.set(withTiming(DURATION_MS, { duration: DURATION_MS, easing: Easing.linear }));
    const timeout = setTimeout(playSuccessHaptic, isMotionReduced ? 0 : PHASES.stamp[1]);
    return () => clearTimeout(timeout);
  }, [elapsedMs, isMotionReduced]);

  const openProgress = useDerivedValue(() => 1 - getPhaseProgress(elapsedMs.get(), PHASES.seal));
  const flipProgress = useDerivedValue(() => getPhaseProgress(elapsedMs.get(), PHASES.flip));
  const backStyle = useAnimatedStyle(() => ({ opacity: flipProgress.get() < 0.5 ? 1 : 0 }));
  const frontStyle = useAnimatedStyle(() => ({ opacity: flipProgress.get() < 0.5 ? 0 : 1 }));

  const envelopeStyle = useAnimatedStyle(() => {
    const windUp = getPhaseProgress(elapsedMs.get(), PHASES.windUp);
    const flight = getPhaseProgress(elapsedMs.get(), PHASES.flight);
    return {
      transform: [
        { translateX: -30 * windUp + 84 * flight },
        { translateY: 16 * windUp - 112 * flight ** 2 },
        { rotate: `${5 * windUp - 19 * flight}deg` },
        { scale: 1 - 0.3 * flight },
        { scaleX: Math.max(0.01, Math.abs(Math.cos(flipProgress.get() * Math.PI))) },
      ],
    };
  });
  const skyStyle = useAnimatedStyle(() => {
    const flight = getPhaseProgress(elapsedMs.get(), PHASES.flight);
    return { opacity: flight, transform: [{ scale: 0.6 + 0.4 * flight }] };
  });

  return (
    <View aria-hidden style={[styles.frame, { height: SKY_SIZE.height * scale }]}>
      <View style={[SKY_SIZE, { transform: [{ scale }] }]}>
        <Animated.View style={skyStyle}>
          <Sky />
        </Animated.View>
        <Animated.View style={[styles.envelope, envelopeStyle]}>
          <Animated.View style={backStyle}>
            <Envelope width={ENVELOPE_WIDTH} openProgress={openProgress}>
              {coverPage && (
                <PageThumbnail page={coverPage} media={drop.media} width={CARD_WIDTH} />
              )}
            </Envelope>
          </Animated.View>
          <Animated.View style={[StyleSheet.absoluteFill, frontStyle]}>
            <EnvelopeFront drop={drop} elapsedMs={elapsedMs} />
          </Animated.View>
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  envelope: { position: 'absolute', top: 120, alignSelf: 'center' },
});
