import { Camera, type CameraType, CameraView } from 'expo-camera';
import { type ComponentType, type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { LocalMedia } from '@/store/slices/uploads';

import type { PermissionService } from './permissions';
import { convertPhoto } from './photos';

// recordAsync reports no size. The server measures the real one for the recipient.
const PORTRAIT_720P_SIZE = { width: 720, height: 1280 };

export type CameraMediaKind = 'photo' | 'video';

export interface ViewfinderHandle {
  takePhoto(): Promise<LocalMedia>;
  /** Resolves after `stopRecording`, or when `maxSeconds` have been recorded. */
  recordVideo(maxSeconds: number): Promise<LocalMedia>;
  stopRecording(): void;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  kind: CameraMediaKind;
  facing: CameraType;
  onReady: () => void;
  onError: () => void;
}

export interface CameraService extends PermissionService {
  /** The live camera image. It fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

function Viewfinder({ ref, kind, facing, onReady, onError }: ViewfinderProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraRef.current?.takePictureAsync();
      if (!picture) {
        throw new Error('takePictureAsync returned no picture.');
      }
      return convertPhoto(picture.uri);
    },

    async recordVideo(maxSeconds) {
      const startTime = Date.now();
      const video = await cameraRef.current?.recordAsync({ maxDuration: maxSeconds });
      if (!video) {
        throw new Error('recordAsync returned no video.');
      }
      return {
        ...PORTRAIT_720P_SIZE,
        kind: 'video',
        uri: video.uri,
        contentType: video.uri.endsWith('.mov') ? 'video/quicktime' : 'video/mp4',
        durationS: Math.min(maxSeconds, (Date.now() - startTime) / 1000),
      };
    },

    stopRecording: () => cameraRef.current?.stopRecording(),
  }));

  return (
    <CameraView
      ref={cameraRef}
      mode={kind === 'video' ? 'video' : 'picture'}
      facing={facing}
      videoQuality="720p"
      responsiveOrientationWhenOrientationLocked={kind === 'photo'}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const deviceCamera: CameraService = {
  getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
  Viewfinder,
};
