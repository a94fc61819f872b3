import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme';
import { resamplePeaks } from '@/utils/audioLevels';

const BAR_WIDTH = 3;
const BAR_PITCH = 6;
const MIN_BAR_HEIGHT = 4;
const MAX_PEAK = 100;

interface Props {
  /** Levels from 0 to 100, in time order. */
  peaks: readonly number[];
  /** The played fraction, from 0 to 1. */
  progress?: number;
  height?: number;
}

/** Draws as many bars as fit the width of its parent. */
export function Waveform({ peaks, progress = 1, height = 30 }: Props): ReactNode {
  const { colors } = useTheme();
  const [barCount, setBarCount] = useState(0);

  return (
    <View
      aria-hidden
      onLayout={(event) => setBarCount(Math.floor(event.nativeEvent.layout.width / BAR_PITCH))}
      style={[styles.waveform, { height }]}
    >
      {resamplePeaks(peaks, barCount).map((peak, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: Math.max(MIN_BAR_HEIGHT, (height * peak) / MAX_PEAK),
              backgroundColor: index < progress * barCount ? colors.text : colors.divider,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: {
    width: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    overflow: 'hidden',
  },
  bar: { width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 },
});
