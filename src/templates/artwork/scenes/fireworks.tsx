import type { ReactNode } from 'react';

import { Tower } from '../motifs/buildings';
import { Face, Present, Sparkle, Star } from '../motifs/ornaments';
import { Box, Dots, Group, Line, type MotifProps, Shape, type Transform } from '../primitives';

function Firework({ color = 'gold', ...transform }: MotifProps): ReactNode {
  return (
    <Group {...transform}>
      {[0, 30, 60].map((rotate) => (
        <Group key={rotate} rotate={rotate}>
          <Line d="M0-9v-14M9 0h14M0 9v14M-9 0h-14" color={color} width={2.6} />
          <Dots points="0,-30 30,0 0,30 -30,0" color={color} size={3.6} />
        </Group>
      ))}
    </Group>
  );
}

function Header(): ReactNode {
  return (
    <>
      <Firework x={42} y={26} scale={0.85} color="purple" />
      <Star x={112} y={32} rotate={-12} />
      <Firework x={180} y={26} scale={0.62} color="red" />
      <Star x={248} y={32} rotate={12} color="lime" />
      <Firework x={318} y={26} scale={0.85} color="purple" />
    </>
  );
}

function Flute({ color = 'gold', ...transform }: MotifProps): ReactNode {
  return (
    <Group {...transform}>
      <Shape d="M-20 0Q-3-4-2.5-12V-52h5V-12Q3-4 20 0Z" fill="white" />
      <Shape d="M-18-140H18C24-90 20-52 0-48C-20-52-24-90-18-140Z" fill="white" />
      <Shape d="M-20-116Q0-122 20-112C22-80 17-52 0-48C-17-52-22-80-20-116Z" fill={color} />
      <Dots points="-8,-106 8,-102 0,-62" color="white" size={4.5} />
      <Face y={-86} scale={0.95} isAsleep={transform.isMirrored} />
    </Group>
  );
}

function Skyline({ y }: Transform): ReactNode {
  return (
    <Group y={y}>
      <Tower x={16} floorCount={4} color="rose" />
      <Tower x={56} floorCount={3} />
      <Tower x={96} floorCount={2} color="sea" />
      <Tower x={138} floorCount={1} />
      <Tower x={180} floorCount={2} color="coral" />
      <Tower x={222} floorCount={1} />
      <Tower x={264} floorCount={2} color="rose" />
      <Tower x={304} floorCount={4} />
      <Tower x={344} floorCount={3} color="sea" />
    </Group>
  );
}

function Cover(): ReactNode {
  return (
    <>
      <Shape
        d="M-4 60Q10 22 54 30Q80-4 128 16Q180-10 232 16Q280-4 306 30Q350 22 364 60V284H-4Z"
        fill="night"
      />
      <Firework x={66} y={92} scale={1.5} color="rose" />
      <Firework x={292} y={84} scale={1.35} color="lime" />
      <Firework x={180} y={48} scale={0.95} />
      <Firework x={272} y={168} scale={0.7} color="aqua" />
      <Firework x={88} y={178} scale={0.6} color="white" />
      <Dots points="124,44 236,40 22,156 338,146 122,130 240,124 330,168" color="white" size={3} />
      <Skyline y={282} />
      <Flute x={122} y={268} rotate={12} scale={1.25} />
      <Flute x={238} y={268} rotate={-12} scale={1.25} color="pink" isMirrored />
      <Sparkle x={180} y={92} scale={1.4} color="lime" />
      <Sparkle x={134} y={68} scale={0.7} />
      <Sparkle x={228} y={66} scale={0.7} />
    </>
  );
}

function Note(): ReactNode {
  return (
    <>
      <Firework x={124} y={36} scale={0.85} color="red" />
      <Firework x={232} y={38} color="sea" />
      <Sparkle x={178} y={26} color="gold" />
      <Skyline y={122} />
    </>
  );
}

function Gift(): ReactNode {
  return (
    <>
      <Box x={-4} y={98} width={368} height={30} fill="night" />
      <Dots points="24,110 86,112 150,110 214,112 276,110 336,112" color="gold" />
      <Present x={180} y={102} scale={1.45} color="purple" />
      <Flute x={114} y={102} scale={0.6} />
      <Flute x={246} y={102} scale={0.6} color="pink" isMirrored />
      <Firework x={50} y={50} scale={0.85} color="sea" />
      <Firework x={310} y={50} scale={0.85} color="red" />
    </>
  );
}

export const fireworksScenes = { Header, Cover, Note, Gift };
