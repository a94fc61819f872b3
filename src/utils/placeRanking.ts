import Fuse from 'fuse.js';

import type { PlacePublic } from '@/store/api/generated';

const NO_MATCH_SCORE = 1;

// With these options a score is the share of mistyped characters, wherever the match lies.
const FUSE_OPTIONS = {
  includeScore: true,
  ignoreDiacritics: true,
  ignoreFieldNorm: true,
  ignoreLocation: true,
  threshold: 0.25,
};

/** Returns the score of the place's best field: 0 if it contains `query`, up to 1. */
function scorePlace({ name, kind, city, category }: PlacePublic, query: string): number {
  const [bestMatch] = new Fuse([name, kind, city, category], FUSE_OPTIONS).search(query);
  // Fuse scores an equal field 0 and a containing field 0.001; rounding makes them tie.
  return Number((bestMatch?.score ?? NO_MATCH_SCORE).toFixed(2));
}

/** Returns all `places`, best match first. Equal matches keep their order. */
export function rankPlaces(places: PlacePublic[], query: string): PlacePublic[] {
  return places
    .map((place) => ({ place, score: scorePlace(place, query) }))
    .sort((first, second) => first.score - second.score)
    .map(({ place }) => place);
}
