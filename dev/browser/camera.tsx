import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import { type CameraService, deviceCamera, type ViewfinderProps } from '@/services/camera';

import { createBrowserPermission } from './permissions';

/** expo-camera takes photos in a browser, but does not record there. */
function VideoViewfinder({ ref, onReady, onError }: ViewfinderProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const recorderRef = useRef<MediaRecorder>(null);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    const video = videoRef.current!;
    const pendingStream = navigator.mediaDevices.getUserMedia({ video: true, audio: true }).then(
      (stream) => (video.srcObject = stream),
      () => handleError(),
    );
    return () => {
      void pendingStream.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
    };
  }, []);

  useImperativeHandle(ref, () => ({
    takePhoto: () => Promise.reject(new Error('takePhoto requires kind="photo".')),

    async recordVideo(maxSeconds) {
      const { srcObject, videoWidth: width, videoHeight: height } = videoRef.current!;
      const recorder = new MediaRecorder(srcObject as MediaStream);
      const startTime = Date.now();
      const timeout = setTimeout(() => recorder.stop(), maxSeconds * 1000);
      recorderRef.current = recorder;
      recorder.start();
      const { data } = await new Promise<BlobEvent>((resolve) => {
        recorder.ondataavailable = resolve;
      });
      clearTimeout(timeout);
      const uri = URL.createObjectURL(data);
      const durationS = (Date.now() - startTime) / 1000;
      return { kind: 'video', contentType: 'video/webm', uri, width, height, durationS };
    },

    stopRecording: () => recorderRef.current?.stop(),
  }));

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      onPlaying={onReady}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}

function Viewfinder(props: ViewfinderProps): ReactNode {
  return props.kind === 'video' ? (
    <VideoViewfinder {...props} />
  ) : (
    <deviceCamera.Viewfinder {...props} />
  );
}

export const browserCamera: CameraService = { ...createBrowserPermission('camera'), Viewfinder };
