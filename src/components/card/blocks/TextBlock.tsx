import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Block } from '@/store/api/generated';

import { type PageMode, TEXT_STYLE_VARIANTS } from '../cardContent';

interface Props {
  block: Block;
  mode: PageMode;
}

export function TextBlock({ block, mode }: Props): ReactNode {
  const textStyle = block.textStyle ?? 'body';
  return (
    <Text
      variant={TEXT_STYLE_VARIANTS[textStyle]}
      align="center"
      allowFontScaling={mode !== 'thumbnail'}
      style={textStyle === 'body' && styles.body}
    >
      {block.text}
    </Text>
  );
}

const styles = StyleSheet.create({
  body: { fontSize: 18, lineHeight: 26 },
});
