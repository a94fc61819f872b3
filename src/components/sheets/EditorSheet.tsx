import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  type RefObject,
  useEffect,
  useRef,
} from 'react';

import { Sheet, type SheetControlProps } from '@/components/ui/Sheet';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { useSheet } from '@/hooks/useSheet';

import { ConfirmationSheet } from './ConfirmationSheet';

const UnsavedWorkContext = createContext<RefObject<boolean> | null>(null);

/** Tells the enclosing EditorSheet whether closing it would lose work. */
export function useUnsavedWork(hasUnsavedWork: boolean): void {
  const hasUnsavedWorkRef = useRequiredContext(UnsavedWorkContext, 'UnsavedWorkContext');

  useEffect(() => {
    hasUnsavedWorkRef.current = hasUnsavedWork;
    return () => {
      hasUnsavedWorkRef.current = false;
    };
  }, [hasUnsavedWork, hasUnsavedWorkRef]);
}

interface Props extends SheetControlProps, PropsWithChildren {
  title: string;
  discardTitle: string;
  discardMessage?: string;
}

/** A sheet that no gesture dismisses, and that asks before it discards its children's work. */
export function EditorSheet({
  isOpen,
  onClose,
  title,
  discardTitle,
  discardMessage = 'It hasn’t been saved, so you can’t get it back.',
  children,
}: Props): ReactNode {
  const hasUnsavedWorkRef = useRef(false);
  const confirmationSheet = useSheet();

  function requestClose(): void {
    if (hasUnsavedWorkRef.current) {
      confirmationSheet.open();
    } else {
      onClose();
    }
  }

  function discardWork(): void {
    confirmationSheet.close();
    onClose();
  }

  return (
    <>
      <Sheet isOpen={isOpen} onClose={requestClose} title={title} closesByGesture={false}>
        <UnsavedWorkContext value={hasUnsavedWorkRef}>{children}</UnsavedWorkContext>
      </Sheet>
      <ConfirmationSheet
        {...confirmationSheet.props}
        title={discardTitle}
        message={discardMessage}
        confirmLabel="Discard"
        dismissLabel="Keep it"
        isDestructive
        onConfirm={discardWork}
      />
    </>
  );
}
