import type { ReactNode } from 'react';

import type { ArtColor } from '../palette';
import { Box, Dots, Group, Line, type MotifProps, Shape, type Transform } from '../primitives';

export function Sparkle({ color = 'white', ...transform }: MotifProps): ReactNode {
  return (
    <Group {...transform}>
      <Shape d="M0-10Q2-2 10 0Q2 2 0 10Q-2 2-10 0Q-2-2 0-10Z" fill={color} />
    </Group>
  );
}

export function Star({ color = 'gold', ...transform }: MotifProps): ReactNode {
  return (
    <Group {...transform}>
      <Shape
        d="M-1-9.3Q0-10.8 1-9.3L3.4-4.7L8.5-3.8Q10.3-3.3 9.2-1.9L5.5 1.8L6.3 6.9Q6.3 8.7 4.7 8.1L0 5.8L-4.7 8.1Q-6.3 8.7-6.3 6.9L-5.5 1.8L-9.2-1.9Q-10.3-3.3-8.5-3.8L-3.4-4.7Z"
        fill={color}
      />
    </Group>
  );
}

export function Heart({ color = 'red', ...transform }: MotifProps): ReactNode {
  return (
    <Group {...transform}>
      <Shape d="M0 9C-15-1-10-11-4-9.5Q-1-8.7 0-5.5Q1-8.7 4-9.5C10-11 15-1 0 9Z" fill={color} />
    </Group>
  );
}

export function Face({ isAsleep, ...transform }: Transform & { isAsleep?: boolean }): ReactNode {
  return (
    <Group {...transform}>
      <Dots points="-13,4 13,4" color="rose" size={6.5} />
      {isAsleep ? <Line d="M-11-3q3 4 6 0M5-3q3 4 6 0" /> : <Dots points="-8,-2 8,-2" size={3.6} />}
      <Line d="M-4 3q4 5 8 0" />
    </Group>
  );
}

/** The knot is 30 units below the origin. */
export function Balloon({ color = 'rose', ...transform }: MotifProps): ReactNode {
  return (
    <Group {...transform}>
      <Shape d="M0 24l-4 7h8Z" fill={color} />
      <Shape d="M0 26C-12 24-21 10-21-3C-21-31 21-31 21-3C21 10 12 24 0 26Z" fill={color} />
      <Line d="M-14-5q1-9 8-12" color="white" width={3} />
    </Group>
  );
}

/** The origin is the middle of the base. */
export function Present({
  color = 'violet',
  ribbonColor = 'gold',
  ...transform
}: MotifProps & { ribbonColor?: ArtColor }): ReactNode {
  return (
    <Group {...transform}>
      <Shape d="M0-38C-8-56-25-46-14-39ZM0-38C8-56 25-46 14-39Z" fill={ribbonColor} />
      <Box x={-20} y={-30} width={40} height={30} r={2} fill={color} />
      <Box x={-23} y={-39} width={46} height={11} r={2} fill={color} />
      <Box x={-4} y={-39} width={8} height={39} fill={ribbonColor} />
    </Group>
  );
}

/** The origin is the base of the flame. */
export function Flame(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Shape d="M0 0C-10-1-7-11 0-20C7-11 10-1 0 0Z" fill="gold" />
      <Shape d="M0-2C-4-3-3-6 0-10C3-6 4-3 0-2Z" fill="red" isFlat />
    </Group>
  );
}

export function Letter({ color = 'white', ...transform }: MotifProps): ReactNode {
  return (
    <Group {...transform}>
      <Box x={-22} y={-15} width={44} height={30} r={3} fill={color} />
      <Line d="M-21-14L0 3L21-14M-21 14L-6-2M21 14L6-2" />
      <Heart y={3} scale={0.6} />
    </Group>
  );
}
