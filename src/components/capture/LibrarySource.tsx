import { type ReactNode, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { ErrorText } from '@/components/ui/ErrorText';
import { Notice } from '@/components/ui/Notice';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { usePermission } from '@/hooks/usePermission';
import { useServices } from '@/services/ServicesContext';
import type { LibraryMediaKind } from '@/services/mediaLibrary';
import { useTheme } from '@/theme';
import { getMessageForCode } from '@/utils/errorMessages';
import { getFileRefusal, MAX_VIDEO_SECONDS } from '@/utils/mediaLimits';

import type { CaptureSubmission } from './useCaptureSubmission';

const HINTS: Record<LibraryMediaKind, string> = {
  photo: 'One you already have',
  video: `Up to ${MAX_VIDEO_SECONDS} seconds`,
  gif: 'A GIF you’ve saved',
};

interface Props {
  kind: LibraryMediaKind;
  submission: CaptureSubmission;
}

/** The "Choose from library" option, or a link to Settings if its permission is denied. */
export function LibrarySource({ kind, submission }: Props): ReactNode {
  const { colors } = useTheme();
  const { mediaLibrary } = useServices();
  const permission = usePermission(mediaLibrary);
  const [isPicking, setIsPicking] = useState(false);
  const [refusal, setRefusal] = useState<string | null>(null);
  const isBusy = isPicking || submission.isSubmitting;

  async function pickFile(): Promise<void> {
    if ((await permission.request()) !== 'granted') {
      return;
    }
    setIsPicking(true);
    try {
      const file = await mediaLibrary.pickFile(kind);
      const fileRefusal = file && getFileRefusal(file);
      setRefusal(fileRefusal);
      if (file && !fileRefusal) {
        await submission.submit(file.media);
      }
    } catch {
      setRefusal(getMessageForCode('media_unsupported'));
    }
    setIsPicking(false);
  }

  if (permission.status === 'denied') {
    return (
      <PermissionNotice
        icon="images-outline"
        title="Photo access is off"
        purpose="choose from your library"
      />
    );
  }
  return (
    <>
      <Notice
        icon="images-outline"
        tint="tintGreen"
        title="Choose from library"
        subtitle={isBusy ? 'Getting it ready…' : HINTS[kind]}
        action={isBusy && <ActivityIndicator color={colors.text} />}
        onPress={isBusy ? undefined : () => void pickFile()}
      />
      <ErrorText message={refusal} />
    </>
  );
}
