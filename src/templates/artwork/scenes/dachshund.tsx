import type { ReactNode } from 'react';

import { Balloon, Heart, Present, Sparkle, Star } from '../motifs/ornaments';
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
      <Tube d="M26-4c-16 12 16 16 0 27s14 16 2 26" color="rose" width={4} />
      <Tube d="M104-4c14 10-14 14 0 23s-4 10-4 12" color="aqua" width={4} />
      <Tube d="M254-4c-14 10 14 14 0 23s4 10 4 12" color="lime" width={4} />
      <Tube d="M334-4c16 12-16 16 0 27s-14 16-2 26" color="purple" width={4} />
      <Star x={180} y={26} scale={1.3} rotate={10} color="coral" />
      <Line d="M62 20l6 6M214 14l6-5M294 38l5 6" color="purple" width={4} />
      <Line d="M140 16l6-5M72 44l6-3M290 14l6 3" color="red" width={4} />
      <Dots points="144,40 222,38" color="sea" size={6} />
    </>
  );
}

function Floor({ y }: Transform): ReactNode {
  return (
    <Group y={y}>
      <Box x={-4} y={0} width={368} height={40} fill="aqua" />
      <Line d="M24 15h34M110 19h50M214 14h30M296 19h40" color="white" width={3} />
    </Group>
  );
}

function PartyHat({ color = 'purple', ...transform }: MotifProps): ReactNode {
  return (
    <Group {...transform}>
      <Shape d="M-18 0L0-46L18 0Q0 7-18 0Z" fill={color} />
      <Dots points="-8,-6 7,-8 -2,-17 2,-28" color="white" size={5} />
      <Oval y={-48} r={6} fill="lime" />
    </Group>
  );
}

function Dog(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Tube d="M-50-30V-6h7M42-30V-6h7" color="brown" width={11} />
      <Shape d="M-86-56C-106-62-116-82-112-100C-104-84-94-76-74-70Z" fill="brown" />
      <Tube d="M-72-34V-6h8M64-34V-6h8" color="tan" width={12} />
      <Shape d="M108-80c-2 22 16 22 15-2Z" fill="rose" />
      <Shape
        d="M40-72C52-86 48-122 82-126C102-128 110-114 120-108C130-103 146-104 147-93C148-80 124-74 96-73C92-56 92-20 60-20H-68C-98-20-100-72-66-72Z"
        fill="tan"
      />
      <Shape d="M-46-73H34Q44-46 34-19H-46Q-36-46-46-73Z" fill="white" />
      {[-46, -14, 18].map((x) => (
        <Shape key={x} d={`M${x}-73h16q10 27 0 54h-16q10-27 0-54Z`} fill="red" />
      ))}
      <Tube d="M46-76Q68-58 93-64" color="purple" width={6} />
      <Oval x={80} y={-54} r={6} fill="gold" />
      <Shape d="M76-117C58-124 32-112 26-94C22-80 40-74 54-82C68-90 80-104 76-117Z" fill="brown" />
      <Dots points="96,-91" color="rose" size={12} />
      <Dots points="101,-106" size={6.5} />
      <Oval x={144} y={-97} r={6} ry={5} fill="ink" />
      <Line d="M108-88q10 8 24 3M-78-50q12-2 14 14" />
      <PartyHat x={80} y={-124} rotate={-8} />
    </Group>
  );
}

function Bone(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Shape
        d="M-20-5H20C24-18 42-9 32 0C42 9 24 18 20 5H-20C-24 18-42 9-32 0C-42-9-24-18-20-5Z"
        fill="white"
      />
      <Shape d="M0-5C-8-24-22-10 0-5C22-10 8-24 0-5ZM-3-5h6V5h-6Z" fill="red" />
    </Group>
  );
}

function Cover(): ReactNode {
  return (
    <>
      <Oval x={190} y={156} r={126} fill="white" isFlat />
      <Floor y={250} />
      <Line d="M68 126Q50 104 40 84M68 126Q70 90 72 62M68 126Q88 110 102 90" />
      <Balloon x={72} y={32} color="lime" />
      <Balloon x={32} y={56} rotate={-16} />
      <Balloon x={110} y={64} rotate={16} scale={0.9} color="aqua" />
      <Line d="M16 180h44M30 196h36M10 212h40" />
      <Dog x={180} y={224} />
      <Present x={168} y={151} />
      <Present x={166} y={112} scale={0.62} rotate={-6} color="lime" ribbonColor="rose" />
      <Tube d="M70 220q6 8 20 8H270q14 0 20-8" color="purple" width={6} />
      {[112, 248].map((x) => (
        <Group key={x} x={x} y={243}>
          <Oval r={11} fill="rose" />
          <Oval r={3.5} fill="white" />
        </Group>
      ))}
      <Sparkle x={206} y={52} scale={1.2} color="gold" />
      <Star x={322} y={66} scale={1.2} rotate={14} color="coral" />
      <Sparkle x={326} y={192} color="lime" />
      <Line d="M156 34l6 6M300 26l-6 6M300 176l-4 7" color="purple" width={4} />
      <Dots points="236,22 340,100 210,88 130,128" color="red" size={5} />
    </>
  );
}

function Note(): ReactNode {
  return (
    <>
      <Floor y={94} />
      <PartyHat x={44} y={94} scale={0.9} color="rose" />
      <Dog x={166} y={98} scale={0.52} />
      <Oval x={296} y={83} r={14} fill="lime" />
      <Line d="M286 73q10 10 0 20M306 73q-10 10 0 20" />
      <Sparkle x={110} y={22} color="gold" />
      <Star x={312} y={32} color="coral" />
      <Dots points="152,30 270,44 76,48 340,64" color="purple" size={5} />
    </>
  );
}

function Gift(): ReactNode {
  return (
    <>
      <Floor y={94} />
      <Bone x={180} y={46} scale={1.5} rotate={-8} />
      <Shape d="M126 100L138 62H222L234 100Z" fill="purple" />
      <Heart x={180} y={82} color="white" />
      <Present x={66} y={98} color="lime" ribbonColor="rose" />
      <PartyHat x={294} y={96} color="red" />
      <Sparkle x={100} y={24} color="gold" />
      <Sparkle x={258} y={22} scale={0.8} />
    </>
  );
}

export const dachshundScenes = { Header, Cover, Note, Gift };
