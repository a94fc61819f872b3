import { type ComponentRef, type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { THUMBNAIL_ASPECT_RATIO } from '@/components/card/PageThumbnail';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { createStyles, MIN_TOUCH_SIZE, SCREEN_MARGIN, spacing } from '@/theme';

import { PageTab } from './PageTab';
import type { CardEditor } from './useCardEditor';

const REGULAR_TAB_WIDTH = 54;
const TAB_GAP = 10;

interface Props {
  editor: CardEditor;
  onUseTemplate: () => void;
}

export function PageStrip({ editor, onUseTemplate }: Props): ReactNode {
  const styles = useStyles();
  const { pages, pageIndex } = editor;
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [contentWidth, setContentWidth] = useState(0);
  const animated = !useReducedMotion();
  const tabWidth = useIsCompactScreen() ? MIN_TOUCH_SIZE : REGULAR_TAB_WIDTH;

  // Shows the selected page with its neighbours. A new page is in range once contentWidth grows.
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, pageIndex - 1) * (tabWidth + TAB_GAP), animated });
  }, [pageIndex, tabWidth, contentWidth, animated]);

  return (
    <View style={styles.strip}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={(width) => setContentWidth(width)}
        contentContainerStyle={styles.content}
      >
        <View role="tablist" aria-label="Pages" style={styles.tabs}>
          {pages.map((page, index) => (
            <PageTab
              key={page.id}
              page={page}
              index={index}
              width={tabWidth}
              isSelected={index === pageIndex}
              onSelect={editor.selectPage}
            />
          ))}
        </View>
        <Touchable
          aria-label="Add page"
          onPress={editor.addPage}
          style={[styles.addButton, { width: tabWidth, height: tabWidth / THUMBNAIL_ASPECT_RATIO }]}
        >
          <Icon name="add" />
        </Touchable>
      </ScrollView>
      <Touchable aria-label="Use template" onPress={onUseTemplate} style={styles.templateButton}>
        <Text variant="label" color="brand" align="right" maxFontSizeMultiplier={1.3}>
          {'Use\ntemplate'}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ outline }) => ({
  strip: { flexDirection: 'row', marginLeft: -SCREEN_MARGIN },
  content: {
    gap: TAB_GAP,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
  },
  tabs: { flexDirection: 'row', gap: TAB_GAP },
  addButton: {
    ...outline,
    alignItems: 'center',
    justifyContent: 'center',
    borderStyle: 'dashed',
    borderRadius: 9,
  },
  templateButton: { justifyContent: 'center', paddingLeft: spacing.md },
}));
