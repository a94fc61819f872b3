import { Pressable } from 'react-native';

export function createFakeMaps() {
  return {
    TileMap: jest.fn(({ markers }) =>
      markers.map(({ key, label, onPress }) => (
        <Pressable key={key} role="button" aria-label={label} onPress={onPress} />
      )),
    ),
    openDirections: jest.fn(async () => {}),
  };
}
