import type { ReactNode } from 'react';
import { Image, Pressable, StyleSheet, View } from 'react-native';

import type { MapService, TileMapProps } from '@/services/maps';
import { projectToMap, projectToWorld, TILE_SIZE_POINTS } from '@/utils/mapCamera';

/** Returns the tiles along one axis of a map, each with its offset from the map's edge. */
function listAxisTiles(center: number, mapLength: number): { index: number; offset: number }[] {
  const start = Math.round(center - mapLength / 2);
  const firstIndex = Math.floor(start / TILE_SIZE_POINTS);
  const tileCount = Math.ceil((start + mapLength) / TILE_SIZE_POINTS) - firstIndex;
  return Array.from({ length: tileCount }, (_, position) => {
    const index = firstIndex + position;
    return { index, offset: index * TILE_SIZE_POINTS - start };
  });
}

function TileMap({ size, camera, tileUrlTemplate, markers }: TileMapProps): ReactNode {
  const center = projectToWorld(camera, camera.zoom);
  const gridSize = 2 ** camera.zoom;

  function getTileUrl(x: number, y: number): string {
    return tileUrlTemplate
      .replace('{z}', String(camera.zoom))
      .replace('{x}', String((x + gridSize) % gridSize))
      .replace('{y}', String(y));
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      {listAxisTiles(center.y, size.height).flatMap((row) =>
        listAxisTiles(center.x, size.width).map((column) => (
          <Image
            key={getTileUrl(column.index, row.index)}
            source={{ uri: getTileUrl(column.index, row.index) }}
            style={[styles.tile, { left: column.offset, top: row.offset }]}
          />
        )),
      )}
      {markers.map(({ key, label, view, size: markerSize, zIndex, onPress, ...coordinates }) => {
        const { x, y } = projectToMap(coordinates, camera, size);
        const position = { left: x - markerSize.width / 2, top: y - markerSize.height, zIndex };
        return (
          <Pressable
            key={key}
            role={onPress ? 'button' : 'img'}
            aria-label={label}
            onPress={onPress}
            style={[styles.marker, position]}
          >
            {view}
          </Pressable>
        );
      })}
    </View>
  );
}

export const browserMaps: MapService = {
  TileMap,
  openDirections: async ({ name }) => alert(`On a phone, this opens ${name} in the map app.`),
};

const styles = StyleSheet.create({
  tile: { position: 'absolute', width: TILE_SIZE_POINTS, height: TILE_SIZE_POINTS },
  marker: { position: 'absolute' },
});
