import type { ReactNode } from 'react';

import { BLOCK_ICONS } from '@/components/card/cardContent';
import type { BlockType } from '@/store/api/generated';
import type { Tint } from '@/theme';

import { Toolbar, ToolbarButton } from './Toolbar';

const TOOLS: { type: BlockType; label: string; 'aria-label': string; tint: Tint }[] = [
  { type: 'text', label: 'Text', 'aria-label': 'Add text', tint: 'tintYellow' },
  { type: 'photo', label: 'Photo', 'aria-label': 'Add photo', tint: 'tintGreen' },
  { type: 'video', label: 'Video', 'aria-label': 'Add video', tint: 'tintBlue' },
  { type: 'audio', label: 'Audio', 'aria-label': 'Add audio', tint: 'tintOrange' },
  { type: 'drawing', label: 'Draw', 'aria-label': 'Add drawing', tint: 'tintViolet' },
  { type: 'gif', label: 'GIF', 'aria-label': 'Add GIF', tint: 'tintIndigo' },
];

export function AddBlockToolbar({ onAdd }: { onAdd: (type: BlockType) => void }): ReactNode {
  return (
    <Toolbar label="Add to this page">
      {TOOLS.map(({ type, ...tool }) => (
        <ToolbarButton key={type} {...tool} icon={BLOCK_ICONS[type]} onPress={() => onAdd(type)} />
      ))}
    </Toolbar>
  );
}
