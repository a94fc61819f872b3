import type { PickedFile } from '@/services/mediaLibrary';

import { formatDuration } from './dates';

export const MAX_VIDEO_SECONDS = 60;
export const MAX_AUDIO_SECONDS = 120;

const MAX_VIDEO_MEGABYTES = 250;
const MAX_GIF_MEGABYTES = 20;
const BYTES_PER_MEGABYTE = 1_000_000;
// The server's allowance for encoder padding.
const DURATION_TOLERANCE_SECONDS = 0.5;

/** Returns why the server would refuse `file`, in the user's words, or null if it is acceptable. */
export function getFileRefusal({ media, byteCount = 0 }: PickedFile): string | null {
  const { kind, contentType, durationS = 0 } = media;
  const megabytes = Math.ceil(byteCount / BYTES_PER_MEGABYTE);

  if (kind === 'video' && durationS > MAX_VIDEO_SECONDS + DURATION_TOLERANCE_SECONDS) {
    return `That video lasts ${formatDuration(durationS)}, and the limit is ${MAX_VIDEO_SECONDS} seconds. Trim it or choose another.`;
  }
  if (kind === 'video' && megabytes > MAX_VIDEO_MEGABYTES) {
    return `That video is ${megabytes} MB, and the limit is ${MAX_VIDEO_MEGABYTES} MB. Trim it or choose another.`;
  }
  if (kind === 'gif' && contentType !== 'image/gif') {
    return 'That picture isn’t a GIF. Choose another, or add it as a photo.';
  }
  if (kind === 'gif' && megabytes > MAX_GIF_MEGABYTES) {
    return `That GIF is ${megabytes} MB, and the limit is ${MAX_GIF_MEGABYTES} MB. Choose a smaller one.`;
  }
  return null;
}
