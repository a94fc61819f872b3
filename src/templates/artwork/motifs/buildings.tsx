import type { ReactNode } from 'react';

import { Group, type MotifProps, Shape } from '../primitives';

const FLOOR_HEIGHT = 18;

/** The origin is the middle of the base. */
export function Tower({
  color = 'purple',
  floorCount,
  ...transform
}: MotifProps & { floorCount: number }): ReactNode {
  const height = floorCount * FLOOR_HEIGHT + 10;
  const windowRow = `h8v-10h-8Zm14 0h8v-10h-8Zm-14-${FLOOR_HEIGHT}`;
  return (
    <Group {...transform}>
      <Shape d={`M-19 0V-${height}h6v-6h26v6h6V0Z`} fill={color} />
      <Shape d={`M-11-8${windowRow.repeat(floorCount)}`} fill="yellow" isFlat />
    </Group>
  );
}
