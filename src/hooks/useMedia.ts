import { useEffect, useMemo, useState } from 'react';

import { useServices } from '@/services/ServicesContext';
import type { MediaSource } from '@/services/mediaSources';
import { useSession } from '@/session/SessionContext';
import type { MediaKind, MediaPublic } from '@/store/api/generated';
import { getServerSource } from '@/store/api/media';
import { useAppSelector } from '@/store/hooks';
import { selectDraftMedia } from '@/store/slices/drafts';
import { selectUpload } from '@/store/slices/uploads';

import { useLocalFileUri } from './useLocalFileUri';

/** Each source keeps its identity between renders. */
export interface ResolvedMedia {
  /** For audio and video on the server, null in the first render. */
  source: MediaSource | null;
  /** An image source. Null for audio, and for a video until its upload is done. */
  thumbnailSource: MediaSource | null;
  width: number | null;
  height: number | null;
  durationS: number | null;
  waveform: number[] | null;
}

/** iOS players choose a decoder by the URL's extension. */
const PLAYER_EXTENSIONS: Partial<Record<MediaKind, string>> = { audio: 'm4a', video: 'mp4' };

function useFileSource(mediaId: string): MediaSource | null {
  const uri = useLocalFileUri(mediaId);
  return useMemo(() => (uri ? { uri } : null), [uri]);
}

function useServerSource(path: string): MediaSource {
  const services = useServices();
  const { session } = useSession();
  return useMemo(() => getServerSource({ services, session }, path), [services, session, path]);
}

function usePlayerSource(source: MediaSource | null): MediaSource | null {
  const { mediaSources } = useServices();
  const [result, setResult] = useState<{ source: MediaSource; playerSource: MediaSource }>();

  useEffect(() => {
    let isCurrent = true;
    if (source) {
      mediaSources
        .getPlayerSource(source)
        .then((playerSource) => isCurrent && setResult({ source, playerSource }));
    }
    return () => {
      isCurrent = false;
    };
  }, [mediaSources, source]);

  return result?.source === source ? result.playerSource : null;
}

/** Prefers the file on this phone to the server's. A draft's media needs no `serverMedia`. */
export function useMedia(mediaId: string, serverMedia?: MediaPublic | null): ResolvedMedia {
  const upload = useAppSelector((state) => selectUpload(state, mediaId));
  const draftMedia = useAppSelector((state) => selectDraftMedia(state, mediaId));
  const media = serverMedia ?? upload ?? draftMedia;
  const playerExtension = media && PLAYER_EXTENSIONS[media.kind];

  const fileSource = useFileSource(mediaId);
  const serverSource = useServerSource(playerExtension ? `${mediaId}.${playerExtension}` : mediaId);
  const serverThumbnail = useServerSource(`${mediaId}/thumbnail`);
  const playerSource = usePlayerSource(playerExtension && !fileSource ? serverSource : null);

  const properties = {
    width: media?.width ?? null,
    height: media?.height ?? null,
    durationS: media?.durationS ?? null,
    waveform: media?.waveform ?? null,
  };
  if (!playerExtension) {
    return {
      ...properties,
      source: fileSource ?? serverSource,
      thumbnailSource: fileSource ?? serverThumbnail,
    };
  }
  const hasPoster = media.kind === 'video' && (upload?.state ?? 'done') === 'done';
  return {
    ...properties,
    source: fileSource ?? playerSource,
    thumbnailSource: hasPoster ? serverThumbnail : null,
  };
}
