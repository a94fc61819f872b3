import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { radii, useTheme } from '@/theme';

import type { PlaybackState } from './playback';

const ICONS = { idle: 'play', paused: 'play', playing: 'pause', failed: 'refresh' } as const;

const VARIANTS = {
  audio: { size: 38, fill: 'text', color: 'surface' },
  video: { size: 56, fill: 'surface', color: 'text' },
} as const;

interface Props {
  state: PlaybackState;
  variant: keyof typeof VARIANTS;
}

export function PlaybackIcon({ state, variant }: Props): ReactNode {
  const { colors, outline } = useTheme();
  const { size, fill, color } = VARIANTS[variant];

  return (
    <View
      style={[styles.circle, outline, { width: size, height: size, backgroundColor: colors[fill] }]}
    >
      {state === 'loading' ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon name={ICONS[state]} size={size * 0.45} color={color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
