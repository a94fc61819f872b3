/** The origin of a motif that stands on the ground is the middle of its base. */
import type { ReactNode } from 'react';

import type { ArtColor } from '../palette';
import { Group, Line, type MotifProps, Oval, Shape, type Transform } from '../primitives';

export function Leaf({ color = 'leaf', ...transform }: MotifProps): ReactNode {
  return (
    <Group {...transform}>
      <Shape d="M0 0C-11-7-9-20 0-28C9-20 11-7 0 0Z" fill={color} />
      <Line d="M0 0V-17" />
    </Group>
  );
}

/** A flower head, centred on the origin. */
export function Daisy({ color = 'white', ...transform }: MotifProps): ReactNode {
  return (
    <Group {...transform}>
      {[45, 0].map((rotate) => (
        <Group key={rotate} rotate={rotate}>
          <Shape
            d="M0 0C-17-26 17-26 0 0C26-17 26 17 0 0C17 26-17 26 0 0C-26 17-26-17 0 0Z"
            fill={color}
          />
        </Group>
      ))}
      <Oval r={6.5} fill={color === 'gold' ? 'brown' : 'gold'} />
    </Group>
  );
}

export function Flower({ color, ...transform }: MotifProps): ReactNode {
  return (
    <Group {...transform}>
      <Line d="M0 0Q-3-24 0-46" />
      <Leaf x={-1} y={-8} rotate={52} scale={0.75} color="pine" />
      <Daisy y={-48} scale={0.85} color={color} />
    </Group>
  );
}

export function Tulip({ color = 'red', ...transform }: MotifProps): ReactNode {
  return (
    <Group {...transform}>
      <Line d="M0 0V-36" />
      <Shape d="M0 0Q-15-6-15-26Q-2-19 0 0Q2-17 14-22Q14-5 0 0Z" fill="pine" />
      <Shape d="M-11-57L-5-51L0-59L5-51L11-57C16-28-16-28-11-57Z" fill={color} />
    </Group>
  );
}

export function Grass(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Line d="M-4 0l-3-6M0 0v-8M4 0l3-6" />
    </Group>
  );
}

export function Tree({ color = 'pine', ...transform }: MotifProps): ReactNode {
  return (
    <Group {...transform}>
      <Shape d="M0-10C-22-10-14-46 0-46S22-10 0-10Z" fill={color} />
      <Line d="M0 2V-30M0-17l6-6M0-22l-5-5" />
    </Group>
  );
}

export function House({
  color = 'white',
  roofColor = 'red',
  ...transform
}: MotifProps & { roofColor?: ArtColor }): ReactNode {
  return (
    <Group {...transform}>
      <Shape d="M-18 0V-28H18V0ZM8-34V-47H14V-30Z" fill={color} />
      <Shape d="M-23-26L0-47L23-26Z" fill={roofColor} />
      <Shape d="M-12 0V-13a5 5 0 0 1 10 0V0Z" fill={roofColor} />
      <Shape d="M4-19h9v9h-9Z" fill="gold" />
    </Group>
  );
}
