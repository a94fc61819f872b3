import type { ReactNode } from 'react';

import { Tower } from '../motifs/buildings';
import { House, Tree } from '../motifs/landscape';
import { Face, Heart, Letter, Sparkle, Star } from '../motifs/ornaments';
import { Cloud } from '../motifs/sky';
import {
  Box,
  Dots,
  Group,
  Line,
  type MotifProps,
  Oval,
  Shape,
  type Transform,
  Tube,
} from '../primitives';

function Header(): ReactNode {
  return (
    <>
      <Cloud x={40} y={36} scale={0.85} />
      <Line d="M110 34L146 18L182 36L218 18L252 32" isDashed />
      <Sparkle x={110} y={34} scale={0.7} color="gold" />
      <Sparkle x={146} y={18} scale={0.8} />
      <Star x={182} y={36} scale={1.2} />
      <Sparkle x={218} y={18} scale={0.8} />
      <Sparkle x={252} y={32} scale={0.7} color="gold" />
      <Cloud x={322} y={32} scale={0.85} isMirrored />
    </>
  );
}

function Moon(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Oval r={46} fill="yellow" />
      <Dots points="-20,-26 28,24" color="gold" size={13} />
      <Dots points="20,-30 -26,26 32,-16 -4,-36" color="gold" size={7} />
      <Face y={2} scale={1.8} isAsleep />
    </Group>
  );
}

/** Seated, seen from the front. The origin is between its paws. */
function Cat({ color = 'white', ...transform }: MotifProps): ReactNode {
  return (
    <Group {...transform}>
      <Tube d="M-10-4C-30-2-20-22-30-26" color={color} width={4} />
      <Shape d="M-13 0C-18-14-10-30 0-30S18-14 13 0Z" fill={color} />
      <Line d="M-4 0v-9M4 0v-9" />
      <Group x={2} y={-36} rotate={10}>
        <Shape d="M-15-4L-14-20L-5-12H5L14-20L15-4C20 16-20 16-15-4Z" fill={color} />
        <Face scale={0.75} />
      </Group>
    </Group>
  );
}

function Townhouse({ color = 'coral', ...transform }: MotifProps): ReactNode {
  return (
    <Group {...transform}>
      <Box x={-36} y={-100} width={72} height={104} fill={color} />
      <Box x={-41} y={-108} width={82} height={9} r={2} fill="white" />
      {[-25, 5].map((x) => (
        <Group key={x} x={x}>
          <Shape d="M0-58V-78a10 10 0 0 1 20 0v20Z" fill="yellow" />
          <Line d="M10-88v30M0-74h20" />
        </Group>
      ))}
      <Shape d="M-25-44h20v22h-20Z" fill="yellow" />
      <Shape d="M5 4V-34a10 10 0 0 1 20 0V4Z" fill="night" />
    </Group>
  );
}

function Hills(): ReactNode {
  return <Shape d="M-4 96Q60 76 130 100Q180 116 230 100Q300 76 364 96V124H-4Z" fill="purple" />;
}

function Cover(): ReactNode {
  return (
    <>
      <Shape d="M14 284V172a166 166 0 0 1 332 0V284Z" fill="night" />
      <Dots
        points="96,58 120,34 250,42 274,72 56,100 306,106 116,112 246,118 132,196 228,190 204,18 30,160 332,160"
        color="white"
        size={3}
      />
      <Oval x={180} y={84} r={58} fill="purple" isFlat />
      <Moon x={180} y={84} />
      <Cloud x={226} y={122} scale={0.9} color="lilac" />
      <Sparkle x={92} y={84} color="gold" />
      <Sparkle x={268} y={92} scale={0.8} />
      <Star x={242} y={56} scale={0.7} />
      <Box x={100} y={236} width={160} height={50} fill="sea" />
      <Line d="M160 245h40M168 255h24M162 265h14m8 0h14" color="yellow" width={3} />
      <Tower x={16} y={282} floorCount={4} />
      <Tower x={344} y={282} floorCount={4} />
      <Tower x={116} y={282} floorCount={3} scale={0.9} color="violet" />
      <Tree x={244} y={280} scale={1.4} />
      <Townhouse x={68} y={280} />
      <Townhouse x={292} y={280} color="aqua" isMirrored />
      <Line
        d="M104 142C130 150 132 216 180 212C222 186 198 158 180 180C162 158 138 186 180 212C228 216 230 150 256 142"
        color="rose"
        width={2.6}
      />
      <Cat x={70} y={172} />
      <Cat x={290} y={172} color="tan" isMirrored />
      <Shape d="M92 133l14 3v11l-14 3ZM268 133l-14 3v11l14 3Z" fill="lime" />
    </>
  );
}

function Note(): ReactNode {
  return (
    <>
      <House x={56} y={90} color="coral" roofColor="night" />
      <House x={304} y={90} color="aqua" roofColor="night" isMirrored />
      <Hills />
      <Line d="M86 58Q180 0 274 58" isDashed />
      <Letter x={180} y={32} rotate={-8} scale={1.15} color="yellow" />
      <Tree x={104} y={94} scale={0.65} />
      <Tree x={256} y={94} scale={0.65} />
      <Sparkle x={180} y={80} scale={0.8} color="gold" />
    </>
  );
}

function Gift(): ReactNode {
  return (
    <>
      <Oval x={180} y={66} r={58} fill="yellow" />
      <Hills />
      <Cat x={163} y={108} scale={1.2} />
      <Cat x={197} y={108} scale={1.2} color="tan" isMirrored />
      <Heart x={180} y={28} />
      <Tree x={50} y={88} />
      <Tree x={312} y={88} scale={0.85} />
      <Sparkle x={96} y={36} />
      <Star x={268} y={30} />
    </>
  );
}

export const moonScenes = { Header, Cover, Note, Gift };
