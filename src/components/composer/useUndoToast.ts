import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { toast } from 'sonner-native';

const UNDO_DURATION_MS = 8000;

/** Only the latest removal can be undone, and only while the screen has the focus. */
export function useUndoToast(): (message: string, undo: () => void) => void {
  const toastIdRef = useRef<string | number>(null);
  const dismissToast = useCallback(() => {
    if (toastIdRef.current !== null) {
      toast.dismiss(toastIdRef.current);
      toastIdRef.current = null;
    }
  }, []);
  useFocusEffect(useCallback(() => dismissToast, [dismissToast]));

  return (message, undo) => {
    dismissToast();
    const toastId = toast(message, {
      duration: UNDO_DURATION_MS,
      action: {
        label: 'Undo',
        onClick() {
          // A dismissed toast can still be pressed during its exit animation.
          if (toastIdRef.current === toastId) {
            dismissToast();
            undo();
          }
        },
      },
    });
    toastIdRef.current = toastId;
  };
}
