import { useEffect, useImperativeHandle, useRef } from 'react';

export const PHOTO = {
  kind: 'photo',
  uri: 'file:///cache/photo.jpg',
  contentType: 'image/jpeg',
  width: 2048,
  height: 1536,
} as const;

export const VIDEO = {
  kind: 'video',
  uri: 'file:///cache/video.mp4',
  contentType: 'video/mp4',
  width: 720,
  height: 1280,
  durationS: 12,
} as const;

const GIF = { kind: 'gif', uri: 'file:///cache/party.gif', contentType: 'image/gif' } as const;

export async function pickFakeFile(kind) {
  return { media: { photo: PHOTO, video: VIDEO, gif: GIF }[kind] };
}

export function FakeViewfinder({ ref, onReady }) {
  const resolveRecordingRef = useRef(null);

  useEffect(() => onReady(), [onReady]);
  useImperativeHandle(ref, () => ({
    takePhoto: async () => PHOTO,
    recordVideo: () => new Promise((resolve) => (resolveRecordingRef.current = resolve)),
    stopRecording: () => resolveRecordingRef.current(VIDEO),
  }));
  return null;
}
