import type { ComponentRef, ReactNode, Ref } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Block } from '@/store/api/generated';
import { lightTheme, radii } from '@/theme';

import { PageContent, type PageContentProps } from './PageContent';
import { getPaperFill } from './paper';

interface Props<PageBlock extends Block> extends PageContentProps<PageBlock> {
  scrollRef?: Ref<ComponentRef<typeof ScrollView>>;
  style?: StyleProp<ViewStyle>;
}

/** A page at full size. It fills its parent, and scrolls if its content is longer. */
export function CardPageView<PageBlock extends Block>({
  scrollRef,
  style,
  ...contentProps
}: Props<PageBlock>): ReactNode {
  const { id, paperColor } = contentProps.page;
  return (
    <View style={[styles.paper, { backgroundColor: getPaperFill(paperColor) }, style]}>
      <ScrollView
        key={id}
        ref={scrollRef}
        // Overscroll would pull the artwork away from the paper's edge.
        bounces={false}
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <PageContent {...contentProps} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { ...lightTheme.outline, flex: 1, overflow: 'hidden', borderRadius: radii.hero },
  content: { flexGrow: 1 },
});
