import type { ComponentType, ReactElement } from 'react';

import { getArtworkId, type TemplateId } from '../types';
import { Canvas } from './primitives';
import { bouquetScenes } from './scenes/bouquet';
import { cafeScenes } from './scenes/cafe';
import { cakeScenes } from './scenes/cake';
import { dachshundScenes } from './scenes/dachshund';
import { fireworksScenes } from './scenes/fireworks';
import { globeScenes } from './scenes/globe';
import { hotAirBalloonScenes } from './scenes/hotAirBalloon';
import { lanternsScenes } from './scenes/lanterns';
import { moonScenes } from './scenes/moon';
import { mugsScenes } from './scenes/mugs';
import { orchardScenes } from './scenes/orchard';
import { seasideScenes } from './scenes/seaside';
import { spaceScenes } from './scenes/space';
import { winterScenes } from './scenes/winter';

const HEADER_HEIGHT = 56;
const COVER_HEIGHT = 280;
const FOOTER_HEIGHT = 120;

/** The illustrations above and below a page's blocks. Constant elements never render again. */
export interface Artwork {
  header: ReactElement;
  footer: ReactElement;
}

/** `Header` is at the top of each of a template's pages, and one of the others at the bottom. */
type Scenes = Record<'Header' | 'Cover' | 'Note' | 'Gift', ComponentType>;

const SCENES: Record<TemplateId, Scenes> = {
  'make-a-wish': cakeScenes,
  'party-animal': dachshundScenes,
  'thanks-a-bunch': bouquetScenes,
  'you-are-a-star': spaceScenes,
  'wish-you-were-here': seasideScenes,
  'same-moon': moonScenes,
  'merry-and-bright': winterScenes,
  'new-year': fireworksScenes,
  'light-and-joy': lanternsScenes,
  'good-things-grow': orchardScenes,
  'world-of-good': globeScenes,
  'my-treat': cafeScenes,
  'little-lift': hotAirBalloonScenes,
  'better-together': mugsScenes,
};

function drawScene(Scene: ComponentType, height: number): ReactElement {
  return (
    <Canvas height={height}>
      <Scene />
    </Canvas>
  );
}

const ARTWORK_BY_ID = new Map<string, Artwork>(
  Object.entries(SCENES).flatMap(([templateId, { Header, Cover, Note, Gift }]) => {
    const header = drawScene(Header, HEADER_HEIGHT);
    return [
      [getArtworkId(templateId, 'cover'), { header, footer: drawScene(Cover, COVER_HEIGHT) }],
      [getArtworkId(templateId, 'note'), { header, footer: drawScene(Note, FOOTER_HEIGHT) }],
      [getArtworkId(templateId, 'gift'), { header, footer: drawScene(Gift, FOOTER_HEIGHT) }],
    ];
  }),
);

/** Returns undefined for an id that a newer version of the app stored. */
export function findArtwork(artworkId: string | null | undefined): Artwork | undefined {
  return artworkId ? ARTWORK_BY_ID.get(artworkId) : undefined;
}
