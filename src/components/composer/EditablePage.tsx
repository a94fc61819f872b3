import {
  type ComponentRef,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
} from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { CardPageView } from '@/components/card/CardPageView';
import type { DraftBlock, DraftPage } from '@/store/slices/drafts';
import { spacing } from '@/theme';

import { EditableBlock } from './EditableBlock';

interface Props extends PropsWithChildren {
  page: DraftPage;
  selectedBlockId: string | null;
  onSelectBlock: (blockId: string | null) => void;
  onEditBlock: (block: DraftBlock) => void;
}

/** Scrolls to a block that is appended or moved. Needs `key={page.id}`. */
export function EditablePage({
  page,
  selectedBlockId,
  onSelectBlock,
  onEditBlock,
  children,
}: Props): ReactNode {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const previousBlocksRef = useRef(page.blocks);
  const animated = !useReducedMotion();

  useEffect(() => {
    const lastBlockId = page.blocks.at(-1)?.id;
    if (lastBlockId && !previousBlocksRef.current.some(({ id }) => id === lastBlockId)) {
      // The native content size includes the new block in the next frame.
      requestAnimationFrame(() => scrollRef.current?.scrollToEnd({ animated }));
    }
    previousBlocksRef.current = page.blocks;
  }, [page.blocks, animated]);

  const scrollToBlock = useCallback(
    (y: number) => scrollRef.current?.scrollTo({ y: y - spacing.xl, animated }),
    [animated],
  );

  return (
    <CardPageView
      page={page}
      mode="edit"
      scrollRef={scrollRef}
      renderBlock={(block) => (
        <EditableBlock
          block={block}
          isSelected={block.id === selectedBlockId}
          onSelect={onSelectBlock}
          onEdit={onEditBlock}
          onMove={scrollToBlock}
        />
      )}
    >
      {children}
    </CardPageView>
  );
}
