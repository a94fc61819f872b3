import type { ReactNode } from 'react';

import { BLOCK_LABELS } from '@/components/card/cardContent';
import type { DraftBlock } from '@/store/slices/drafts';

import { Toolbar, ToolbarButton } from './Toolbar';
import type { CardEditor } from './useCardEditor';

interface Props {
  block: DraftBlock;
  editor: CardEditor;
  onEdit: (block: DraftBlock) => void;
  onDeselect: () => void;
}

export function SelectionToolbar({ block, editor, onEdit, onDeselect }: Props): ReactNode {
  const { blocks } = editor.page;
  const isReplacedWhole = Boolean(block.mediaId) && block.type !== 'drawing';

  return (
    <Toolbar label={`${BLOCK_LABELS[block.type]} options`}>
      <ToolbarButton
        icon={isReplacedWhole ? 'swap-horizontal' : 'create-outline'}
        tint="tintYellow"
        label={isReplacedWhole ? 'Replace' : 'Edit'}
        onPress={() => onEdit(block)}
      />
      <ToolbarButton
        icon="arrow-up"
        tint="tintBlue"
        label="Up"
        aria-label="Move up"
        disabled={block === blocks[0]}
        onPress={() => editor.moveBlock(block.id, -1)}
      />
      <ToolbarButton
        icon="arrow-down"
        tint="tintBlue"
        label="Down"
        aria-label="Move down"
        disabled={block === blocks.at(-1)}
        onPress={() => editor.moveBlock(block.id, 1)}
      />
      <ToolbarButton
        icon="trash-outline"
        tint="tintOrange"
        label="Remove"
        onPress={() => editor.removeBlock(block.id)}
      />
      <ToolbarButton icon="checkmark" tint="tintGreen" label="Done" onPress={onDeselect} />
    </Toolbar>
  );
}
