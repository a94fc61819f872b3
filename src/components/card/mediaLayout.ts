const DEFAULT_ASPECT_RATIO = 4 / 3;
// Only a panorama or a scrolling screenshot is outside this range, and is cropped to it.
const MIN_ASPECT_RATIO = 0.42;
const MAX_ASPECT_RATIO = 2.6;
// The tallest media on a page, as a multiple of the page's content width.
const MAX_RELATIVE_HEIGHT = 1.2;

export interface MediaSize {
  width?: number | null;
  height?: number | null;
}

export function getAspectRatio({ width, height }: MediaSize): number {
  if (!width || !height) {
    return DEFAULT_ASPECT_RATIO;
  }
  return Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, width / height));
}

/** Returns the width of media on a page. Portrait media is narrower, so that it fits whole. */
export function getWidthOnPage(size: MediaSize): `${number}%` {
  return `${Math.round(100 * Math.min(1, getAspectRatio(size) * MAX_RELATIVE_HEIGHT))}%`;
}
