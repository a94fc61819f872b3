import type { ReactNode } from 'react';

import { Tower } from '../motifs/buildings';
import { House, Leaf, Tree } from '../motifs/landscape';
import { Face, Heart, Sparkle } from '../motifs/ornaments';
import { Cloud } from '../motifs/sky';
import { Dots, Group, Line, Oval, Shape, type Transform } from '../primitives';

const RAINBOW_COLORS = ['rose', 'gold', 'lime', 'violet'] as const;

function Dove(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Leaf x={24} y={-2} rotate={120} scale={0.5} />
      <Shape d="M18-8l8 4l-8 2Z" fill="gold" />
      <Shape
        d="M-28 0L-12 0Q-22-12-18-24Q-2-20 4-6C6-16 20-14 19-4C18 12-4 16-14 8L-24 12Z"
        fill="white"
      />
      <Dots points="13,-6" size={2.4} />
      <Line d="M-12-14l7 7" />
    </Group>
  );
}

function Header(): ReactNode {
  return (
    <>
      <Dove x={48} y={36} />
      <Line d="M92 32q44 20 88 0t88 0" isDashed />
      <Heart x={136} y={41} scale={0.75} color="gold" />
      <Heart x={180} y={31} scale={1.15} />
      <Heart x={224} y={22} scale={0.75} color="violet" />
      <Dove x={312} y={36} isMirrored />
    </>
  );
}

function Rainbow(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      {RAINBOW_COLORS.map((color, index) => {
        const outer = 80 - index * 5;
        const inner = outer - 5;
        const d = `M-${outer} 0A1 1 0 0 1 ${outer} 0H${inner}A1 1 0 0 0-${inner} 0Z`;
        return <Shape key={color} d={d} fill={color} />;
      })}
    </Group>
  );
}

function Earth(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Oval r={70} fill="aqua" />
      <Shape d="M-66-23A70 70 0 0 1 0-70C6-56-12-54-14-44S-34-40-40-28S-58-16-66-23Z" fill="leaf" />
      <Shape d="M24-66A70 70 0 0 1 70 0C58 4 52-8 52-18S30-26 32-38S16-54 24-66Z" fill="leaf" />
      <Shape
        d="M-61 35C-48 24-38 36-28 40S-22 58-24 66A70 70 0 0 1-61 35ZM54 45A70 70 0 0 1 12 69C6 56 20 52 24 44S46 34 54 45Z"
        fill="leaf"
      />
      <Face y={4} scale={2.3} isAsleep />
    </Group>
  );
}

function Cover(): ReactNode {
  return (
    <>
      <Oval x={180} y={182} r={134} fill="cream" isFlat />
      <Rainbow x={180} y={182} scale={2.2} />
      <Group x={180} y={184}>
        <House y={-72} />
        <Group rotate={-36}>
          <Tree y={-76} scale={0.9} />
        </Group>
        <Group rotate={36}>
          <Tower y={-73} floorCount={2} scale={0.75} color="sea" />
        </Group>
        <Group rotate={-68}>
          <House y={-73} scale={0.75} color="yellow" roofColor="purple" />
        </Group>
        <Group rotate={68}>
          <Tree y={-76} scale={0.8} />
        </Group>
        <Earth scale={1.1} />
      </Group>
      <Cloud x={20} y={192} scale={1.7} />
      <Cloud x={44} y={240} scale={1.7} color="lilac" />
      <Cloud x={340} y={192} scale={1.7} isMirrored />
      <Cloud x={316} y={240} scale={1.7} color="lilac" isMirrored />
      <Shape
        d="M-4 262q14-24 40-10q22-22 48 0q26-10 40 14q20-10 36 4q20-12 40 0q16-14 36-4q14-24 40-14q26-22 48 0q26-14 40 10V284H-4Z"
        fill="white"
      />
      <Heart x={28} y={50} scale={1.5} rotate={-16} />
      <Heart x={332} y={54} scale={1.2} rotate={16} color="rose" />
      <Sparkle x={66} y={18} color="gold" />
      <Sparkle x={298} y={20} />
    </>
  );
}

function Note(): ReactNode {
  return (
    <>
      <Shape d="M-4 112Q180 62 364 112V124H-4Z" fill="leaf" />
      <Tree x={44} y={104} rotate={-10} />
      <House x={104} y={96} rotate={-6} color="yellow" roofColor="purple" />
      <House x={180} y={91} scale={1.2} color="pink" />
      <House x={256} y={96} rotate={6} color="sky" roofColor="sea" />
      <Tree x={316} y={104} rotate={10} />
      <Heart x={200} y={20} rotate={14} color="rose" />
      <Heart x={114} y={34} scale={0.65} color="gold" />
      <Heart x={276} y={36} scale={0.65} color="violet" />
    </>
  );
}

function Gift(): ReactNode {
  return (
    <>
      <Rainbow x={180} y={102} scale={1.2} />
      <Earth x={180} y={77} scale={0.5} />
      <Cloud x={98} y={100} scale={1.25} />
      <Cloud x={262} y={100} scale={1.25} isMirrored />
      <Sparkle x={48} y={50} color="aqua" />
      <Heart x={312} y={46} rotate={14} />
    </>
  );
}

export const globeScenes = { Header, Cover, Note, Gift };
