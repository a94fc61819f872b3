import type { ReactNode } from 'react';

import { stopPlayback } from '@/components/card/playback';
import { Notice } from '@/components/ui/Notice';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { usePermission } from '@/hooks/usePermission';
import { useServices } from '@/services/ServicesContext';
import type { CameraMediaKind } from '@/services/camera';

interface Props {
  kind: CameraMediaKind;
  /** Called once the permissions that `kind` needs are granted. */
  onOpen: () => void;
}

/** The camera option, or a link to Settings if a permission that it needs is denied. */
export function CameraSource({ kind, onOpen }: Props): ReactNode {
  const services = useServices();
  const camera = usePermission(services.camera);
  const microphone = usePermission(services.microphone);
  const isVideo = kind === 'video';
  const icon = isVideo ? 'videocam-outline' : 'camera-outline';
  const title = isVideo ? 'Record a video' : 'Take a photo';
  const purpose = title.toLowerCase();

  async function requestCamera(): Promise<void> {
    for (const permission of isVideo ? [camera, microphone] : [camera]) {
      if ((await permission.request()) !== 'granted') {
        return;
      }
    }
    stopPlayback();
    onOpen();
  }

  if (camera.status === 'denied') {
    return <PermissionNotice icon={icon} title="Camera access is off" purpose={purpose} />;
  }
  if (isVideo && microphone.status === 'denied') {
    return (
      <PermissionNotice icon="mic-off-outline" title="Microphone access is off" purpose={purpose} />
    );
  }
  return (
    <Notice
      icon={icon}
      tint="tintBlue"
      title={title}
      subtitle="Right now, with your camera"
      onPress={requestCamera}
    />
  );
}
