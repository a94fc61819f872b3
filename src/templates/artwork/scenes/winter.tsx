import type { ReactNode } from 'react';

import { Present, Star } from '../motifs/ornaments';
import { Bird } from '../motifs/sky';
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

const BULBS: MotifProps[] = [
  { x: 20, y: 16, rotate: 18, color: 'red' },
  { x: 60, y: 24, color: 'gold' },
  { x: 100, y: 16, rotate: -18, color: 'lime' },
];

function Header(): ReactNode {
  return [0, 120, 240].map((x) => (
    <Group key={x} x={x}>
      <Line d="M0 6Q60 42 120 6" />
      {BULBS.map(({ color = 'gold', ...transform }) => (
        <Group key={color} {...transform}>
          <Shape d="M-4 6C-12 14-4 24 0 27C4 24 12 14 4 6Z" fill={color} />
          <Box x={-4} y={0} width={8} height={6} fill="pine" />
        </Group>
      ))}
    </Group>
  ));
}

function Snow({ y }: Transform): ReactNode {
  return (
    <Group y={y}>
      <Shape d="M-4 6Q90-12 190 2T364-2V80H-4Z" fill="white" />
      <Line d="M20 22q16-4 32 0M196 24q14-4 28 0M310 22q14-4 28 0" color="aqua" width={2.5} />
    </Group>
  );
}

function Snowflake({ color = 'white', ...transform }: MotifProps): ReactNode {
  return (
    <Group {...transform}>
      {[0, 60, 120].map((rotate) => (
        <Group key={rotate} rotate={rotate}>
          <Line d="M0-12V12M-3-10L0-7L3-10M-3 10L0 7L3 10" color={color} width={1.8} />
        </Group>
      ))}
    </Group>
  );
}

function Fir({ color = 'pine', ...transform }: MotifProps): ReactNode {
  return (
    <Group {...transform}>
      <Box x={-4} y={-12} width={8} height={12} fill="brown" />
      <Shape d="M-12-34L-28-11Q0-3 28-11L12-34Z" fill={color} />
      <Shape d="M-8-50L-22-29Q0-22 22-29L8-50Z" fill={color} />
      <Shape d="M0-70L-15-46Q0-40 15-46Z" fill={color} />
    </Group>
  );
}

function Snowman(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Line d="M-18-32L-38-46m6 4l-8 1M18-32L38-48m-6 5l0-8" width={2.2} />
      <Oval y={-21} r={24} ry={22} fill="white" />
      <Oval y={-54} r={17} fill="white" />
      <Tube d="M-13-41Q0-35 13-41M9-38l4 15" color="red" width={5} />
      <Shape d="M-15-63C-14-82 14-82 15-63Q0-68-15-63Z" fill="purple" />
      <Oval y={-80} r={4.5} fill="lime" />
      <Shape d="M0-55l13 3l-13 3Z" fill="coral" />
      <Dots points="-6,-57 6,-58 -1,-26 -1,-16" size={3.4} />
    </Group>
  );
}

function Cabin(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Line d="M34-116c-12-12 14-16 2-30s10-14 8-22" color="white" width={6} />
      <Box x={25} y={-106} width={18} height={38} fill="coral" />
      <Box x={22} y={-112} width={24} height={8} r={4} fill="white" />
      <Shape d="M-54 0V-56L0-102L54-56V0Z" fill="red" />
      <Line d="M-54-14H54M-54-28H54M-54-42H54M-54-56H54M-36-70H36" width={0.8} />
      <Tube d="M-63-51L0-104L63-51" color="white" width={11} />
      <Shape d="M-40 0V-32a14 14 0 0 1 28 0V0Z" fill="night" />
      <Tube d="M-32-30c0-8 12-8 12 0s-12 8-12 0" color="leaf" width={3} />
      <Box x={6} y={-46} width={34} height={28} r={2} fill="gold" />
      <Oval y={-70} r={9} fill="gold" />
      <Line d="M23-46v28M6-32h34" />
    </Group>
  );
}

function Cover(): ReactNode {
  return (
    <>
      <Shape d="M-4 170L62 92L128 160L214 70L300 156L336 118L364 146V250H-4Z" fill="purple" />
      <Shape
        d="M62 92L86 117l-14-3l-9 10l-9-10l-13 3ZM214 70L244 100l-18-4l-11 12l-11-12l-18 4Z"
        fill="white"
      />
      <Fir x={20} y={222} color="leaf" />
      <Fir x={344} y={222} scale={0.9} color="leaf" />
      <Cabin x={100} y={222} />
      <Snow y={218} />
      <Fir x={262} y={252} scale={2.7} />
      <Line
        d="M240 110q22 14 46 4M222 156q38 22 82 4M206 208q54 24 112 0"
        color="yellow"
        width={3}
      />
      <Dots points="258,98 240,148 284,186 222,198 272,226" color="red" size={10} />
      <Dots points="276,146 252,196 304,218 238,224 270,126" color="pink" size={9} />
      <Star x={262} y={56} scale={2} />
      <Present x={226} y={266} scale={0.72} color="gold" ribbonColor="red" />
      <Present x={302} y={268} scale={0.85} color="rose" ribbonColor="white" />
      <Snowman x={164} y={266} scale={0.88} />
      <Dots points="76,232 86,242 72,250 82,260 66,268" color="aqua" size={5} />
      <Snowflake x={40} y={44} scale={1.2} />
      <Snowflake x={186} y={32} />
      <Snowflake x={326} y={62} scale={1.1} />
      <Dots
        points="92,30 100,76 20,100 168,80 226,24 298,22 346,102 310,108 178,150 22,164"
        color="white"
        size={5}
      />
    </>
  );
}

function Note(): ReactNode {
  return (
    <>
      <Snow y={90} />
      <Fir x={44} y={100} scale={1.15} />
      <Fir x={96} y={98} scale={0.75} color="leaf" />
      <Snowman x={180} y={106} />
      <Bird x={240} y={104} scale={0.8} color="red" isMirrored />
      <Fir x={308} y={104} scale={1.2} />
      <Snowflake x={124} y={26} scale={0.8} />
      <Snowflake x={256} y={34} />
      <Dots points="80,22 222,16 344,30 14,40" color="white" size={5} />
    </>
  );
}

function Gift(): ReactNode {
  return (
    <>
      <Snow y={90} />
      <Present x={158} y={72} scale={1.15} color="lime" ribbonColor="red" />
      <Present x={200} y={76} scale={0.9} rotate={8} />
      <Tube d="M152 90v12M204 90v12M122 103H232q16-2 12-16" color="gold" width={3} />
      <Shape
        d="M116 48Q134 46 140 66H212Q220 54 238 56Q232 92 208 92H144Q120 92 116 48Z"
        fill="red"
      />
      <Dots points="148,79 164,79 180,79 196,79 212,79" color="white" />
      <Fir x={50} y={98} />
      <Fir x={312} y={102} scale={0.9} />
      <Snowflake x={272} y={28} color="sea" />
      <Snowflake x={92} y={22} scale={0.8} color="sea" />
    </>
  );
}

export const winterScenes = { Header, Cover, Note, Gift };
