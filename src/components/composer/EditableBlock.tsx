import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { CardBlock } from '@/components/card/blocks/CardBlock';
import { BLOCK_LABELS } from '@/components/card/cardContent';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import type { DraftBlock } from '@/store/slices/drafts';
import { createStyles, MIN_TOUCH_SIZE, radii } from '@/theme';
import { isBlockFilled } from '@/utils/pageContent';

import { BlockUploadStatus } from './BlockUploadStatus';

interface Props {
  block: DraftBlock;
  isSelected: boolean;
  onSelect: (blockId: string | null) => void;
  onEdit: (block: DraftBlock) => void;
  /** Reports the vertical position of the block when it changes while the block is selected. */
  onMove: (y: number) => void;
}

/**
 * A tap selects text or a picture. It opens the editor of a prompt and starts a player, so those
 * blocks have a corner button that selects them.
 */
export const EditableBlock = memo(function EditableBlock({
  block,
  isSelected,
  onSelect,
  onEdit,
  onMove,
}: Props): ReactNode {
  const styles = useStyles();
  const label = BLOCK_LABELS[block.type];
  const isPrompt = !isBlockFilled(block);
  const isPlayer = !isPrompt && (block.type === 'audio' || block.type === 'video');
  const opensEditor = isPrompt || (isSelected && block.type === 'text');
  const content = <CardBlock block={block} mode="edit" />;

  function toggleSelection(): void {
    onSelect(isSelected ? null : block.id);
  }

  return (
    <View onLayout={({ nativeEvent }) => isSelected && onMove(nativeEvent.layout.y)}>
      {isSelected && <View style={styles.selection} />}
      {block.mediaId && (
        <BlockUploadStatus mediaId={block.mediaId} onReplace={() => onEdit(block)} />
      )}
      {isPlayer ? (
        content
      ) : (
        <Touchable
          aria-label={(isPrompt ? block.prompt : block.text) ?? label}
          aria-selected={isSelected}
          accessibilityHint={opensEditor ? 'Opens the editor' : 'Shows options below the page'}
          onPress={opensEditor ? () => onEdit(block) : toggleSelection}
          style={styles.target}
        >
          {content}
        </Touchable>
      )}
      {(isPrompt || isPlayer) && (
        <Touchable
          aria-label={`${label} options`}
          aria-selected={isSelected}
          onPress={toggleSelection}
          style={styles.cornerButton}
        >
          <IconTile icon="ellipsis-horizontal" size={26} tiltDegrees={4} />
        </Touchable>
      )}
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  selection: {
    position: 'absolute',
    inset: -6,
    borderWidth: 2,
    borderColor: colors.brand,
    borderRadius: radii.card,
    backgroundColor: `${colors.surface}59`,
  },
  cornerButton: {
    position: 'absolute',
    top: -20,
    right: -18,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
