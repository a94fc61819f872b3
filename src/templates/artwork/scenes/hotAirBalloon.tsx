import type { PropsWithChildren, ReactNode } from 'react';

import { House, Tree } from '../motifs/landscape';
import { Face, Present } from '../motifs/ornaments';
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
      <Cloud x={30} y={28} scale={1.15} />
      <Gull x={112} y={36} />
      <Gull x={142} y={22} scale={0.75} />
      <Cloud x={214} y={32} scale={0.65} color="pink" />
      <Cloud x={324} y={38} isMirrored />
    </>
  );
}

/** The origin is the centre of the envelope. */
function HotAirBalloon({
  color = 'red',
  children,
  ...transform
}: PropsWithChildren<MotifProps>): ReactNode {
  return (
    <Group {...transform}>
      <Line d="M-18 78L-20 116M18 78L20 116" />
      {children}
      <Shape d="M-18 72C-34 50-70 30-70-8C-70-88 70-88 70-8C70 30 34 50 18 72Z" fill={color} />
      <Shape
        d="M-11 72C-20 46-46 26-46-10Q-44-62 0-68Q44-62 46-10C46 26 20 46 11 72Z"
        fill="white"
      />
      <Shape d="M-4 72C-8 44-18 24-18-10Q-17-58 0-68Q17-58 18-10C18 24 8 44 4 72Z" fill="gold" />
      <Line
        d="M-69 2q12 18 25 4q14 20 27 4q17 20 34 0q13 16 27-4q13 14 25-4"
        color="purple"
        width={3}
      />
      <Box x={-21} y={70} width={42} height={9} r={3} fill="purple" />
      <Shape d="M-23 118H23L19 144H-19Z" fill="tan" />
      <Line d="M-21 131H21M-8 118v26M8 118v26" color="brown" />
      <Box x={-26} y={114} width={52} height={7} r={3} fill="brown" />
    </Group>
  );
}

function Bear(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Tube d="M12 16L30 0" color="tan" width={6} />
      <Oval x={-11} y={-11} r={5} fill="tan" />
      <Oval x={11} y={-11} r={5} fill="tan" />
      <Oval r={15} ry={14} fill="tan" />
      <Face scale={0.75} />
    </Group>
  );
}

function Fields({ y }: Transform): ReactNode {
  return (
    <Group y={y}>
      <Shape d="M130 40Q260-26 364 6V90H130Z" fill="gold" />
      <Line d="M262 8q30 14 44 44M296 4q30 14 42 44M228 14q26 12 40 38" isDashed />
      <Shape d="M-4 4Q90-16 240 50V90H-4Z" fill="lime" />
      <Shape d="M-4 52Q100 30 200 46T364 40V90H-4Z" fill="leaf" />
    </Group>
  );
}

function Cover(): ReactNode {
  return (
    <>
      <Sun x={304} y={52} scale={1.15} />
      <Shape d="M-4 200L40 160L80 192L108 174L184 244L290 158L364 214V260H-4Z" fill="violet" />
      <Fields y={214} />
      <Cloud x={104} y={128} scale={1.2} />
      <HotAirBalloon x={48} y={52} scale={0.36} color="sea" />
      <HotAirBalloon x={322} y={128} scale={0.24} color="pine" />
      <HotAirBalloon x={182} y={72} rotate={3}>
        <Bear y={102} />
      </HotAirBalloon>
      <Cloud x={258} y={134} scale={0.85} isMirrored />
      <House x={66} y={234} scale={0.7} />
      <Tree x={30} y={234} scale={0.75} />
      <Tree x={100} y={238} scale={0.6} />
      <Tree x={286} y={266} />
      <Tree x={318} y={268} scale={0.75} color="coral" />
      <Dots points="40,268 84,262 132,270 176,264 226,272" color="white" size={5} />
    </>
  );
}

function Note(): ReactNode {
  return (
    <>
      <Fields y={84} />
      <Line d="M104 80Q170 84 222 36M236 62q14 18 30 6t30 2" />
      <Group x={222} y={34} rotate={-26}>
        <Shape d="M0-26L20-4L0 32L-20-4Z" fill="rose" />
        <Shape d="M0-26L20-4H-20L0 32Z" fill="gold" />
      </Group>
      <Shape d="M60 124Q58 90 74 90T88 124Z" fill="purple" />
      <Bear x={74} y={80} />
      <Cloud x={140} y={30} scale={0.7} color="sky" />
      <Tree x={322} y={98} />
    </>
  );
}

function Gift(): ReactNode {
  return (
    <>
      <Fields y={96} />
      <Line d="M140 40L172 76M166 40L178 76M194 40L182 76M220 40L188 76" />
      <Shape d="M140 40C142-6 218-6 220 40q-13-10-26 0q-14-10-28 0q-13-10-26 0Z" fill="red" />
      <Shape d="M166 40Q166 12 180 5.5Q194 12 194 40q-14-10-28 0Z" fill="white" />
      <Present x={180} y={106} scale={0.75} color="purple" />
      <Cloud x={76} y={44} scale={0.9} />
      <Cloud x={286} y={36} scale={0.75} />
      <Tree x={40} y={102} scale={0.75} />
      <House x={310} y={104} scale={0.7} />
    </>
  );
}

export const hotAirBalloonScenes = { Header, Cover, Note, Gift };
