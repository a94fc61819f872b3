import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/services/ServicesContext';
import type { Coordinates } from '@/services/location';
import { isConnectionError } from '@/store/api/errors';
import { createStyles, lightColors, radii, spacing } from '@/theme';
import { fitCamera } from '@/utils/mapCamera';

import { buildMarkers, type Pin } from './markers';
import { useMapFrame } from './useMapFrame';

/** The tallest map that the server's coverage guarantees tiles for. */
export const MAX_MAP_HEIGHT = 300;

interface Props {
  pins: Pin[];
  /** The points to keep in view, most important first. With none, the map stays where it is. */
  targets: Coordinates[];
  height: number;
  maxZoom?: number;
}

/** An outlined map of the server's tiles. The tiles and pins stay light in dark mode. */
export function PinMap({ pins, targets, height, maxZoom }: Props): ReactNode {
  const styles = useStyles();
  const { apiUrl, maps } = useServices();
  const [width, setWidth] = useState(0);
  const size = { width, height };
  const { frame, error } = useMapFrame(
    width > 0 && targets.length > 0 ? fitCamera(targets, size, maxZoom) : null,
  );

  return (
    <View
      testID="map"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.map, { height }]}
    >
      {frame ? (
        <>
          <maps.TileMap
            {...frame}
            size={size}
            tileUrlTemplate={`${apiUrl}/tiles/{z}/{x}/{y}.png`}
            markers={buildMarkers(pins, frame.camera, size)}
          />
          <View style={styles.attribution}>
            <Text allowFontScaling={false} style={styles.attributionText}>
              {frame.coverage.attribution}
            </Text>
          </View>
        </>
      ) : (
        <Icon name="map-outline" size={28} color="textSecondary" />
      )}
      {error ? (
        <Text variant="secondary" align="center">
          {isConnectionError(error) ? 'The map needs a connection' : 'The map didn’t load'}
        </Text>
      ) : null}
      <View style={[StyleSheet.absoluteFill, styles.border]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  map: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  border: { ...outline, borderRadius: radii.card, pointerEvents: 'none' },
  attribution: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    maxWidth: '94%',
    paddingLeft: 6,
    paddingRight: spacing.lg,
    paddingBottom: 2,
    borderTopLeftRadius: spacing.sm,
    backgroundColor: lightColors.surface,
    opacity: 0.85,
    pointerEvents: 'none',
  },
  attributionText: { fontSize: 9, lineHeight: 13, color: lightColors.textSecondary },
}));
