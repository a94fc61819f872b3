import type { ReactNode } from 'react';

import { Balloon, Face, Flame, Present, Sparkle } from '../motifs/ornaments';
import {
  Box,
  Dots,
  Group,
  Line,
  type MotifProps,
  Oval,
  Shape,
  type Transform,
} from '../primitives';

const PENNANTS: MotifProps[] = [
  { x: 24, y: 13, rotate: 16, color: 'purple' },
  { x: 57, y: 20, rotate: 8, color: 'white' },
  { x: 90, y: 22, color: 'lime' },
  { x: 123, y: 20, rotate: -8, color: 'rose' },
  { x: 156, y: 13, rotate: -16, color: 'aqua' },
];

function Header(): ReactNode {
  return [0, 180].map((x) => (
    <Group key={x} x={x}>
      <Line d="M0 4Q90 40 180 4" />
      {PENNANTS.map(({ color = 'white', ...transform }) => (
        <Group key={color} {...transform}>
          <Shape d="M-13 0H13L0 28Z" fill={color} />
        </Group>
      ))}
    </Group>
  ));
}

function Table({ y }: Transform): ReactNode {
  return (
    <Group y={y}>
      <Box x={-4} y={0} width={368} height={50} fill="purple" />
      <Shape d={`M-12 0v9${'q12 16 24 0'.repeat(16)}V0Z`} fill="white" />
    </Group>
  );
}

function Candle({ color = 'aqua', ...transform }: MotifProps): ReactNode {
  return (
    <Group {...transform}>
      <Oval y={-42} r={14} fill="yellow" isFlat />
      <Box x={-4} y={-30} width={8} height={30} r={2} fill={color} />
      <Line d="M-4-6l8-5M-4-15l8-5M0-30v-4" />
      <Flame y={-33} />
    </Group>
  );
}

function Strawberry(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Shape d="M-7 0C-12-8-4-19 0-19S12-8 7 0Z" fill="red" />
      <Dots points="-3,-6 3,-6 0,-12" color="yellow" size={2} />
    </Group>
  );
}

function Cupcake({ color = 'pink', ...transform }: MotifProps): ReactNode {
  return (
    <Group {...transform}>
      <Shape d="M-19-24L-14 0H14L19-24Z" fill="gold" />
      <Line d="M-9-22L-7 0M0-22V0M9-22L7 0" />
      <Shape d="M-17-22C-28-23-24-36-15-36C-18-52 18-52 15-36C24-36 28-23 17-22Z" fill={color} />
      <Line d="M-15-36q12 5 22 0M0-56q1-7 6-9" />
      <Oval y={-52} r={5} fill="red" />
    </Group>
  );
}

function Cover(): ReactNode {
  return (
    <>
      <Oval x={180} y={150} r={128} fill="cream" isFlat />
      <Line d="M38 98Q40 160 54 204M76 68Q52 140 54 204M322 84Q326 150 308 190M290 126Q300 160 308 190" />
      <Balloon x={80} y={38} rotate={8} color="aqua" />
      <Balloon x={36} y={66} rotate={-5} scale={1.1} color="purple" />
      <Balloon x={322} y={50} scale={1.15} color="lime" />
      <Balloon x={285} y={99} rotate={-10} scale={0.9} />
      <Table y={244} />
      <Shape d="M150 246Q170 238 170 222H190Q190 238 210 246Z" fill="aqua" />
      <Box x={108} y={154} width={144} height={62} r={8} fill="rose" />
      <Line d={`M109 196${'q11.8 13 23.7 0'.repeat(6)}`} color="white" width={3} />
      <Shape
        d="M108 172V162q0-8 8-8H244q8 0 8 8v12c0 9-14 9-14 0c0-7-12-7-12 0v4c0 10-15 10-15 0v-5c0-7-13-7-13 0c0 8-14 8-14 0c0-7-12-7-12 0v7c0 10-15 10-15 0v-7c0-7-12-7-12 0v2c0 9-13 9-13 0c0-8-11-8-11-3c0 9-13 9-13 0Z"
        fill="white"
      />
      <Candle x={156} y={104} />
      <Candle x={204} y={104} color="lime" />
      <Candle x={180} y={104} scale={1.2} color="rose" />
      <Box x={134} y={102} width={92} height={52} r={7} fill="gold" />
      <Shape
        d={`M226 116V109q0-7-7-7H141q-7 0-7 7v7${'q9.2 14 18.4 0'.repeat(5)}Z`}
        fill="purple"
      />
      <Dots points="146,111 163,113 180,110 197,113 214,111" color="white" size={3} />
      <Face x={180} y={137} scale={1.15} />
      <Strawberry x={121} y={154} />
      <Strawberry x={239} y={154} />
      <Box x={96} y={214} width={168} height={10} r={5} fill="aqua" />
      <Present x={54} y={246} scale={1.2} color="lime" ribbonColor="rose" />
      <Present x={308} y={246} scale={1.1} color="white" ribbonColor="red" />
      <Present x={309} y={203} scale={0.7} />
      <Sparkle x={122} y={92} color="gold" />
      <Sparkle x={240} y={62} scale={1.2} color="gold" />
      <Sparkle x={84} y={142} scale={0.7} color="violet" />
      <Dots points="130,48 222,32 252,122 18,150 342,140" color="red" size={5} />
      <Dots points="152,26 100,112 272,168 270,28 20,190" color="purple" size={5} />
    </>
  );
}

function Note(): ReactNode {
  return (
    <>
      <Table y={90} />
      <Cupcake x={104} y={92} color="aqua" />
      <Cupcake x={180} y={92} scale={1.25} />
      <Cupcake x={256} y={92} color="violet" />
      <Strawberry x={48} y={91} />
      <Strawberry x={312} y={91} />
      <Sparkle x={50} y={40} color="gold" />
      <Sparkle x={310} y={34} color="gold" />
      <Dots points="138,26 222,22 20,64 340,62" color="rose" size={5} />
    </>
  );
}

function Gift(): ReactNode {
  return (
    <>
      <Line d="M52 56q-6 20 4 36M308 58q8 18-2 34" />
      <Balloon x={52} y={32} scale={0.8} />
      <Balloon x={308} y={34} scale={0.8} color="aqua" />
      <Table y={90} />
      <Present x={118} y={92} color="lime" ribbonColor="purple" />
      <Present x={240} y={92} scale={0.9} color="white" ribbonColor="red" />
      <Present x={180} y={92} scale={1.55} color="rose" ribbonColor="white" />
      <Sparkle x={116} y={22} scale={0.8} />
      <Sparkle x={248} y={26} />
    </>
  );
}

export const cakeScenes = { Header, Cover, Note, Gift };
