import type { ReactElement } from 'react';

/** The illustrations above and below a page's blocks. Constant elements never render again. */
export interface Artwork {
  header: ReactElement;
  footer: ReactElement;
}

const ARTWORK_BY_ID = new Map<string, Artwork>();

/** Returns undefined for an id that a newer version of the app stored. */
export function findArtwork(artworkId: string | null | undefined): Artwork | undefined {
  return artworkId ? ARTWORK_BY_ID.get(artworkId) : undefined;
}
