import type { ReactNode } from 'react';

import { House } from '../motifs/landscape';
import { Heart, Letter, Present, Star } from '../motifs/ornaments';
import { Cloud, Gull, Sun } from '../motifs/sky';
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
      <Cloud x={48} y={36} />
      <Gull x={112} y={26} />
      <Line d="M146 40c30 12 62 0 52-16s-26 16 14 16q24 0 42-8" isDashed />
      <Shape d="M258 22L298 14L274 44L270 32Z" fill="yellow" />
      <Line d="M298 14L270 32l-4 9l6-3" />
      <Cloud x={326} y={42} scale={0.65} />
    </>
  );
}

function Waves({ x, y, color = 'sea' }: MotifProps): ReactNode {
  return (
    <Group x={x} y={y}>
      <Shape d={`M-40 0${'q18 14 36 0'.repeat(12)}V120H-40Z`} fill={color} />
    </Group>
  );
}

function Sailboat(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Shape d="M0-84l16 5l-16 5Z" fill="lime" />
      <Line d="M0-8V-84" />
      <Shape d="M5-70Q34-48 38-16H5Z" fill="white" />
      <Shape d="M-5-62L-34-16H-5Z" fill="rose" />
      <Heart x={18} y={-32} scale={0.65} />
      <Shape d="M-40-9H44L30 12H-28Z" fill="purple" />
      <Dots points="-14,0 2,0 18,0" color="white" size={5} />
    </Group>
  );
}

function Lighthouse(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Shape d="M-24 0L-15-102H15L24 0Z" fill="white" />
      <Shape d="M-22-24L-20-46H20L22-24ZM-18-66L-16.4-86H16.4L18-66Z" fill="red" />
      <Shape d="M-6 0V-11a6 6 0 0 1 12 0V0ZM-3-52v-8h6v8Z" fill="night" />
      <Box x={-12} y={-128} width={24} height={22} fill="gold" />
      <Line d="M-4-128v22M4-128v22M0-144v-7" />
      <Shape d="M-18-128L0-145L18-128Z" fill="red" />
      <Box x={-21} y={-108} width={42} height={7} r={2} fill="night" />
    </Group>
  );
}

function Crab(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Line d="M-12 3l-8 5M-9 6l-5 7M12 3l8 5M9 6l5 7M-12-3l-7-7M12-3l7-7M-4-8v-6M4-8v-6" />
      <Shape
        d="M-19-9c-10-2-8-13-3-13l1 7l6-5c3 4 2 10-4 11ZM19-9c10-2 8-13 3-13l-1 7l-6-5c-3 4-2 10 4 11Z"
        fill="red"
      />
      <Oval r={14} ry={9} fill="red" />
      <Dots points="-4,-14 4,-14" />
      <Line d="M-4 0q4 4 8 0" />
    </Group>
  );
}

function Parasol(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Tube d="M0 0V-84" color="white" width={2} />
      <Shape d="M-48-52C-40-92 40-92 48-52q-16-8-30 0q-18-8-36 0q-14-8-30 0Z" fill="coral" />
      <Shape d="M-18-52Q-15-76 0-82Q15-76 18-52q-18-8-36 0Z" fill="white" />
    </Group>
  );
}

function Deckchair({ color = 'lime', ...transform }: MotifProps): ReactNode {
  return (
    <Group {...transform}>
      <Line d="M-14 0L-10-14M14 0L10-14" width={2.5} />
      <Shape d="M-12-38H12L14-14L17-7H-17L-14-14Z" fill={color} />
      <Shape d="M-4-38H4L5-7H-5Z" fill="white" />
      <Line d="M-14-14H14" />
    </Group>
  );
}

function Cover(): ReactNode {
  return (
    <>
      <Sun x={66} y={62} scale={1.35} />
      <Cloud x={108} y={94} scale={0.95} />
      <Box x={-4} y={158} width={368} height={130} fill="aqua" />
      <Lighthouse x={286} y={156} />
      <House x={332} y={156} scale={0.8} roofColor="purple" />
      <Shape d="M222 204L234 172L250 156H364V204Z" fill="tan" />
      <Shape
        d="M240 164Q250 148 290 150T364 150V168q-14 8-28 0q-16 10-32 0q-16 9-32 0q-18 6-32-4Z"
        fill="leaf"
      />
      <Line d="M262 180l-5 12M312 180l4 10" />
      <Line d="M18 170h34M70 178h26" color="white" width={3} />
      <Sailboat x={170} y={188} rotate={-4} />
      <Waves y={194} />
      <Line d="M240 226q8 6 16 0q8 6 16 0M304 240q8 6 16 0q8 6 16 0" color="white" width={2.5} />
      <Shape
        d="M-4 212Q60 204 120 218Q150 216 176 232Q214 230 240 250Q290 250 316 268Q346 266 364 276V284H-4Z"
        fill="white"
      />
      <Shape d="M-4 222C110 212 200 246 316 284H-4Z" fill="yellow" />
      <Parasol x={72} y={252} rotate={-6} scale={1.15} />
      <Deckchair x={44} y={264} />
      <Deckchair x={102} y={266} color="violet" />
      <Crab x={170} y={260} scale={0.9} />
      <Cloud x={216} y={34} scale={0.7} />
      <Gull x={176} y={66} />
      <Gull x={214} y={88} scale={0.8} />
    </>
  );
}

function Note(): ReactNode {
  return (
    <>
      <Waves x={18} y={72} color="aqua" />
      <Group x={176} y={62} rotate={-20}>
        <Box x={50} y={-6} width={14} height={12} r={2} fill="tan" />
        <Shape
          d="M-40-20H16Q28-20 34-8H54V8H34Q28 20 16 20H-40q-8 0-8-8V-12q0-8 8-8Z"
          fill="mint"
        />
        <Letter x={-10} scale={0.85} />
      </Group>
      <Waves y={88} />
      <Group x={296} y={44} rotate={24}>
        <Shape d="M-12 0L-25-9V9Z" fill="red" />
        <Oval r={16} ry={10} fill="coral" />
        <Dots points="8,-2" size={3} />
        <Line d="M1-6q-4 6 0 12" />
      </Group>
      <Gull x={56} y={38} />
      <Dots points="262,56 256,66 112,56" color="sea" />
    </>
  );
}

function Gift(): ReactNode {
  return (
    <>
      <Waves y={74} color="aqua" />
      <Sailboat x={304} y={76} scale={0.62} />
      <Shape d="M-4 92Q130 66 290 124H-4Z" fill="gold" />
      <Parasol x={78} y={102} rotate={8} />
      <Present x={118} y={106} scale={0.9} color="purple" ribbonColor="white" />
      <Crab x={182} y={102} scale={0.9} />
      <Star x={36} y={104} rotate={20} color="rose" />
      <Gull x={206} y={34} />
    </>
  );
}

export const seasideScenes = { Header, Cover, Note, Gift };
