import type { ReactNode } from 'react';

import { Daisy, Flower, Leaf, Tulip } from '../motifs/landscape';
import { Face, Letter, Sparkle } from '../motifs/ornaments';
import { Bee, Butterfly } from '../motifs/sky';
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

function Vine(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Line d="M-4 10Q60 38 140 18" />
      <Leaf x={20} y={19} rotate={165} color="pine" />
      <Leaf x={28} y={21} rotate={60} scale={0.8} />
      <Leaf x={84} y={26} rotate={130} scale={0.85} />
      <Leaf x={96} y={25} rotate={48} scale={0.75} color="pine" />
      <Leaf x={134} y={19} rotate={80} scale={0.8} />
      <Daisy x={62} y={27} scale={0.72} color="pink" />
    </Group>
  );
}

function Header(): ReactNode {
  return (
    <>
      <Vine />
      <Vine x={360} isMirrored />
      <Daisy x={180} y={22} scale={0.75} />
    </>
  );
}

function Rose({ color = 'rose', ...transform }: MotifProps): ReactNode {
  return (
    <Group {...transform}>
      <Shape
        d="M-10-15C-6-25 10-24 12-14C23-13 25 2 17 8C18 20 3 24-2 18C-12 23-23 13-18 4C-26-3-20-16-10-15Z"
        fill={color}
      />
      <Line d="M0 1c-5-3 1-9 5-4s-2 12-8 9s-7-14 2-16s16 6 13 15" />
    </Group>
  );
}

function Lavender(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Line d="M0 0V-100" />
      <Oval y={-108} r={4} ry={7} fill="purple" />
      {[-96, -85, -74].map((y) => (
        <Shape key={y} d={`M0 ${y}c-16-2-10-20 0 0c10-20 16-2 0 0Z`} fill="purple" />
      ))}
    </Group>
  );
}

function Meadow(): ReactNode {
  return <Shape d="M-4 100Q80 84 180 98T364 94V124H-4Z" fill="leaf" />;
}

function Cover(): ReactNode {
  return (
    <>
      <Oval x={180} y={142} r={130} fill="white" isFlat />
      <Box x={-4} y={246} width={368} height={40} fill="yellow" />
      <Shape d={`M0 247${'h18v34h18v-17h-36Zm36 0'.repeat(10)}`} fill="gold" isFlat />
      <Lavender x={166} y={142} rotate={-24} scale={1.15} />
      <Lavender x={194} y={142} rotate={26} scale={1.15} />
      <Tulip x={180} y={96} scale={1.45} />
      <Leaf x={142} y={150} rotate={-100} scale={2} color="pine" />
      <Leaf x={218} y={150} rotate={98} scale={2} color="pine" />
      <Tulip x={146} y={128} rotate={-52} scale={1.45} color="coral" />
      <Tulip x={214} y={128} rotate={54} scale={1.45} color="violet" />
      <Leaf x={160} y={150} rotate={-70} scale={2.6} />
      <Leaf x={200} y={150} rotate={70} scale={2.6} />
      <Oval x={180} y={132} r={50} ry={38} fill="pine" />
      <Tube d="M212 180c44-8 40 44 6 48" color="aqua" width={8} />
      <Shape
        d="M142 162H214C206 186 230 200 226 228Q223 254 204 254H156Q137 254 134 228C130 200 156 188 142 162Z"
        fill="aqua"
      />
      <Dots
        points="150,238 170,244 190,244 210,238 162,186 180,190 198,186"
        color="white"
        size={6}
      />
      <Face x={180} y={214} scale={1.4} isAsleep />
      <Daisy x={210} y={88} scale={1.35} />
      <Rose x={152} y={88} scale={1.15} />
      <Daisy x={132} y={134} scale={1.25} color="pink" />
      <Rose x={226} y={136} scale={1.05} color="coral" />
      <Daisy x={180} y={132} scale={1.85} rotate={12} color="gold" />
      <Tulip x={54} y={222} color="rose" />
      <Shape d="M36 226H72L67 254H41ZM33 217H75V227H33Z" fill="coral" />
      <Letter x={300} y={232} scale={1.3} rotate={8} />
      <Line d="M8 128c30 0 34-30 16-28s0-34 18-42" isDashed />
      <Bee x={54} y={50} scale={1.2} rotate={-20} />
      <Butterfly x={312} y={52} scale={1.25} rotate={20} color="rose" />
      <Sparkle x={318} y={160} color="gold" />
    </>
  );
}

function Note(): ReactNode {
  return (
    <>
      <Meadow />
      <Tulip x={30} y={104} />
      <Flower x={76} y={102} scale={1.25} color="gold" />
      <Tulip x={124} y={104} scale={0.85} color="violet" />
      <Flower x={238} y={108} scale={0.9} color="pink" />
      <Tulip x={284} y={110} scale={1.3} color="coral" />
      <Flower x={330} y={106} color="violet" />
      <Line d="M146 78c24 4 26-16 14-14s2-20 14-22" isDashed />
      <Bee x={188} y={38} rotate={-10} />
    </>
  );
}

function Gift(): ReactNode {
  return (
    <>
      <Meadow />
      <Tube d="M140 70C136-10 224-10 220 70" color="tan" width={5} />
      <Leaf x={146} y={68} rotate={-64} scale={1.4} color="pine" />
      <Leaf x={214} y={68} rotate={64} scale={1.4} color="pine" />
      <Rose x={153} y={56} scale={0.8} />
      <Daisy x={208} y={56} scale={0.9} />
      <Daisy x={181} y={48} scale={1.1} color="gold" />
      <Shape d="M132 68H228L217 108H143Z" fill="tan" />
      <Line d="M136 81H224M140 95H220M156 68l5 40M180 68v40M204 68l-5 40" />
      <Tulip x={46} y={104} color="rose" />
      <Flower x={316} y={108} />
      <Butterfly x={88} y={40} rotate={-18} />
      <Bee x={272} y={30} isMirrored />
    </>
  );
}

export const bouquetScenes = { Header, Cover, Note, Gift };
