import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { CATEGORIES } from '@/components/places/categories';
import { Divider } from '@/components/ui/Divider';
import { Postmark } from '@/components/ui/Postmark';
import { Stamp } from '@/components/ui/Stamp';
import { Text } from '@/components/ui/Text';
import type { DropDetail } from '@/store/api/generated';
import { lightTheme, radii, spacing, ThemeContext } from '@/theme';
import { getCounterpartName } from '@/utils/recipients';

import { getPhaseProgress, PHASES } from './timeline';

interface Props {
  drop: DropDetail;
  elapsedMs: SharedValue<number>;
}

/** The addressed side of the envelope. It is artwork, so it keeps its colours and text size. */
export function EnvelopeFront({ drop, elapsedMs }: Props): ReactNode {
  const { place } = drop;

  return (
    <ThemeContext value={lightTheme}>
      <View style={styles.paper}>
        <Text variant="overline" allowFontScaling={false}>
          To
        </Text>
        <Text variant="handwriting" allowFontScaling={false} numberOfLines={1} style={styles.name}>
          {getCounterpartName(drop)}
        </Text>
        <Divider />
        <Text variant="bodyStrong" allowFontScaling={false} numberOfLines={1} style={styles.place}>
          {place?.name}
        </Text>
        <Imprint elapsedMs={elapsedMs} phase={PHASES.stamp} style={styles.stamp}>
          <Stamp icon={place ? CATEGORIES[place.category].icon : 'gift-outline'} width={54} />
        </Imprint>
        <Imprint elapsedMs={elapsedMs} phase={PHASES.postmark} style={styles.postmark}>
          <Postmark city={place?.city ?? ''} date={drop.updatedAt} />
        </Imprint>
      </View>
    </ThemeContext>
  );
}

interface ImprintProps extends PropsWithChildren {
  elapsedMs: SharedValue<number>;
  phase: readonly [number, number];
  style: StyleProp<ViewStyle>;
}

/** Scales `children` down onto the paper during `phase`. */
function Imprint({ elapsedMs, phase, style, children }: ImprintProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => {
    const progress = getPhaseProgress(elapsedMs.get(), phase);
    return { opacity: progress, transform: [{ scale: interpolate(progress, [0, 1], [2.4, 1]) }] };
  });
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  paper: {
    ...lightTheme.outline,
    flex: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.md,
    borderRadius: radii.control,
    backgroundColor: lightTheme.colors.tintYellow,
  },
  name: { fontSize: 38, lineHeight: 46 },
  place: { marginTop: spacing.xs },
  stamp: { position: 'absolute', top: 14, right: spacing.lg },
  postmark: { position: 'absolute', top: spacing.lg, right: 62 },
});
