import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Envelope } from '@/components/card/Envelope';
import { PageThumbnail } from '@/components/card/PageThumbnail';
import type { DropDetail } from '@/store/api/generated';
import { SCREEN_MARGIN, spacing } from '@/theme';

/** The times, from the start of the animation, at which each stage ends. */
export const OPENING_TIMELINE_MS = { shake: 360, flap: 900, rise: 1600, pause: 1850, exit: 2150 };

const MAX_ENVELOPE_WIDTH = 380;
const RELATIVE_CARD_WIDTH = 0.8;

interface Props extends PropsWithChildren {
  drop: DropDetail;
  isOpening: boolean;
  /** Must keep its identity, because a change restarts the animation. */
  onOpened: () => void;
}

/** The envelope and its opening animation. `children` are above it, and fade as it opens. */
export function OpeningEnvelope({ drop, isOpening, onOpened, children }: Props): ReactNode {
  const { shake, flap, rise, pause, exit } = OPENING_TIMELINE_MS;
  const screenWidth = useWindowDimensions().width;
  const width = Math.min(MAX_ENVELOPE_WIDTH, screenWidth - 2 * SCREEN_MARGIN - spacing.sm);
  const coverPage = drop.pages[0];
  const elapsedMs = useSharedValue(0);

  useEffect(() => {
    if (isOpening) {
      elapsedMs.set(
        withTiming(exit, { duration: exit, easing: Easing.linear }, () => scheduleOnRN(onOpened)),
      );
    }
  }, [elapsedMs, exit, isOpening, onOpened]);

  const openProgress = useDerivedValue(() =>
    Easing.out(Easing.sin)(interpolate(elapsedMs.get(), [shake, rise], [0, 1], 'clamp')),
  );
  const introductionStyle = useAnimatedStyle(() => ({
    opacity: interpolate(elapsedMs.get(), [shake / 2, flap / 2], [1, 0], 'clamp'),
  }));
  const envelopeStyle = useAnimatedStyle(() => {
    const shakeProgress = interpolate(elapsedMs.get(), [0, shake], [0, 1], 'clamp');
    const exitProgress = interpolate(elapsedMs.get(), [pause, exit], [0, 1], 'clamp') ** 2;
    const tiltDegrees = interpolate(shakeProgress, [0, 0.25, 0.5, 0.75, 1], [-3, 3, -3, 2, 0]);
    return {
      opacity: 1 - exitProgress,
      transform: [
        { translateY: openProgress.get() * spacing.xxl },
        { scale: 1 + 0.15 * exitProgress },
        { rotate: `${tiltDegrees}deg` },
      ],
    };
  });

  return (
    <View style={styles.stage}>
      <Animated.View style={[styles.introduction, introductionStyle]}>{children}</Animated.View>
      <Animated.View style={envelopeStyle}>
        <Envelope width={width} openProgress={openProgress}>
          {coverPage && (
            <PageThumbnail
              page={coverPage}
              media={drop.media}
              width={width * RELATIVE_CARD_WIDTH}
            />
          )}
        </Envelope>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingBottom: spacing.xxl,
  },
  introduction: { alignSelf: 'stretch', minHeight: 80, justifyContent: 'center', gap: spacing.xs },
});
