import { type ReactNode, useState } from 'react';

import { EditorSheet } from '@/components/sheets/EditorSheet';
import { ErrorText } from '@/components/ui/ErrorText';
import type { CameraMediaKind } from '@/services/camera';
import type { LocalMedia } from '@/store/slices/uploads';

import { CameraCapture } from './CameraCapture';
import { CameraReview } from './CameraReview';
import { CameraSource } from './CameraSource';
import { LibrarySource } from './LibrarySource';
import { type CaptureSheetProps, useCaptureSubmission } from './useCaptureSubmission';

interface Props extends CaptureSheetProps {
  kind: CameraMediaKind;
  title?: string;
  /** The label of the button that accepts what the camera captured. */
  confirmLabel?: string;
}

/** Gets one photo, as a JPEG, or one video from the library or the camera. */
export function MediaCaptureSheet(props: Props): ReactNode {
  const { kind, title = `Add a ${kind}` } = props;
  return (
    <EditorSheet {...props} title={title} discardTitle={`Discard this ${kind}?`}>
      <MediaCapture {...props} />
    </EditorSheet>
  );
}

function MediaCapture({ kind, confirmLabel = `Use ${kind}`, ...sheetProps }: Props): ReactNode {
  const submission = useCaptureSubmission(sheetProps);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [cameraMedia, setCameraMedia] = useState<LocalMedia | null>(null);

  if (cameraMedia) {
    return (
      <CameraReview
        media={cameraMedia}
        confirmLabel={confirmLabel}
        submission={submission}
        onRetake={() => setCameraMedia(null)}
      />
    );
  }
  if (isCameraOpen) {
    return <CameraCapture kind={kind} onCapture={setCameraMedia} />;
  }
  return (
    <>
      <LibrarySource kind={kind} submission={submission} />
      <ErrorText message={submission.errorMessage} />
      <CameraSource kind={kind} onOpen={() => setIsCameraOpen(true)} />
    </>
  );
}
