import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import type { Block } from '@/store/api/generated';

import { type PageMode, TEXT_STYLE_VARIANTS } from '../cardContent';

const REGULAR_SIZES = {
  headline: { fontSize: 30, lineHeight: 36 },
  body: { fontSize: 18, lineHeight: 26 },
  handwriting: { fontSize: 27, lineHeight: 34 },
};

const COMPACT_SIZES = {
  headline: { fontSize: 24, lineHeight: 29 },
  body: { fontSize: 16, lineHeight: 22 },
  handwriting: { fontSize: 22, lineHeight: 28 },
};

interface Props {
  block: Block;
  mode: PageMode;
}

export function TextBlock({ block, mode }: Props): ReactNode {
  const isThumbnail = mode === 'thumbnail';
  const sizes = useIsCompactScreen() && !isThumbnail ? COMPACT_SIZES : REGULAR_SIZES;
  const textStyle = block.textStyle ?? 'body';

  return (
    <Text
      variant={TEXT_STYLE_VARIANTS[textStyle]}
      align="center"
      allowFontScaling={!isThumbnail}
      style={sizes[textStyle]}
    >
      {block.text}
    </Text>
  );
}
