import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { createStyles, radii, spacing } from '@/theme';
import { formatDuration } from '@/utils/dates';

import { PlaybackIcon } from './PlaybackIcon';
import { Waveform } from './Waveform';
import type { PlaybackState } from './playback';

export interface AudioMetadata {
  durationS?: number | null;
  waveform?: readonly number[] | null;
}

interface Props extends AudioMetadata {
  state?: PlaybackState;
  positionS?: number;
}

/** The appearance of an audio player, without its behaviour. */
export function AudioPill({
  durationS,
  waveform,
  state = 'idle',
  positionS = 0,
}: Props): ReactNode {
  const styles = useStyles();
  const playedFraction = durationS ? positionS / durationS : 0;

  return (
    <View style={styles.pill}>
      <PlaybackIcon state={state} variant="audio" />
      <View style={styles.track}>
        {state === 'failed' ? (
          <Text role="alert" variant="secondary">
            Couldn’t play. Tap to retry.
          </Text>
        ) : (
          <Waveform peaks={waveform ?? []} progress={state === 'idle' ? 1 : playedFraction} />
        )}
      </View>
      <Text variant="label" align="right" style={styles.time}>
        {formatDuration(Math.max(0, (durationS ?? 0) - positionS))}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  pill: {
    ...outline,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 6,
    paddingRight: spacing.lg,
    borderRadius: radii.hero,
    backgroundColor: colors.surface,
  },
  track: { flex: 1 },
  // Fits any three digits, so the waveform keeps its width during playback.
  time: { minWidth: 34 },
}));
