import type { ReactNode } from 'react';

import { Tulip } from '../motifs/landscape';
import { Face, Heart, Present, Sparkle } from '../motifs/ornaments';
import { Bird, Cloud } from '../motifs/sky';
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

/** Alternating stripes, each 30 units wide, from the origin to the right. */
function Awning({
  color = 'red',
  pairCount,
  ...transform
}: MotifProps & { pairCount: number }): ReactNode {
  const stripe = 'h30v26a15 13 0 0 1-30 0Zm60 0';
  return (
    <Group {...transform}>
      <Shape d={`M0 0${stripe.repeat(pairCount + 1)}`} fill={color} />
      <Shape d={`M30 0${stripe.repeat(pairCount)}`} fill="white" />
    </Group>
  );
}

function Header(): ReactNode {
  return <Awning x={-15} y={-2} pairCount={6} color="pine" />;
}

function Pavement({ y }: Transform): ReactNode {
  return (
    <Group y={y}>
      <Box x={-4} y={0} width={368} height={56} fill="lilac" />
      <Line d="M16 16h22M70 34h26M150 20h22M210 36h26M320 18h24" color="purple" width={2} />
    </Group>
  );
}

function Chair(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Line d="M-12 0L-9-26M12 0L9-26M-11-28C-14-42-20-60-12-60S-6-40-9-28M-10-12H10" width={2.2} />
      <Box x={-14} y={-31} width={28} height={6} r={3} fill="gold" />
    </Group>
  );
}

function TableForTwo(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Chair x={-48} />
      <Chair x={48} isMirrored />
      <Line d="M0-30V-6M-14 0Q0-12 14 0" width={2.6} />
      <Tulip y={-56} scale={0.45} />
      <Shape d="M-4-60h8l2 12h-12Z" fill="aqua" />
      <Shape d="M-26-57h13q0 9-6.5 9t-6.5-9ZM13-57h13q0 9-6.5 9t-6.5-9Z" fill="white" />
      <Shape d={`M30-48H-30l-2 16${'q8 8 16 0'.repeat(4)}Z`} fill="white" />
      <Dots points="-20,-39 -7,-38 7,-38 20,-39" color="red" />
    </Group>
  );
}

function Sundae(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Tube d="M14-56L28-80" color="tan" width={5} />
      <Oval y={-62} r={15} fill="pink" />
      <Oval x={-14} y={-46} r={15} fill="lime" />
      <Oval x={14} y={-46} r={15} fill="brown" />
      <Oval y={-80} r={5} fill="red" />
      <Shape d="M-32-42H32Q28-16 4-14V-6L16 0H-16L-4-6V-14Q-28-16-32-42Z" fill="white" />
      <Face y={-30} scale={0.9} />
    </Group>
  );
}

function Planter(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Line d="M0-20V-44" width={2.6} />
      <Oval y={-58} r={20} fill="pine" />
      <Dots points="-9,-64 6,-68 10,-54 -4,-50" color="gold" size={6} />
      <Shape d="M-14-24H14L10 0H-10Z" fill="coral" />
    </Group>
  );
}

function Cover(): ReactNode {
  return (
    <>
      <Cloud x={26} y={60} scale={0.9} />
      <Cloud x={336} y={36} scale={0.8} />
      <Box x={56} y={30} width={248} height={204} fill="cream" />
      <Box x={48} y={22} width={264} height={11} r={3} fill="purple" />
      <Box x={110} y={8} width={140} height={58} r={29} fill="lime" />
      <Oval x={180} y={37} r={21} fill="white" />
      <Heart x={180} y={38} scale={1.2} />
      <Line d="M142 22V53M136 22v9q6 8 12 0v-9M216 53V21q10 8 7 20h-7" width={2.2} />
      <Box x={56} y={206} width={248} height={28} fill="violet" />
      <Box x={74} y={108} width={54} height={126} fill="sea" />
      <Box x={83} y={128} width={36} height={52} r={4} fill="yellow" />
      <Line d="M92 152l9-10l9 10M84 198h34v26h-34Z" />
      <Box x={89} y={151} width={24} height={13} r={2} fill="rose" />
      <Dots points="121,188" size={5} />
      <Box x={144} y={108} width={144} height={88} fill="yellow" />
      <Line d="M216 108v26" />
      <Shape d="M204 144a12 11 0 0 1 24 0Z" fill="pine" />
      <Sundae x={174} y={194} scale={0.66} />
      <Box x={140} y={194} width={152} height={6} r={2} fill="white" />
      <Awning x={45} y={78} pairCount={4} />
      <Pavement y={232} />
      <Planter x={32} y={246} scale={1.15} />
      <TableForTwo x={264} y={266} scale={1.25} />
      <Bird x={284} y={22} scale={0.7} isMirrored />
      <Bird x={130} y={264} scale={0.85} color="gold" />
      <Dots points="152,262 160,265" color="brown" size={3} />
    </>
  );
}

function Note(): ReactNode {
  return (
    <>
      <Pavement y={94} />
      <Planter x={48} y={104} />
      <TableForTwo x={180} y={106} scale={1.15} />
      <Planter x={312} y={104} />
    </>
  );
}

function Gift(): ReactNode {
  return (
    <>
      <Pavement y={94} />
      <Sundae x={180} y={104} scale={1.12} />
      <Bird x={104} y={102} scale={1.1} />
      <Present x={262} y={104} scale={0.9} color="rose" ribbonColor="white" />
      <Sparkle x={122} y={32} />
      <Sparkle x={306} y={42} color="lime" />
      <Heart x={52} y={50} rotate={-14} />
    </>
  );
}

export const cafeScenes = { Header, Cover, Note, Gift };
