import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { Card } from '@/components/ui/Card';
import { Postage } from '@/components/ui/Postage';
import { Text } from '@/components/ui/Text';
import { lightColors, lightTheme, radii, spacing, ThemeContext } from '@/theme';

const WIDTH = 350;
const HEIGHT = 300;
const MIN_SCALE = 0.3;
const SEA_COLOR = '#58B5D0';

/** A photo and a postcard, scaled to the space that the rest of the screen leaves. */
export function WelcomeCollage(): ReactNode {
  const [scale, setScale] = useState(0);

  return (
    <View
      aria-hidden
      style={styles.container}
      onLayout={({ nativeEvent: { layout } }) =>
        setScale(Math.min(layout.width / WIDTH, layout.height / HEIGHT))
      }
    >
      {scale >= MIN_SCALE && (
        <ThemeContext value={lightTheme}>
          <View style={[styles.canvas, { transform: [{ scale }] }]}>
            <Card tint="accent" style={styles.disc} />
            <Card hasTape style={styles.photo}>
              <Seascape />
            </Card>
            <Card tint="tintYellow" style={styles.postcard}>
              <Text variant="cardHeadline" allowFontScaling={false} style={styles.amount}>
                $45
              </Text>
              <View style={styles.postage}>
                <Postage
                  icon="restaurant-outline"
                  tint="tintOrange"
                  city="Napoli"
                  date={new Date()}
                />
              </View>
              <Text variant="handwriting" allowFontScaling={false}>
                Pizza’s on me!
              </Text>
            </Card>
          </View>
        </ThemeContext>
      )}
    </View>
  );
}

function Seascape(): ReactNode {
  return (
    <Svg width={170} height={150} viewBox="0 0 170 150">
      <Rect width={170} height={150} fill={lightColors.tintOrange} />
      <Circle cx={126} cy={66} r={22} fill={lightColors.surface} />
      <Path d="M0 94 38 52 54 63 68 50 132 102H0Z" fill={lightColors.brand} />
      <Rect y={100} width={170} height={50} fill={SEA_COLOR} />
      <Path
        d="M16 128h36M72 116h40"
        stroke={lightColors.surface}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path
        d="M84 30q5-6 9 0q5-6 9 0M62 22q4-5 7 0q4-5 7 0"
        stroke={lightColors.outline}
        strokeWidth={1.5}
        strokeLinecap="round"
        fill="none"
      />
      <Rect width={170} height={150} fill="none" stroke={lightColors.outline} strokeWidth={3} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  canvas: { position: 'absolute', width: WIDTH, height: HEIGHT },
  disc: {
    position: 'absolute',
    left: 6,
    top: 165,
    width: 128,
    height: 128,
    borderRadius: radii.pill,
  },
  photo: {
    position: 'absolute',
    left: 8,
    top: 12,
    padding: spacing.sm,
    paddingBottom: spacing.xl,
    borderRadius: 8,
    transform: [{ rotate: '-6deg' }],
  },
  postcard: {
    position: 'absolute',
    right: 2,
    top: 120,
    width: 236,
    height: 154,
    justifyContent: 'space-between',
    transform: [{ rotate: '4deg' }],
  },
  amount: { fontSize: 34, lineHeight: 36 },
  postage: { position: 'absolute', top: spacing.xl, right: spacing.md },
});
