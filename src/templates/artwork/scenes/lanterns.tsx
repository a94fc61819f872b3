import type { ReactNode } from 'react';

import { Leaf } from '../motifs/landscape';
import { Flame, Present, Sparkle, Star } from '../motifs/ornaments';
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

const GARLAND_POINTS = '0,6 18,20 45,27 72,20';
const GARLAND_ACCENT_POINTS = '8,14 31,25 59,25 82,14';

function Header(): ReactNode {
  return [0, 90, 180, 270, 360].map((x) => (
    <Group key={x} x={x}>
      <Leaf x={45} y={28} rotate={180} scale={0.8} color="pine" />
      <Dots points={`${GARLAND_POINTS} ${GARLAND_ACCENT_POINTS}`} size={15} />
      <Dots points={GARLAND_POINTS} color="coral" size={12} />
      <Dots points={GARLAND_ACCENT_POINTS} color="gold" size={12} />
    </Group>
  ));
}

function PaperLantern({ color = 'red', ...transform }: MotifProps): ReactNode {
  return (
    <Group {...transform}>
      <Line d="M0 34v10" />
      <Shape d="M-2 44h4l4 20h-12Z" fill="gold" />
      <Box x={-14} y={-36} width={28} height={72} r={3} fill="gold" />
      <Oval r={38} ry={30} fill={color} />
      <Line d="M-8-29C-32-18-32 18-8 29M8-29C32-18 32 18 8 29M-2-30C-12-14-12 14-2 30M2-30C12-14 12 14 2 30" />
    </Group>
  );
}

function GlassLantern({ color = 'sea', ...transform }: MotifProps): ReactNode {
  return (
    <Group {...transform}>
      <Oval y={-46} r={4} fill="gold" />
      <Shape d="M-20-20Q-18-34 0-43Q18-34 20-20ZM-15 24H15L20 34H-20Z" fill={color} />
      <Shape d="M-23-20H23L16 24H-16Z" fill="yellow" />
      <Line d="M-12-20L-9 24M12-20L9 24" />
      <Flame y={16} scale={1.2} />
      <Dots points="-8,-27 0,-32 8,-27" color="white" size={3} />
    </Group>
  );
}

function OilLamp({ color = 'rose', ...transform }: MotifProps): ReactNode {
  return (
    <Group {...transform}>
      <Flame y={-19} scale={1.25} />
      <Shape d="M-26-21Q0-15 26-21C22 6-22 6-26-21Z" fill={color} />
      <Dots points="-13,-11 0,-8 13,-11" color="white" />
    </Group>
  );
}

function Lotus(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Oval r={30} ry={6} fill="leaf" />
      {[-66, 66, -34, 34, 0].map((rotate) => (
        <Group key={rotate} rotate={rotate}>
          <Shape d="M0 0C-12-8-9-22 0-30C9-22 12-8 0 0Z" fill="pink" />
        </Group>
      ))}
    </Group>
  );
}

function Pond({ y }: Transform): ReactNode {
  return (
    <Group y={y}>
      <Box x={-4} y={0} width={368} height={64} fill="sea" />
      <Line
        d="M14 12h24M92 24h30M236 24h30M322 12h24M160 48h40M40 46h28M292 46h28"
        color="sky"
        width={2.5}
      />
    </Group>
  );
}

function Cover(): ReactNode {
  return (
    <>
      <Shape
        d="M12 230V120Q10 70 62 62Q70 24 126 26Q160 22 180 4Q200 22 234 26Q290 24 298 62Q350 70 348 120V230Z"
        fill="gold"
      />
      <Shape
        d="M22 230V120Q20 78 70 71Q76 34 126 36Q160 33 180 17Q200 33 234 36Q284 34 290 71Q340 78 338 120V230Z"
        fill="night"
      />
      <Line d="M180 18V70M86 50V100M274 50V100" color="gold" />
      <Oval x={180} y={112} r={62} fill="purple" isFlat />
      <PaperLantern x={180} y={110} scale={1.25} />
      <GlassLantern x={86} y={144} />
      <GlassLantern x={274} y={144} color="rose" />
      <Sparkle x={124} y={60} scale={0.8} color="gold" />
      <Sparkle x={238} y={58} scale={0.8} color="gold" />
      <Star x={42} y={128} scale={0.8} />
      <Star x={318} y={128} scale={0.8} />
      <Dots
        points="56,96 304,96 40,186 320,186 132,186 228,186 150,206 212,204"
        color="white"
        size={3}
      />
      <Pond y={222} />
      <Lotus x={42} y={250} />
      <Lotus x={318} y={250} />
      <OilLamp x={112} y={240} color="lime" />
      <OilLamp x={248} y={240} color="violet" />
      <OilLamp x={180} y={262} scale={1.3} color="coral" />
    </>
  );
}

function Note(): ReactNode {
  return (
    <>
      <Pond y={84} />
      <OilLamp x={76} y={98} color="purple" />
      <Lotus x={180} y={100} scale={1.7} />
      <OilLamp x={284} y={98} color="coral" />
      <Sparkle x={122} y={36} color="gold" />
      <Sparkle x={240} y={30} color="gold" />
    </>
  );
}

function Gift(): ReactNode {
  return (
    <>
      <Box x={-4} y={96} width={368} height={30} fill="night" />
      <Line d={`M0 108${'l10 6l10-6'.repeat(18)}`} color="gold" />
      <Present x={180} y={100} scale={1.4} color="red" />
      <GlassLantern x={108} y={68} scale={0.92} />
      <GlassLantern x={252} y={68} scale={0.92} color="purple" />
      <OilLamp x={44} y={100} scale={0.85} />
      <OilLamp x={316} y={100} scale={0.85} color="lime" />
    </>
  );
}

export const lanternsScenes = { Header, Cover, Note, Gift };
