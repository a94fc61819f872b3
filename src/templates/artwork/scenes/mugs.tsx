import type { ReactNode } from 'react';

import { Daisy, Leaf } from '../motifs/landscape';
import { Face, Heart, Sparkle } from '../motifs/ornaments';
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
      <Line d="M-4 8Q180 56 364 8" />
      <Heart x={36} y={22} rotate={12} scale={1.1} color="rose" />
      <Heart x={84} y={29} rotate={8} scale={0.85} color="white" />
      <Heart x={132} y={35} rotate={4} scale={1.1} color="purple" />
      <Heart x={180} y={38} scale={1.5} />
      <Heart x={228} y={35} rotate={-4} scale={1.1} color="aqua" />
      <Heart x={276} y={29} rotate={-8} scale={0.85} color="white" />
      <Heart x={324} y={22} rotate={-12} scale={1.1} color="rose" />
    </>
  );
}

function Counter({ y }: Transform): ReactNode {
  return (
    <Group y={y}>
      <Box x={-4} y={0} width={368} height={64} fill="tan" />
      <Line d="M10 18h50M40 42h80M236 44h60M300 20h50" color="brown" />
    </Group>
  );
}

function Mug({ color = 'aqua', ...transform }: MotifProps): ReactNode {
  return (
    <Group {...transform}>
      <Tube d="M-42-68C-80-74-78-22-40-26" color={color} width={9} />
      <Shape d="M-45-86H45L42-22Q40 0 20 0H-20Q-40 0-42-22Z" fill={color} />
      <Oval y={-86} r={45} ry={11} fill="white" />
      <Oval y={-85} r={37} ry={6.5} fill="brown" />
      <Dots points="-28,-16 -14,-11 0,-10 14,-11 28,-16" color="white" size={5.5} />
      <Face x={5} y={-47} scale={1.7} isAsleep={transform.isMirrored} />
    </Group>
  );
}

function Cookie(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Shape d="M6-19A20 20 0 1 0 19-6Q12-5 12-12Q5-12 6-19Z" fill="gold" />
      <Dots points="-8,-9 -11,4 1,-1 0,12 11,6" color="brown" size={5} />
    </Group>
  );
}

function Teapot(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Tube d="M-32-48C-66-58-62-12-32-16" color="violet" width={5} />
      <Shape d="M32-36Q48-36 52-56H63Q60-16 32-12Z" fill="violet" />
      <Oval y={-72} r={5} fill="gold" />
      <Shape d="M-20-58Q0-78 20-58Z" fill="white" />
      <Shape d="M-22-58H22C44-44 44-10 24 0H-24C-44-10-44-44-22-58Z" fill="violet" />
      <Daisy y={-29} scale={0.8} />
    </Group>
  );
}

function Cover(): ReactNode {
  return (
    <>
      <Shape d="M56 226V130a124 124 0 0 1 248 0V226Z" fill="white" />
      <Shape d="M66 226V130a114 114 0 0 1 228 0V226Z" fill="sky" />
      <Cloud x={108} y={104} scale={0.85} />
      <Cloud x={254} y={118} scale={0.7} />
      <Shape d="M66 180Q110 150 180 178T294 168V226H66Z" fill="leaf" />
      <Counter y={224} />
      <Oval x={180} y={250} r={122} ry={17} fill="white" />
      <Tube
        d="M136 146C130 124 172 128 180 108M224 146C230 124 188 128 180 108"
        color="white"
        width={6}
      />
      <Heart x={180} y={78} scale={4.2} color="rose" />
      <Line d="M152 62q2-12 14-13" color="white" width={4} />
      <Mug x={126} y={250} rotate={5} />
      <Mug x={234} y={250} rotate={-5} color="coral" isMirrored />
      <Leaf x={26} y={204} rotate={-26} scale={1.5} color="pine" />
      <Leaf x={28} y={204} rotate={32} scale={1.4} color="pine" />
      <Leaf x={27} y={204} scale={2} />
      <Shape d="M10 200H46L41 234H15Z" fill="purple" />
      <Cookie x={326} y={240} />
      <Heart x={326} y={120} rotate={16} />
      <Heart x={38} y={62} rotate={-16} color="violet" />
      <Sparkle x={316} y={44} />
      <Sparkle x={240} y={68} scale={0.8} color="gold" />
    </>
  );
}

function Note(): ReactNode {
  return (
    <>
      <Counter y={92} />
      <Teapot x={140} y={102} />
      <Mug x={246} y={102} scale={0.48} color="coral" isMirrored />
      <Heart x={216} y={30} scale={0.8} rotate={14} color="rose" />
      <Heart x={246} y={34} scale={1.1} />
      <Cookie x={48} y={88} scale={0.75} />
      <Sparkle x={312} y={52} color="gold" />
    </>
  );
}

function Gift(): ReactNode {
  return (
    <>
      <Counter y={92} />
      <Mug x={76} y={102} scale={0.52} />
      <Mug x={284} y={102} scale={0.52} color="coral" isMirrored />
      <Line d="M70 42q-6-7 0-13t0-13M84 42q-6-7 0-13M278 42q-6-7 0-13M292 42q-6-7 0-13t0-13" />
      <Cookie x={180} y={54} rotate={-30} />
      <Cookie x={160} y={76} rotate={-90} />
      <Cookie x={200} y={76} />
      <Shape d="M126 88H234Q228 104 206 104H154Q132 104 126 88Z" fill="white" />
      <Heart x={180} y={18} scale={0.9} />
    </>
  );
}

export const mugsScenes = { Header, Cover, Note, Gift };
