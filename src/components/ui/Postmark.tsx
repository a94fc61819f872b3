import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '@/theme';

import { Text } from './Text';

const WAVE_OFFSETS = [24, 34, 44];
const MAX_FONT_SIZE = 10;
const MIN_FONT_SIZE = 6;
// Font size multiplied by character count, for a word that spans the inner circle.
const LINE_CAPACITY = 66;

interface Props {
  city: string;
  date: string | Date;
}

export function Postmark({ city, date }: Props): ReactNode {
  const { colors } = useTheme();
  const longestWordLength = Math.max(...city.split(' ').map((word) => word.length));
  const fontSize = Math.max(
    MIN_FONT_SIZE,
    Math.min(MAX_FONT_SIZE, LINE_CAPACITY / longestWordLength),
  );

  return (
    <View aria-hidden style={styles.postmark}>
      <Svg width={116} height={68}>
        <G stroke={colors.textSecondary} strokeWidth={1.3} fill="none" strokeLinecap="round">
          {WAVE_OFFSETS.map((y) => (
            <Path key={y} d={`M2 ${y} q7 -6 14 0 t14 0 t14 0`} />
          ))}
          <Circle cx={82} cy={34} r={32.5} />
          <Circle cx={82} cy={34} r={29} strokeWidth={0.9} />
        </G>
      </Svg>
      <View style={styles.inscription}>
        <Text
          variant="overline"
          align="center"
          allowFontScaling={false}
          numberOfLines={2}
          style={[styles.line, { fontSize }]}
        >
          {city}
        </Text>
        <Text variant="overline" align="center" allowFontScaling={false} style={styles.line}>
          {format(date, 'd MMM')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  postmark: { transform: [{ rotate: '-8deg' }] },
  inscription: { position: 'absolute', left: 58, width: 48, height: 68, justifyContent: 'center' },
  line: { fontSize: 9, lineHeight: 11, letterSpacing: 0 },
});
