import { useEffect, useRef, useState } from 'react';

import { SheetContext, type SheetControlProps } from '@/components/ui/Sheet';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { LocalMedia } from '@/store/slices/uploads';

export interface CaptureSheetProps extends SheetControlProps {
  /** The sheet closes when this resolves. If it rejects, the sheet keeps the media. */
  onCapture: (media: LocalMedia) => unknown;
}

export interface CaptureSubmission {
  /** If the sheet is open, passes the media to `onCapture` and closes it. Never rejects. */
  submit: (media: LocalMedia | Promise<LocalMedia>) => Promise<void>;
  /** Stays true while the sheet closes, so that the media cannot be submitted twice. */
  isSubmitting: boolean;
  errorMessage: string | null;
}

/** The caller must be a child of the sheet. */
export function useCaptureSubmission({ onCapture, onClose }: CaptureSheetProps): CaptureSubmission {
  const [status, setStatus] = useState<'idle' | 'submitting' | 'failed'>('idle');
  const isSheetOpenRef = useRequiredContext(SheetContext, 'SheetContext');
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  /** The user can close the sheet while a large file is being converted or copied. */
  function isCancelled(): boolean {
    return !isMountedRef.current || !isSheetOpenRef.current;
  }

  async function submitMedia(media: LocalMedia | Promise<LocalMedia>): Promise<void> {
    if (isCancelled()) {
      return;
    }
    setStatus('submitting');
    try {
      await onCapture(await media);
      if (!isCancelled()) {
        onClose();
      }
    } catch {
      setStatus('failed');
    }
  }

  return {
    submit: submitMedia,
    isSubmitting: status === 'submitting',
    errorMessage:
      status === 'failed'
        ? 'We couldn’t save that. Check that your phone has free space, then try again.'
        : null,
  };
}
