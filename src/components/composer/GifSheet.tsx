import type { ReactNode } from 'react';

import { LibrarySource } from '@/components/capture/LibrarySource';
import {
  type CaptureSheetProps,
  useCaptureSubmission,
} from '@/components/capture/useCaptureSubmission';
import { ErrorText } from '@/components/ui/ErrorText';
import { Sheet } from '@/components/ui/Sheet';

export function GifSheet(props: CaptureSheetProps): ReactNode {
  const submission = useCaptureSubmission(props);
  return (
    <Sheet {...props} title="Add a GIF">
      <LibrarySource kind="gif" submission={submission} />
      <ErrorText message={submission.errorMessage} />
    </Sheet>
  );
}
