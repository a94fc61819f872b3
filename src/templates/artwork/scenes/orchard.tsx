import type { ReactNode } from 'react';

import { Grass, Leaf, Tree } from '../motifs/landscape';
import { Face, Heart } from '../motifs/ornaments';
import { Bird, Butterfly, Cloud, Sun } from '../motifs/sky';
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
      <Tube d="M-4 34Q50 50 112 38" color="brown" width={3} />
      <Leaf x={20} y={38} rotate={30} scale={0.9} color="pine" />
      <Leaf x={110} y={38} rotate={70} scale={0.9} />
      <Leaf x={88} y={41} rotate={30} scale={0.75} color="pine" />
      <Bird x={62} y={41} color="coral" />
      <Heart x={176} y={28} scale={0.75} rotate={-12} color="rose" />
      <Leaf x={216} y={36} rotate={60} scale={0.65} />
      <Cloud x={306} y={34} />
    </>
  );
}

function WateringCan(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Tube d="M-20-34C-46-40-44-6-22-10" color="violet" width={4} />
      <Shape d="M20-20L44-42L48-38L22-6Z" fill="violet" />
      <Shape d="M40-42L48-54L58-42L46-36Z" fill="gold" />
      <Shape d="M-19-42H19L23 0H-23Z" fill="violet" />
      <Heart y={-20} color="white" />
    </Group>
  );
}

function Seedling({ color, ...transform }: MotifProps): ReactNode {
  return (
    <Group {...transform}>
      <Line d="M0-4V-34" />
      <Leaf y={-12} rotate={-58} scale={0.7} color="pine" />
      <Leaf y={-16} rotate={58} scale={0.7} color="lime" />
      <Heart y={-41} scale={1.1} color={color} />
      <Shape d="M-16 2Q0-14 16 2Z" fill="brown" />
    </Group>
  );
}

function Rabbit(transform: Transform): ReactNode {
  return (
    <Group {...transform}>
      <Oval x={17} y={-8} r={6} fill="white" />
      <Shape d="M-12 0C-20-14-10-30 0-30S20-14 13 0Z" fill="white" />
      <Shape d="M-9-44C-20-76 2-76-2-44ZM2-44C2-78 24-72 9-43Z" fill="white" />
      <Line d="M-6-50l-2-11M7-50l3-10" color="pink" width={3} />
      <Oval y={-35} r={15} ry={13} fill="white" />
      <Face y={-35} scale={0.72} />
      <Line d="M-4 0v-7M4 0v-7" />
    </Group>
  );
}

function Lawn({ y }: Transform): ReactNode {
  return (
    <Group y={y}>
      <Shape d="M-4 14Q180-14 364 14V70H-4Z" fill="leaf" />
      <Grass x={22} y={28} />
      <Grass x={338} y={28} />
    </Group>
  );
}

function Cover(): ReactNode {
  return (
    <>
      <Sun x={42} y={46} />
      <Shape d="M-4 196Q70 160 170 204Q280 156 364 190V260H-4Z" fill="lime" />
      <Tube d="M-4 212H364" color="white" width={4} />
      <Shape d={`M6 240${'v-40l6-7l6 7v40Zm28 0'.repeat(13)}`} fill="white" />
      <Lawn y={224} />
      <Shape
        d="M112 152C72 152 68 104 94 92C82 56 116 32 142 42C154 6 210 6 222 42C252 32 282 60 268 92C296 108 286 154 248 152C232 176 198 170 180 160C160 172 128 174 112 152Z"
        fill="pine"
      />
      <Shape
        d="M154 246Q170 232 168 176Q164 152 140 136l5-6q20 10 29 24V118h11v32q12-16 30-22l4 7Q194 150 193 176Q192 232 208 246Q180 251 154 246Z"
        fill="tan"
      />
      <Face x={180.5} y={196} scale={0.68} isAsleep />
      <Heart x={182} y={52} scale={1.7} color="rose" />
      <Heart x={130} y={76} scale={1.5} rotate={-14} color="gold" />
      <Heart x={234} y={76} scale={1.5} rotate={14} color="white" />
      <Heart x={180} y={96} scale={1.3} />
      <Heart x={108} y={122} scale={1.4} rotate={-10} color="pink" />
      <Heart x={252} y={122} scale={1.4} rotate={10} color="coral" />
      <Line
        d="M142 106q6 6 12 0M206 108q6 6 12 0M148 56q5 5 10 0M206 58q5 5 10 0M126 148q5 5 10 0M222 150q5 5 10 0"
        color="mint"
        width={2}
      />
      <WateringCan x={58} y={264} />
      <Dots points="122,226 130,234 120,238" color="sea" />
      <Seedling x={130} y={272} scale={0.62} />
      <Seedling x={238} y={268} scale={0.9} color="rose" />
      <Rabbit x={296} y={264} />
      <Butterfly x={322} y={92} rotate={16} color="gold" />
    </>
  );
}

function Note(): ReactNode {
  return (
    <>
      <Lawn y={88} />
      <WateringCan x={66} y={104} scale={0.9} />
      <Dots points="124,68 132,76 122,80" color="sea" />
      <Seedling x={148} y={104} scale={0.65} color="gold" />
      <Seedling x={208} y={104} scale={1.1} color="rose" />
      <Seedling x={284} y={106} scale={1.7} />
    </>
  );
}

function Gift(): ReactNode {
  return (
    <>
      <Lawn y={88} />
      <Heart x={182} y={30} scale={1.9} />
      <Heart x={156} y={46} scale={1.7} rotate={-20} color="gold" />
      <Heart x={208} y={46} scale={1.7} rotate={20} color="rose" />
      <Tube d="M104 54L140 66M152 84l-6 20" color="brown" width={3} />
      <Shape d="M130 54H236L214 88H148Z" fill="sea" />
      <Oval x={210} y={93} r={13} fill="white" />
      <Dots points="210,93" size={6} />
      <Rabbit x={84} y={104} isMirrored />
      <Tree x={296} y={100} scale={1.6} />
    </>
  );
}

export const orchardScenes = { Header, Cover, Note, Gift };
