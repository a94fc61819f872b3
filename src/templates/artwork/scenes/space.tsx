import type { ReactNode } from 'react';

import { Face, Flame, Heart, Present, Sparkle, Star } from '../motifs/ornaments';
import {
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
      <Line d="M34 0V30M92 0V14M150 0V24M210 0V12M268 0V26M326 0V20" />
      <Star x={34} y={40} scale={1.4} />
      <Sparkle x={92} y={22} color="aqua" />
      <Star x={150} y={32} color="rose" />
      <Star x={210} y={21} scale={1.1} />
      <Sparkle x={268} y={34} color="lime" />
      <Star x={326} y={31} scale={1.4} color="coral" />
    </>
  );
}

function Rocket(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Flame y={22} rotate={180} scale={1.4} />
      <Shape d="M-12 2Q-27 12-24 30L-9 20ZM12 2Q27 12 24 30L9 20Z" fill="red" />
      <Shape d="M-10 24C-20 0-14-26 0-40C14-26 20 0 10 24Z" fill="white" />
      <Shape d="M-11-22Q-7-33 0-40Q7-33 11-22Q0-18-11-22Z" fill="red" />
      <Oval y={-5} r={7} fill="aqua" />
      <Line d="M0 12V28" width={3} />
    </Group>
  );
}

function Planet({ color = 'coral', ...transform }: MotifProps): ReactNode {
  return (
    <Group {...transform}>
      <Tube d="M-32 0C-32-11 32-11 32 0" color="yellow" width={3.5} />
      <Oval r={19} fill={color} />
      <Line d="M-10-9q6-6 13-4" color="white" width={2.5} />
      <Tube d="M-32 0C-32 11 32 11 32 0" color="yellow" width={3.5} />
    </Group>
  );
}

function MoonSurface({ y }: Transform): ReactNode {
  return (
    <Group y={y}>
      <Shape d="M-4 24Q180-24 364 24V64H-4Z" fill="lilac" />
      <Oval x={70} y={25} r={17} ry={5} fill="violet" />
      <Oval x={212} y={20} r={12} ry={4} fill="violet" />
      <Oval x={146} y={39} r={21} ry={6} fill="violet" />
      <Oval x={296} y={32} r={18} ry={5} fill="violet" />
      <Dots points="112,16 250,34 24,38 256,14" size={2.5} />
    </Group>
  );
}

function Flag(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Shape d="M0-52q10-5 20 0t20 0v26q-10 5-20 0t-20 0Z" fill="lime" />
      <Tube d="M0 0V-54" color="white" width={2.5} />
      <Heart x={21} y={-38} scale={0.7} />
    </Group>
  );
}

function Cover(): ReactNode {
  return (
    <>
      <Oval x={180} y={156} r={148} fill="night" />
      <Dots
        points="110,50 150,28 226,36 256,96 70,176 300,170 92,206 286,130 52,140 204,22 118,84 310,200"
        color="white"
        size={3}
      />
      <Line d="M96 232C50 210 40 170 52 134" color="white" isDashed />
      <MoonSurface y={226} />
      <Shape d="M118 236V208H242V236Q180 246 118 236Z" fill="rose" />
      <Oval x={180} y={208} r={62} ry={8} fill="pink" />
      <Line d="M175 224l6-4v15" color="white" width={3.5} />
      <Star x={180} y={138} scale={8.4} />
      <Face x={180} y={138} scale={2} />
      <Line d="M122 114l24-4" color="white" width={4} />
      <Group x={184} y={66} rotate={10}>
        <Shape d="M-17 0L-22-26L-10-16L0-31L10-16L22-26L17 0Z" fill="lime" />
        <Dots points="-9,-7 0,-8 9,-7" color="purple" />
      </Group>
      <Rocket x={62} y={76} rotate={18} scale={1.2} />
      <Planet x={300} y={60} rotate={-18} scale={1.25} />
      <Flag x={272} y={238} rotate={6} />
      <Sparkle x={238} y={72} />
      <Sparkle x={104} y={170} color="aqua" />
      <Sparkle x={258} y={158} scale={0.8} color="rose" />
      <Sparkle x={18} y={200} scale={0.8} />
      <Oval x={342} y={136} r={7} fill="aqua" />
    </>
  );
}

function Note(): ReactNode {
  return (
    <>
      <MoonSurface y={84} />
      <Line d="M20 76C70 84 120 60 104 40S60 60 110 64S180 54 196 48" isDashed />
      <Rocket x={240} y={38} rotate={76} scale={0.9} />
      <Star x={318} y={30} scale={1.5} rotate={12} />
      <Sparkle x={44} y={32} color="violet" />
    </>
  );
}

function Gift(): ReactNode {
  return (
    <>
      <MoonSurface y={84} />
      <Present x={166} y={92} scale={1.3} color="purple" />
      <Flag x={212} y={92} rotate={6} scale={1.15} />
      <Planet x={62} y={46} rotate={-16} color="aqua" />
      <Star x={312} y={52} scale={1.3} color="rose" />
      <Sparkle x={118} y={20} scale={0.8} />
    </>
  );
}

export const spaceScenes = { Header, Cover, Note, Gift };
