import type { ReactNode } from 'react';

import { Dots, Group, Line, type MotifProps, Oval, Shape, type Transform } from '../primitives';
import { Face } from './ornaments';

export function Cloud({ color = 'white', ...transform }: MotifProps): ReactNode {
  return (
    <Group {...transform}>
      <Shape
        d="M-24 10A9.5 9.5 0 1 1-20-8A14 14 0 0 1 6-12A11 11 0 0 1 22-5A7.7 7.7 0 1 1 25 10Z"
        fill={color}
      />
    </Group>
  );
}

export function Sun(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      {[0, 30, 60].map((rotate) => (
        <Group key={rotate} rotate={rotate}>
          <Line d="M0-28v-7M28 0h7M0 28v7M-28 0h-7" />
        </Group>
      ))}
      <Oval r={22} fill="gold" />
      <Face scale={0.9} />
    </Group>
  );
}

export function Gull(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Line d="M-11-1q6-7 11 1q5-8 11-1" />
    </Group>
  );
}

/** The origin is between the feet. */
export function Bird({ color = 'aqua', ...transform }: MotifProps): ReactNode {
  return (
    <Group {...transform}>
      <Line d="M-2-6V0M3-6V0" />
      <Shape d="M12-24l7 3l-7 3Z" fill="gold" />
      <Shape d="M-21-21L-4-19C-5-32 13-32 13-19C13-2-14 1-21-21Z" fill={color} />
      <Shape d="M-10-15H3C2-8-7-8-10-15Z" fill="white" />
      <Dots points="7,-22" size={2.6} />
    </Group>
  );
}

export function Bee(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Shape d="M0-5C-14-18 0-22 0-5C3-23 15-14 0-5Z" fill="white" />
      <Oval r={11} ry={7.5} fill="gold" />
      <Line d="M-5-5.5v11M1-6v12" width={2.8} />
      <Dots points="6.5,-1" size={2.4} />
    </Group>
  );
}

export function Butterfly({ color = 'violet', ...transform }: MotifProps): ReactNode {
  return (
    <Group {...transform}>
      <Shape d="M0 0C-18 0-10 19 0 4C10 19 18 0 0 0Z" fill="white" />
      <Shape d="M0 1C-24 3-14-24 0-3C14-24 24 3 0 1Z" fill={color} />
      <Line d="M0-5V7" width={3} />
      <Line d="M0-5l-3-8M0-5l3-8" />
    </Group>
  );
}
