import { useState } from 'react';

import type { SheetControlProps } from '@/components/ui/Sheet';

interface SheetState {
  open: () => void;
  close: () => void;
  /** To spread onto the sheet component. */
  props: SheetControlProps;
}

export function useSheet(): SheetState {
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  return { open: () => setIsOpen(true), close, props: { isOpen, onClose: close } };
}
